// Writes the fixture of the latest schema version: npx tsx scripts/writeBackupFixture.ts
// The fixture of a released version must never be rewritten.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import type { DataContext } from '../src/database/dataContext';
import { LATEST_SCHEMA_VERSION } from '../src/database/migrate';
import {
    createBackupBytes,
    createSampleBackupContext,
    getBackupFixturePath,
} from '../test/factories/backups';

const MAX_FILE_BYTE_COUNT = 10_000;

/** Keeps the fixture small. */
async function deleteLargeAttachments({ database }: DataContext): Promise<void> {
    const largeFileIds = database
        .selectFrom('storedFile')
        .select('id')
        .where('byteCount', '>', MAX_FILE_BYTE_COUNT);
    const attachments = await database
        .deleteFrom('attachment')
        .where('fileId', 'in', largeFileIds)
        .returning(['fileId', 'thumbnailFileId'])
        .execute();
    const fileIds = attachments.flatMap(({ fileId, thumbnailFileId }) => [fileId, thumbnailFileId]);
    await database.deleteFrom('storedFile').where('id', 'in', fileIds).execute();
}

async function writeBackupFixture(): Promise<void> {
    const context = await createSampleBackupContext();
    await deleteLargeAttachments(context);
    const bytes = await createBackupBytes(context);
    const path = getBackupFixturePath(LATEST_SCHEMA_VERSION);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, bytes);
    console.log(`Wrote ${bytes.length} bytes to ${path}.`);
}

void writeBackupFixture();
