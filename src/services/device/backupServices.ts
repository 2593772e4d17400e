import type { BackupServices } from '../backupServices';
import { directoryPicker } from './directoryPicker';
import { wakeLock } from './wakeLock';

export function createDeviceBackupServices(): BackupServices {
    return { backupIterationCount: 600_000, directoryPicker, wakeLock };
}
