import { createTestContext } from '../../../../test/createTestContext';
import { createTestClient } from '../../../../test/factories/clients';
import { createTestInvoice } from '../../../../test/factories/invoices';
import { readStoredFile } from '../../file-storage/storedFiles';
import { importLogo, replaceLogo, replaceSignature } from '../settings/practiceImages';

const FIRST_IMAGE = { bytes: Uint8Array.of(1), mimeType: 'image/png' };
const SECOND_IMAGE = { bytes: Uint8Array.of(2, 2), mimeType: 'image/png' };

describe.each([
    ['logoFileId', replaceLogo],
    ['signatureFileId', replaceSignature],
] as const)('replacing %s', (columnName, replaceImage) => {
    it('keeps the file that an issued invoice refers to', async () => {
        const context = await createTestContext();
        await replaceImage(context, FIRST_IMAGE);
        const invoice = await createTestInvoice(context, (await createTestClient(context)).id);

        await replaceImage(context, null);

        const { bytes } = await readStoredFile(context, invoice[columnName]!);
        expect([...bytes]).toEqual([1]);
    });

    it('deletes a file that no invoice refers to', async () => {
        const context = await createTestContext();
        await replaceImage(context, FIRST_IMAGE);

        await replaceImage(context, SECOND_IMAGE);

        const files = await context.database.selectFrom('storedFile').select('byteCount').execute();
        expect(files).toEqual([{ byteCount: 2 }]);
    });
});

describe('importLogo', () => {
    it('rejects a file that is not an image and deletes the plaintext copy', async () => {
        const context = await createTestContext();
        const { fileStore } = context.services;
        const uri = `${fileStore.cacheDirectoryUri}/logo.png`;
        await fileStore.writeFile(uri, new TextEncoder().encode('not an image'));

        await expect(importLogo(context, uri)).rejects.toThrow('couldn’t be read as a picture');

        expect(await fileStore.hasFile(uri)).toBe(false);
    });
});
