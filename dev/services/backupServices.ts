import type { BackupServices } from '../../src/services/backupServices';
import type { PreviewEnvironment } from './previewEnvironment';

export function createPreviewBackupServices(_environment: PreviewEnvironment): BackupServices {
    return {};
}
