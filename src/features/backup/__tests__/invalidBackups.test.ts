import { concatBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import type { TestContext } from '../../../../test/createTestContext';
import {
    createBackupBytes,
    createBackupContext,
    joinFrames,
    readAllRecords,
    restoreBytes,
    splitFrames,
    storeTestFile,
} from '../../../../test/factories/backups';
import { createTestClient } from '../../../../test/factories/clients';
import { getDataRootUri } from '../../../database/dataDirectory';
import { LATEST_SCHEMA_VERSION } from '../../../database/migrate';
import { readBackupKey } from '../../backup-key/backupKeyStore';
import { BackupError } from '../BackupError';
import { writeFrames } from '../format/frameWriter';
import { encodeUint32, HEADER_BYTE_COUNT } from '../format/header';

let context: TestContext;
let validBytes: Uint8Array;
let initialState: unknown;

async function readDeviceState() {
    const { fileStore, preferenceStore, secretStore } = context.services;
    return {
        records: await readAllRecords(context),
        directoryNames: await fileStore.listDirectory(getDataRootUri(fileStore)),
        activeDirectory: await secretStore.getSecret('dataDirectory'),
        preferences: await preferenceStore.getItem('preferences'),
    };
}

function replaceUint32(offset: number, value: number) {
    const bytes = validBytes.slice();
    bytes.set(encodeUint32(value), offset);
    return bytes;
}

function replaceFrame(index: number, frame: Uint8Array) {
    const { header, frames } = splitFrames(validBytes);
    return joinFrames(header, frames.with(index, frame));
}

/** A correctly encrypted backup without rows, whose manifest has `fields`. */
async function createBackupWithManifest(fields: object) {
    const { services } = context;
    const target = { uri: 'file:///cache/custom', key: (await readBackupKey(services))! };
    const manifest = {
        schemaVersion: 1,
        createdAt: '2027-01-12T10:18:00.000Z',
        appVersion: '1.0.0',
        preferences: null,
        tables: [],
        fileByteCount: 0,
        ...fields,
    };
    await writeFrames(services, target, async (writer) => {
        await writer.writeRecordFrame(JSON.stringify(manifest));
        await writer.writeRecordFrame('{"missingFileIds":[]}', { isLast: true });
    });
    return services.fileStore.readFile(target.uri);
}

function createBackupWithTable(name: string, columnName: string, rowCount = 0) {
    const table = { name, columnNames: [columnName], rowCount, frameCount: 0 };
    return createBackupWithManifest({ tables: [table] });
}

async function createBackupWithFileId(fileId: string) {
    const source = await createBackupContext();
    await storeTestFile(source, fileId);
    return createBackupBytes(source);
}

beforeAll(async () => {
    context = await createBackupContext();
    validBytes = await createBackupBytes(context);
    await createTestClient(context, { firstName: 'Newer' });
    initialState = await readDeviceState();
});

it('rejects a wrong password and changes nothing', async () => {
    await expect(restoreBytes(context, validBytes, { password: 'incorrect' })).rejects.toThrow(
        /^Backup could not be decrypted$/,
    );
    expect(await readDeviceState()).toEqual(initialState);
});

it.each<[string, string, () => Uint8Array | Promise<Uint8Array>]>([
    ['an empty file', 'foreignFile', () => new Uint8Array()],
    ['a PDF', 'foreignFile', () => new TextEncoder().encode('%PDF-1.7'.repeat(20))],
    ['a newer format', 'newerVersion', () => replaceUint32(8, 2)],
    [
        'a newer schema',
        'newerVersion',
        () => createBackupWithManifest({ schemaVersion: LATEST_SCHEMA_VERSION + 1, tables: null }),
    ],
    ['an oversized iteration count', 'limitExceeded', () => replaceUint32(12, 2_000_001)],
    ['an iteration count of zero', 'corrupted', () => replaceUint32(12, 0)],
    ['an oversized frame', 'limitExceeded', () => replaceUint32(HEADER_BYTE_COUNT, 2 ** 31)],
    ['a partial header', 'truncated', () => validBytes.slice(0, 20)],
    ['a missing last byte', 'truncated', () => validBytes.slice(0, -1)],
    ['a trailing byte', 'corrupted', () => concatBytes(validBytes, Uint8Array.of(0))],
    ['an emptied file frame', 'corrupted', () => replaceFrame(-2, new Uint8Array())],
    [
        'a frame of another backup with the same password',
        'corrupted',
        async () => replaceFrame(2, splitFrames(await createBackupBytes(context)).frames[2]!),
    ],
    ['an unknown table', 'corrupted', () => createBackupWithTable('sqlite_master', 'name')],
    ['an unknown column', 'corrupted', () => createBackupWithTable('client', 'id") --')],
    ['a wrong row count', 'corrupted', () => createBackupWithTable('client', 'id', 1)],
    ['a file id that is a path', 'corrupted', () => createBackupWithFileId('../records')],
])('rejects %s as %s and changes nothing', async (_description, reason, createBytes) => {
    await expect(restoreBytes(context, await createBytes())).rejects.toMatchObject({ reason });
    expect(await readDeviceState()).toEqual(initialState);
});

describe('random corruption', () => {
    function assertRejection(bytesArbitrary: fc.Arbitrary<Uint8Array>) {
        const property = fc.asyncProperty(bytesArbitrary, async (bytes) => {
            fc.pre(!Buffer.from(bytes).equals(validBytes));
            await expect(restoreBytes(context, bytes)).rejects.toBeInstanceOf(BackupError);
            expect(await readDeviceState()).toEqual(initialState);
        });
        return fc.assert(property, { seed: 20270112, numRuns: 15 });
    }

    /** The header, the file frames and the trailer are small, so they get extra weight. */
    function createOffsetArbitrary() {
        const max = validBytes.length - 1;
        return fc.oneof(
            fc.nat(HEADER_BYTE_COUNT + 4),
            fc.noBias(fc.nat(max)),
            fc.integer({ min: max - 300, max }),
        );
    }

    it('rejects a flipped bit and changes nothing', () =>
        assertRejection(
            fc
                .tuple(createOffsetArbitrary(), fc.nat(7))
                .map(([offset, bitIndex]) =>
                    validBytes.with(offset, validBytes[offset]! ^ (1 << bitIndex)),
                ),
        ));

    it('rejects a truncation and changes nothing', () =>
        assertRejection(createOffsetArbitrary().map((offset) => validBytes.slice(0, offset))));

    it('rejects a removed byte range and changes nothing', () =>
        assertRejection(
            fc
                .tuple(createOffsetArbitrary(), fc.integer({ min: 1, max: 200 }))
                .map(([offset, length]) =>
                    concatBytes(validBytes.slice(0, offset), validBytes.slice(offset + length)),
                ),
        ));

    it('rejects a reversed byte range and changes nothing', () =>
        assertRejection(
            createOffsetArbitrary().map((offset) => {
                const bytes = validBytes.slice();
                bytes.subarray(offset, offset + 16).reverse();
                return bytes;
            }),
        ));

    it('rejects two swapped frames and changes nothing', () => {
        const { header, frames } = splitFrames(validBytes);
        const indexArbitrary = fc.nat(frames.length - 1);
        return assertRejection(
            fc
                .tuple(indexArbitrary, indexArbitrary)
                .map(([first, second]) =>
                    joinFrames(
                        header,
                        frames.with(first, frames[second]!).with(second, frames[first]!),
                    ),
                ),
        );
    });
});
