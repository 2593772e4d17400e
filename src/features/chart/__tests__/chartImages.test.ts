import { createTestContext } from '../../../../test/createTestContext';
import { writePickedFile } from '../../../../test/factories/attachments';
import {
    buildImageMark,
    createTestChartImage,
    createChartedDraft,
    createChartedSignedNote,
} from '../../../../test/factories/chart';
import { createClientContext, createTestClient } from '../../../../test/factories/clients';
import { deleteClient } from '../../client-deletion/deleteClient';
import { getStoredFileUri } from '../../file-storage/storedFiles';
import { getNoteRecord } from '../../notes/noteRecordRepository';
import { deleteChartImage, listChartImages, renameChartImage } from '../chartImageRepository';
import { encodeChartImage } from '../encodeChartImage';

async function createImages() {
    const { context, clientId } = await createClientContext();
    const template = await createTestChartImage(context, null, 'Dental chart');
    const image = await createTestChartImage(context, clientId, 'Left ear');
    return { context, clientId, image, template };
}

it('lists a client’s own images before the templates', async () => {
    const { context, clientId, image, template } = await createImages();

    expect(await listChartImages(context, clientId)).toEqual([image, template]);
});

it('offers only the templates to another client', async () => {
    const { context, template } = await createImages();
    const otherClient = await createTestClient(context, { firstName: 'Tom' });

    expect(await listChartImages(context, otherClient.id)).toEqual([template]);
});

it('deletes an unused image with its file', async () => {
    const { context, clientId, image, template } = await createImages();

    await deleteChartImage(context, image);

    expect(await listChartImages(context, clientId)).toEqual([template]);
    await expect(
        context.services.fileStore.readFile(getStoredFileUri(context, image.fileId)),
    ).rejects.toThrow();
});

it.each([
    ['draft', createChartedDraft],
    ['signed note', createChartedSignedNote],
])('rejects the deletion of an image that a %s uses', async (_description, createNote) => {
    const { context, clientId, template } = await createImages();
    await createNote(context, clientId, { marks: [buildImageMark(template.id)] });

    await expect(deleteChartImage(context, template)).rejects.toThrow(
        'A note has marks on this image',
    );
});

it('deletes a client’s images with the client, and keeps the templates', async () => {
    const { context, clientId, image, template } = await createImages();
    await createChartedSignedNote(context, clientId, {
        marks: [buildImageMark(image.id), buildImageMark(template.id)],
    });

    await deleteClient(context, clientId);

    expect(await listChartImages(context, clientId)).toEqual([template]);
});

it('keeps the signed name of an image that is renamed later', async () => {
    const { context, clientId, image } = await createImages();
    const note = await createChartedSignedNote(context, clientId, {
        marks: [buildImageMark(image.id)],
    });

    await renameChartImage(context, { id: image.id, name: 'Right ear' });

    const { content } = await getNoteRecord(context, note.id);
    expect(content.chart.images).toMatchObject([{ name: 'Left ear', fileId: image.fileId }]);
});

it('deletes the plaintext copy of an image that it rejects as unreadable', async () => {
    const context = await createTestContext();
    const uri = await writePickedFile(context, new TextEncoder().encode('plain text'));

    const result = encodeChartImage(context.services, uri);

    await expect(result).rejects.toThrow('couldn’t be read as a picture');
    expect(context.services.files.has(uri)).toBe(false);
});

it('returns the encoded image if its plaintext copy cannot be deleted', async () => {
    const context = await createTestContext();
    const uri = await writePickedFile(context);
    jest.spyOn(context.services.fileStore, 'deleteFile').mockRejectedValue(new Error('EACCES'));

    const image = await encodeChartImage(context.services, uri);

    expect(image.bytes.length).toBeGreaterThan(0);
});
