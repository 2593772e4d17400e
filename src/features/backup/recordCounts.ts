import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { getRowCount, type Manifest } from './format/manifest';
import { countTableRows } from './tableRepository';

export interface RecordCounts {
    clientCount: number;
    noteCount: number;
    fileCount: number;
}

export async function countRecords({ database }: DataContext): Promise<RecordCounts> {
    return {
        clientCount: await countTableRows(database, 'client'),
        noteCount: await countTableRows(database, 'note'),
        fileCount: await countTableRows(database, 'stored_file'),
    };
}

export function getManifestCounts(manifest: Manifest): RecordCounts {
    return {
        clientCount: getRowCount(manifest, 'client'),
        noteCount: getRowCount(manifest, 'note'),
        fileCount: getRowCount(manifest, 'stored_file'),
    };
}

export async function sumStoredFileBytes({ database }: DataContext): Promise<number> {
    const { byteCount } = await database
        .selectFrom('storedFile')
        .select(sql<number>`total(byte_count)`.as('byteCount'))
        .executeTakeFirstOrThrow();
    return byteCount;
}
