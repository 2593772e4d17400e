import { createEmptyContext, type TestContext } from '../../../../test/createTestContext';
import { executeStatements } from '../../../database/executeStatements';
import {
    deleteStoredFiles,
    deleteUnreferencedFiles,
    getStoredFileUri,
    readStoredFile,
    storeFiles,
} from '../storedFiles';
import { buildSafeFileName } from '../temporaryFiles';

const FILE = {
    id: 'file-1',
    clientId: null,
    mimeType: 'application/pdf',
    bytes: new TextEncoder().encode('referral for Maya Okafor'),
};

async function createContextWithFile() {
    const context = await createEmptyContext();
    await storeFiles(context, [FILE], async () => undefined);
    return context;
}

function getCiphertext(context: TestContext, fileId = FILE.id) {
    return context.services.files.get(getStoredFileUri(context, fileId));
}

it('reads back the stored bytes', async () => {
    const context = await createContextWithFile();

    const { bytes } = await readStoredFile(context, FILE.id);

    expect(Buffer.from(bytes).toString()).toBe('referral for Maya Okafor');
});

it('writes no plaintext', async () => {
    const context = await createContextWithFile();

    expect(Buffer.from(getCiphertext(context)!).includes('Okafor')).toBe(false);
});

it('rejects a modified file', async () => {
    const context = await createContextWithFile();

    getCiphertext(context)![20] ^= 1;

    await expect(readStoredFile(context, FILE.id)).rejects.toThrow('missing or damaged');
});

it('leaves no row and no file when the record cannot be written', async () => {
    const context = await createEmptyContext();

    const result = storeFiles(context, [FILE], () => Promise.reject(new Error('write failed')));

    await expect(result).rejects.toThrow('write failed');
    expect(getCiphertext(context)).toBeUndefined();
    expect(await context.database.selectFrom('storedFile').selectAll().execute()).toEqual([]);
});

it('keeps the file when COMMIT reports an error after its row is stored', async () => {
    const context = await createEmptyContext();

    const result = storeFiles(context, [FILE], ({ database }) =>
        executeStatements(database, ['COMMIT']),
    );

    await expect(result).rejects.toThrow('cannot commit');
    expect((await readStoredFile(context, FILE.id)).bytes).toHaveLength(FILE.bytes.length);
});

it('keeps the file when the record cannot be deleted', async () => {
    const context = await createContextWithFile();

    const result = deleteStoredFiles(context, [FILE.id], () => Promise.reject(new Error('failed')));

    await expect(result).rejects.toThrow('failed');
    expect(getCiphertext(context)).toBeDefined();
});

it('deletes only the files that have no row', async () => {
    const context = await createContextWithFile();
    await context.services.fileStore.writeFile(getStoredFileUri(context, 'orphan'), FILE.bytes);

    await deleteUnreferencedFiles(context);

    expect(getCiphertext(context, 'orphan')).toBeUndefined();
    expect(getCiphertext(context)).toBeDefined();
});

describe('buildSafeFileName', () => {
    it.each([
        ['Siobhán O’Brien 2027-01-12', 'Siobhán OBrien 2027-01-12.pdf'],
        ['../a/b:c*?', 'a b c.pdf'],
        ['李明', '李明.pdf'],
        ['🙂', 'Thenar.pdf'],
    ])('turns %s into %s', (title, expectedName) => {
        expect(buildSafeFileName(title, 'pdf')).toBe(expectedName);
    });
});
