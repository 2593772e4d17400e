import { toBase64 } from '@exodus/bytes/base64.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { runInTransaction, type DataContext } from '../../database/dataContext';
import { getDataDirectoryUri } from '../../database/dataDirectory';
import type { StoredFileTable } from '../../database/tables/core';
import { i18n } from '../../i18n/i18n';
import { UserFacingError } from '../../utils/UserFacingError';
import { cleanUpFiles } from './cleanUpFiles';

const FILE_KEY_BYTE_COUNT = 32;

export interface FileContent {
    bytes: Uint8Array;
    mimeType: string;
}

export interface NewStoredFile extends FileContent {
    id: string;
    /** Null for a file that belongs to the practice. */
    clientId: string | null;
}

function getFilesDirectoryUri({ services, dataDirectory }: DataContext): string {
    return `${getDataDirectoryUri(services.fileStore, dataDirectory.name)}/files`;
}

/** The URI of the ciphertext. */
export function getStoredFileUri(context: DataContext, fileId: string): string {
    return `${getFilesDirectoryUri(context)}/${fileId}`;
}

async function writeEncryptedFile(
    context: DataContext,
    { id, clientId, bytes, mimeType }: NewStoredFile,
): Promise<StoredFileTable> {
    const { cryptography, fileStore } = context.services;
    const key = cryptography.getRandomBytes(FILE_KEY_BYTE_COUNT);
    const ciphertext = await cryptography.encryptBytes(bytes, key);
    await fileStore.writeFile(getStoredFileUri(context, id), ciphertext);
    return { id, clientId, mimeType, keyHex: bytesToHex(key), byteCount: bytes.length };
}

/**
 * Deletes ciphertext whose row, and so whose key, no longer exists. A failure is reported and not
 * thrown: the file is unreadable, and `deleteUnreferencedFiles` retries at the next launch.
 */
async function deleteCiphertext(context: DataContext, fileIds: readonly string[]): Promise<void> {
    const uris = fileIds.map((fileId) => getStoredFileUri(context, fileId));
    await cleanUpFiles(context.services, uris);
}

/**
 * Encrypts and writes `files`, then inserts their rows and runs `writeRecords` in one transaction.
 * A failure leaves no row. Its files are deleted at once, or at the next launch if COMMIT failed.
 */
export async function storeFiles<Result>(
    context: DataContext,
    files: readonly NewStoredFile[],
    writeRecords: (transactionContext: DataContext) => Promise<Result>,
): Promise<Result> {
    let isCommitting = false;
    try {
        const rows: StoredFileTable[] = [];
        for (const file of files) {
            rows.push(await writeEncryptedFile(context, file));
        }
        return await runInTransaction(context, async (transactionContext) => {
            for (const row of rows) {
                await transactionContext.database.insertInto('storedFile').values(row).execute();
            }
            const result = await writeRecords(transactionContext);
            isCommitting = true;
            return result;
        });
    } catch (error) {
        // A COMMIT that reports an error may still have stored the rows.
        const fileIds = isCommitting ? [] : files.map((file) => file.id);
        await deleteCiphertext(context, fileIds);
        throw error;
    }
}

/** Runs `deleteRecords` and deletes the rows in one transaction, then deletes the files. */
export async function deleteStoredFiles(
    context: DataContext,
    fileIds: readonly string[],
    deleteRecords?: (transactionContext: DataContext) => Promise<void>,
): Promise<void> {
    if (context.database.isTransaction) {
        throw new Error('context must not be in a transaction: a rollback cannot restore files.');
    }
    await runInTransaction(context, async (transactionContext) => {
        await deleteRecords?.(transactionContext);
        await transactionContext.database
            .deleteFrom('storedFile')
            .where('id', 'in', fileIds)
            .execute();
    });
    await deleteCiphertext(context, fileIds);
}

export async function listClientFileIds(
    { database }: DataContext,
    clientId: string,
): Promise<string[]> {
    const rows = await database
        .selectFrom('storedFile')
        .select('id')
        .where('clientId', '=', clientId)
        .execute();
    return rows.map((row) => row.id);
}

/** Rejects with a UserFacingError if the file is missing or fails authentication. */
export async function readStoredFile(context: DataContext, fileId: string): Promise<FileContent> {
    const { cryptography, fileStore } = context.services;
    const { keyHex, mimeType } = await context.database
        .selectFrom('storedFile')
        .select(['keyHex', 'mimeType'])
        .where('id', '=', fileId)
        .executeTakeFirstOrThrow();
    try {
        const ciphertext = await fileStore.readFile(getStoredFileUri(context, fileId));
        return { bytes: await cryptography.decryptBytes(ciphertext, hexToBytes(keyHex)), mimeType };
    } catch (error) {
        throw new UserFacingError(i18n.t('files:damaged'), { cause: error });
    }
}

export function toDataUri({ bytes, mimeType }: FileContent): string {
    return `data:${mimeType};base64,${toBase64(bytes)}`;
}

/** Call it only at launch: a concurrent `storeFiles` writes each file before its row. */
export async function deleteUnreferencedFiles(context: DataContext): Promise<void> {
    const rows = await context.database.selectFrom('storedFile').select('id').execute();
    const referencedIds = new Set(rows.map((row) => row.id));
    const fileIds = await context.services.fileStore.listDirectory(getFilesDirectoryUri(context));
    const unreferencedIds = fileIds.filter((fileId) => !referencedIds.has(fileId));
    await deleteCiphertext(context, unreferencedIds);
}
