import type { Services } from '../../services/services';
import type { ReportProgress } from '../../utils/task';
import { deriveBackupKey, type BackupKey } from '../backup-key/keyDerivation';
import { readFrames, readKeyParameters } from './format/frameReader';
import { readManifest, type Manifest } from './format/manifest';

/** A backup whose password is verified. Only its manifest has been read. */
export interface OpenedBackup {
    uri: string;
    key: BackupKey;
    manifest: Manifest;
}

/** Writes nothing. Rejects with a BackupError if `password` is wrong or the file is unusable. */
export async function openBackup(
    services: Services,
    { uri, password }: { uri: string; password: string },
    reportProgress: ReportProgress,
): Promise<OpenedBackup> {
    const parameters = await readKeyParameters(services, uri);
    const key = await deriveBackupKey(password, parameters, reportProgress);
    return { uri, key, manifest: await readFrames(services, { uri, key }, readManifest) };
}
