import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { getRowCount, type Manifest } from './format/manifest';
import { countRows } from './tableRepository';

export interface RecordCounts {
    clientCount: number;
    noteCount: number;
    fileCount: number;
}

export async function countRecords({ database }: DataContext): Promise<RecordCounts> {
    return {
        clientCount: await countRows(database, 'client'),
        noteCount: await countRows(database, 'note'),
        fileCount: await countRows(database, 'stored_file'),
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
