import { concatBytes } from '@noble/hashes/utils.js';
import { join } from 'node:path';

import type { DataContext } from '../../src/database/dataContext';
import { sql } from '../../src/database/kysely';
import { encodeUint32, HEADER_BYTE_COUNT } from '../../src/features/backup/format/header';
import { openBackup } from '../../src/features/backup/openBackup';
import { restoreBackup, type RestoreOrigin } from '../../src/features/backup/restoreBackup';
import { writeBackup } from '../../src/features/backup/writeBackup';
import { setBackupPassword } from '../../src/features/backup-key/backupKeyStore';
import { getStoredFileUri, storeFiles } from '../../src/features/file-storage/storedFiles';
import { openDataContext } from '../../src/features/startup/openDataContext';
import type { Services } from '../../src/services/services';
import { createEmptyContext, type TestContext } from '../createTestContext';
import type { TestServices } from '../createTestServices';
import { ignoreProgress } from '../ignoreProgress';
import { writePickedFile } from './attachments';
import { createClientContext } from './clients';
import { createSignedNote } from './notes';

/** It also opens the committed fixtures, so it must not change. */
export const TEST_BACKUP_PASSWORD = 'crème brûlée 42';

export async function storeTestFile(context: DataContext, id: string, text = `Content of ${id}`) {
    const bytes = new TextEncoder().encode(text);
    const file = { id, clientId: null, bytes, mimeType: 'application/pdf' };
    await storeFiles(context, [file], () => Promise.resolve());
}

/** A practice with one client, one signed note, two stored files and a backup password. */
export async function createBackupContext() {
    const { context, client } = await createClientContext();
    await createSignedNote(context, client.id);
    await storeTestFile(context, 'file-a');
    await storeTestFile(context, 'file-b');
    await setBackupPassword(context, TEST_BACKUP_PASSWORD, ignoreProgress);
    return { ...context, client };
}

export async function createSampleBackupContext() {
    // Imported on demand, because few tests need the sample practice.
    const { createSamplePractice } = await import('../../dev/sample-practice/createSamplePractice');
    const context = await createEmptyContext();
    await createSamplePractice(context);
    await setBackupPassword(context, TEST_BACKUP_PASSWORD, ignoreProgress);
    return context;
}

export function getBackupFixturePath(schemaVersion: number) {
    return join(__dirname, `../fixtures/schema-${schemaVersion}.thenar`);
}

/** Requires a backup password. */
export async function createBackupBytes(context: DataContext) {
    const { uri } = await writeBackup(context, ignoreProgress);
    return context.services.fileStore.readFile(uri);
}

export async function setPickedBackup(services: TestServices, bytes: Uint8Array) {
    const uri = await writePickedFile({ services }, bytes, 'DocumentPicker');
    services.documentPicker.nextDocument = { uri, fileName: 'backup.thenar' };
}

export async function openBackupBytes(
    services: Services,
    bytes: Uint8Array,
    password = TEST_BACKUP_PASSWORD,
) {
    const uri = await writePickedFile({ services }, bytes, 'DocumentPicker');
    return openBackup(services, { uri, password }, ignoreProgress);
}

export async function restoreBytes(
    context: DataContext,
    bytes: Uint8Array,
    {
        password = TEST_BACKUP_PASSWORD,
        origin = { screen: 'settings', context } as RestoreOrigin,
        reportProgress = ignoreProgress,
    } = {},
) {
    const backup = await openBackupBytes(context.services, bytes, password);
    await restoreBackup(context.services, backup, origin, reportProgress);
}

export async function reopenContext({ database, services }: TestContext): Promise<TestContext> {
    await database.destroy();
    return { ...(await openDataContext(services)), services };
}

export async function restoreOnNewDevice(bytes: Uint8Array, password = TEST_BACKUP_PASSWORD) {
    const context = await createEmptyContext();
    await restoreBytes(context, bytes, { password, origin: { screen: 'firstRun', context } });
    return reopenContext(context);
}

/** Reads every table with SELECT *, and every stored file, without using the backup's own code. */
export async function readAllRecords(context: DataContext) {
    const { database, services } = context;
    const tables = await sql<{ name: string }>`
        SELECT name FROM pragma_table_list
        WHERE schema = 'main' AND name NOT LIKE 'sqlite%' AND name NOT LIKE 'search%'
    `.execute(database);
    const rows: Record<string, unknown[]> = {};
    for (const { name } of tables.rows) {
        rows[name] = (await sql`SELECT * FROM ${sql.id(name)}`.execute(database)).rows;
    }
    const fileHashes: Record<string, string> = {};
    for (const { id } of await database.selectFrom('storedFile').select('id').execute()) {
        const bytes = await services.fileStore.readFile(getStoredFileUri(context, id));
        fileHashes[id] = await services.cryptography.hashBytes(bytes);
    }
    return { rows, fileHashes };
}

/** `readAllRecords` without the two events that a restore appends to the activity log. */
export async function readRestoredRecords(context: DataContext) {
    const { rows, fileHashes } = await readAllRecords(context);
    return { rows: { ...rows, audit_event: rows.audit_event?.slice(0, -2) }, fileHashes };
}

export function splitFrames(bytes: Uint8Array) {
    const frames: Uint8Array[] = [];
    for (let offset = HEADER_BYTE_COUNT; offset < bytes.length;) {
        const endOffset =
            offset + 4 + Buffer.from(bytes.subarray(offset, offset + 4)).readUInt32BE();
        frames.push(bytes.slice(offset + 4, endOffset));
        offset = endOffset;
    }
    return { header: bytes.slice(0, HEADER_BYTE_COUNT), frames };
}

export function joinFrames(header: Uint8Array, frames: Uint8Array[]) {
    return concatBytes(header, ...frames.flatMap((frame) => [encodeUint32(frame.length), frame]));
}
