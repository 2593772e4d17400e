import type { DataContext } from '../../database/dataContext';
import type { ChartImageTable } from '../../database/tables/chart';
import { i18n } from '../../i18n/i18n';
import type { EncodedImage } from '../../services/media';
import { UserFacingError } from '../../utils/UserFacingError';
import { deleteStoredFiles, storeFiles } from '../file-storage/storedFiles';

export type ChartImage = ChartImageTable;

interface NewChartImage extends Pick<ChartImage, 'clientId' | 'name'> {
    content: EncodedImage;
}

/** The client's own images, then the templates. */
export function listChartImages(
    { database }: DataContext,
    clientId: string,
): Promise<ChartImage[]> {
    return database
        .selectFrom('chartImage')
        .selectAll()
        .where((builder) => builder('clientId', '=', clientId).or('clientId', 'is', null))
        .orderBy('clientId', 'desc')
        .orderBy('name', (order) => order.collate('nocase'))
        .execute();
}

export function listChartImagesById(
    { database }: DataContext,
    imageIds: readonly string[],
): Promise<ChartImage[]> {
    return database
        .selectFrom('chartImage')
        .selectAll()
        .where('id', 'in', imageIds)
        .orderBy('name')
        .execute();
}

export function createChartImage(
    context: DataContext,
    { clientId, name, content: { bytes, mimeType, width, height } }: NewChartImage,
): Promise<ChartImage> {
    const { cryptography } = context.services;
    const fileId = cryptography.createUuid();
    return storeFiles(context, [{ id: fileId, clientId, bytes, mimeType }], ({ database }) =>
        database
            .insertInto('chartImage')
            .values({ id: cryptography.createUuid(), clientId, fileId, name, width, height })
            .returningAll()
            .executeTakeFirstOrThrow(),
    );
}

export async function renameChartImage(
    { database }: DataContext,
    { id, name }: Pick<ChartImage, 'id' | 'name'>,
): Promise<void> {
    await database.updateTable('chartImage').set({ name }).where('id', '=', id).execute();
}

/** Rejects with a UserFacingError if any note has a mark on the image. */
export function deleteChartImage(context: DataContext, image: ChartImage): Promise<void> {
    return deleteStoredFiles(context, [image.fileId], async ({ database }) => {
        const mark = await database
            .selectFrom('chartMark')
            .select('id')
            .where('customImageId', '=', image.id)
            .limit(1)
            .executeTakeFirst();
        if (mark !== undefined) {
            throw new UserFacingError(i18n.t('chart:images.inUse'));
        }
        await database.deleteFrom('chartImage').where('id', '=', image.id).execute();
    });
}
