import type { DataContext } from '../../database/dataContext';
import { findFirstChangeAfter } from './backupStatusRepository';
import { getRowCount, type Manifest } from './format/manifest';
import { countTableRows, listTables } from './tableRepository';

/** True if restoring the backup of `manifest` would discard records or changes. */
export async function hasNewerRecords(context: DataContext, manifest: Manifest): Promise<boolean> {
    if ((await findFirstChangeAfter(context, manifest.createdAt)) !== null) {
        return true;
    }
    // Row counts cover the tables without timestamps, and a later backup of another device.
    for (const { name } of await listTables(context.database)) {
        const hasMoreRows =
            (await countTableRows(context.database, name)) > getRowCount(manifest, name);
        if (hasMoreRows && name !== 'audit_event') {
            return true;
        }
    }
    return false;
}
