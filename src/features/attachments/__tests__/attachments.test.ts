import type { TestContext } from '../../../../test/createTestContext';
import {
    buildTestImage,
    createTestPdf,
    createTestPhoto,
    TEST_PDF_BYTES,
    writePickedFile,
} from '../../../../test/factories/attachments';
import { createClientContext, createTestClient } from '../../../../test/factories/clients';
import { rejectWrites } from '../../../../test/rejectWrites';
import { FIRST_PAGE } from '../../../database/page';
import { getErrorMessage } from '../../../utils/errorMessage';
import { TaskCancelledError } from '../../../utils/task';
import { deleteClient } from '../../client-deletion/deleteClient';
import { readStoredFile } from '../../file-storage/storedFiles';
import { openDataContext } from '../../startup/openDataContext';
import { deleteAttachment, listAttachments, listComparablePhotos } from '../attachmentRepository';
import { importPickedImages, importPickedPdf, type ImportResult } from '../importAttachments';
import { recoverPendingImages, runRecoverablePick } from '../pendingImagePick';
import { shareAttachment } from '../shareAttachment';

const EMPTY_STORAGE = {
    attachmentCount: 0,
    storedFileCount: 0,
    ciphertextCount: 0,
    plaintextCount: 0,
};

async function createFixture() {
    const { context, clientId } = await createClientContext();
    return { context, clientId, target: { clientId, kind: 'photo' as const } };
}

async function inspectStorage({ database, services }: TestContext) {
    const uris = [...services.files.keys()];
    return {
        attachmentCount: (await database.selectFrom('attachment').select('id').execute()).length,
        storedFileCount: (await database.selectFrom('storedFile').select('id').execute()).length,
        ciphertextCount: uris.filter((uri) => uri.includes('/files/')).length,
        plaintextCount: uris.filter((uri) => uri.startsWith(services.fileStore.cacheDirectoryUri))
            .length,
    };
}

function listMessages({ errors }: ImportResult) {
    return errors.map((error) => getErrorMessage(error, 'unexpected error'));
}

describe('importPickedImages', () => {
    it.each([
        ['drawing.PNG', 'image/png'],
        ['photo.heic', 'image/jpeg'],
    ])('stores %s and its thumbnail as %s', async (fileName, mimeType) => {
        const { context, target } = await createFixture();
        const uri = `${context.services.fileStore.cacheDirectoryUri}/${fileName}`;
        await context.services.fileStore.writeFile(uri, buildTestImage().bytes);

        await importPickedImages(context, target, [uri]);

        const files = await context.database.selectFrom('storedFile').select('mimeType').execute();
        expect(files).toEqual([{ mimeType }, { mimeType }]);
    });

    it('stores a bounded image and a thumbnail, and deletes the picked file', async () => {
        const { context, clientId, target } = await createFixture();
        const uri = await writePickedFile(context, buildTestImage(4096, 8).bytes);

        await importPickedImages(context, target, [uri]);

        expect(await listAttachments(context, clientId)).toMatchObject([
            { kind: 'photo', width: 2048, height: 4 },
        ]);
        expect(await inspectStorage(context)).toMatchObject({
            ciphertextCount: 2,
            plaintextCount: 0,
        });
    });

    it('continues after a file that is not an image', async () => {
        const { context, target } = await createFixture();
        const uris = [
            await writePickedFile(context, TEST_PDF_BYTES),
            await writePickedFile(context),
        ];

        const result = await importPickedImages(context, target, uris);

        expect(result.addedCount).toBe(1);
        expect(listMessages(result)).toEqual([
            expect.stringContaining('couldn’t be read as a picture'),
        ]);
    });

    it('keeps the finished images on cancellation and deletes the remaining picked files', async () => {
        const { context, target } = await createFixture();
        const uris = [await writePickedFile(context), await writePickedFile(context)];
        const reportProgress = jest
            .fn()
            .mockResolvedValueOnce(undefined)
            .mockRejectedValue(new TaskCancelledError());

        const result = await importPickedImages(context, target, uris, reportProgress);

        expect(result).toEqual({ fileCount: 2, addedCount: 1, errors: [] });
        expect(await inspectStorage(context)).toMatchObject({
            attachmentCount: 1,
            plaintextCount: 0,
        });
    });

    it('leaves no row or file if the disk fills while the thumbnail is written', async () => {
        const { context, target } = await createFixture();
        const uri = await writePickedFile(context);
        const { writeFile } = context.services.fileStore;
        jest.spyOn(context.services.fileStore, 'writeFile')
            .mockImplementationOnce(writeFile)
            .mockRejectedValueOnce(new Error('ENOSPC'));

        const result = await importPickedImages(context, target, [uri]);

        expect(listMessages(result)).toEqual([expect.stringContaining('out of storage')]);
        expect(await inspectStorage(context)).toEqual(EMPTY_STORAGE);
    });

    it.each(['stored_file', 'attachment'])(
        'leaves no row or file if a write to %s fails',
        async (tableName) => {
            const { context, target } = await createFixture();
            await rejectWrites(context, tableName);

            const result = await importPickedImages(context, target, [
                await writePickedFile(context),
            ]);

            expect(result.errors).toHaveLength(1);
            expect(await inspectStorage(context)).toEqual(EMPTY_STORAGE);
        },
    );
});

describe('importPickedPdf', () => {
    it('stores the bytes under the file name, and only as ciphertext', async () => {
        const { context, clientId } = await createFixture();
        const uri = await writePickedFile(context, TEST_PDF_BYTES);

        await importPickedPdf(context, clientId, { uri, fileName: 'MRI report.PDF' });

        const [attachment] = await listAttachments(context, clientId);
        expect(attachment!.caption).toBe('MRI report');
        expect([...(await readStoredFile(context, attachment!.fileId)).bytes]).toEqual([
            ...TEST_PDF_BYTES,
        ]);
        expect(Buffer.concat([...context.services.files.values()]).includes('%PDF-')).toBe(false);
    });

    it.each([
        ['an empty file', new Uint8Array(), 'is empty'],
        ['a renamed image', buildTestImage().bytes, 'isn’t a PDF'],
        ['a truncated PDF', TEST_PDF_BYTES.slice(0, 200), 'damaged or incomplete'],
    ])('rejects %s and leaves no row or file', async (_description, bytes, expectedText) => {
        const { context, clientId } = await createFixture();
        const uri = await writePickedFile(context, bytes);

        const result = await importPickedPdf(context, clientId, { uri, fileName: 'Referral.pdf' });

        expect(listMessages(result)).toEqual([expect.stringContaining(expectedText)]);
        expect(await inspectStorage(context)).toEqual(EMPTY_STORAGE);
    });

    it('rejects a file over 50 MB without reading it', async () => {
        const { context, clientId } = await createFixture();
        const uri = await writePickedFile(context, TEST_PDF_BYTES);
        jest.spyOn(context.services.fileStore, 'getFileSize').mockResolvedValue(
            50 * 1024 * 1024 + 1,
        );
        const readFile = jest.spyOn(context.services.fileStore, 'readFile');

        const result = await importPickedPdf(context, clientId, { uri, fileName: 'Referral.pdf' });

        expect(listMessages(result)).toEqual([expect.stringContaining('larger than 50 MB')]);
        expect(readFile).not.toHaveBeenCalled();
    });
});

describe('recoverPendingImages', () => {
    it('ignores an image that was not picked for an attachment', async () => {
        const { context, target } = await createFixture();
        await runRecoverablePick(context.services, target, async () => []);
        context.services.imagePicker.pendingUris = [await writePickedFile(context)];

        expect(await recoverPendingImages(context)).toBeNull();
    });

    it('clears the plaintext cache that the launch left, if the interrupted pick has no result', async () => {
        const { context, target } = await createFixture();
        void runRecoverablePick(context.services, target, () => new Promise(() => {}));
        await writePickedFile(context);

        const result = await recoverPendingImages(await openDataContext(context.services));

        expect(result).toBeNull();
        expect(await inspectStorage(context)).toEqual(EMPTY_STORAGE);
    });
});

describe('stored attachments', () => {
    it('offers only the same client’s other photos for comparison', async () => {
        const { context, clientId } = await createFixture();
        const otherClient = await createTestClient(context, { firstName: 'Tom' });
        const photo = await createTestPhoto(context, { clientId });
        const otherPhoto = await createTestPhoto(context, { clientId });
        await createTestPhoto(context, { clientId, kind: 'scan' });
        await createTestPhoto(context, { clientId: otherClient.id });

        expect(await listComparablePhotos(context, photo, FIRST_PAGE)).toEqual([otherPhoto]);
    });

    it('shares a copy with a safe file name and records the disclosure', async () => {
        const { context, clientId } = await createFixture();
        const pdf = await createTestPdf(context, { clientId, caption: '../L4/L5' });

        await shareAttachment(context, pdf);

        expect(context.services.shareSheet.sharedFiles).toMatchObject([
            {
                uri: expect.stringMatching(/\/2027-01-12%20L4%20L5\.pdf$/),
                mimeType: 'application/pdf',
            },
        ]);
        expect(await context.database.selectFrom('auditEvent').selectAll().execute()).toMatchObject(
            [{ type: 'attachmentShared', recordId: pdf.id }],
        );
    });

    it('deletes both files of a photo', async () => {
        const { context, clientId } = await createFixture();

        await deleteAttachment(context, await createTestPhoto(context, { clientId }));

        expect(await inspectStorage(context)).toEqual(EMPTY_STORAGE);
    });

    it('deletes every file with the client', async () => {
        const { context, clientId } = await createFixture();
        await createTestPhoto(context, { clientId });
        await shareAttachment(context, await createTestPdf(context, { clientId }));

        await deleteClient(context, clientId);

        expect(await inspectStorage(context)).toEqual(EMPTY_STORAGE);
    });
});
