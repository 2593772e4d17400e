import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { getRowCount, type Manifest } from './format/manifest';

export interface RecordCounts {
    clientCount: number;
    noteCount: number;
    fileCount: number;
}

export function countRecords({ database }: DataContext): Promise<RecordCounts> {
    return database
        .selectNoFrom([
            sql<number>`(SELECT count(*) FROM client)`.as('clientCount'),
            sql<number>`(SELECT count(*) FROM note)`.as('noteCount'),
            sql<number>`(SELECT count(*) FROM stored_file)`.as('fileCount'),
        ])
        .executeTakeFirstOrThrow();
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
