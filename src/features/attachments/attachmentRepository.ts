import type { SelectQueryBuilder } from 'kysely';

import { countRows } from '../../database/countRows';
import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import type { Page } from '../../database/page';
import type { Schema } from '../../database/schema';
import type { EncodedImage } from '../../services/media';
import { getTimestamp } from '../../utils/dates';
import { recordAuditEvent, writeWithAuditEvent } from '../audit-log/auditLogRepository';
import { deleteStoredFiles, storeFiles, type NewStoredFile } from '../file-storage/storedFiles';
import {
    PDF_MIME_TYPE,
    type Attachment,
    type ImageAttachment,
    type PdfAttachment,
} from './attachment';

interface NewImageAttachment extends Pick<ImageAttachment, 'clientId' | 'kind' | 'caption'> {
    image: EncodedImage;
    thumbnail: EncodedImage;
}

interface NewPdfAttachment extends Pick<PdfAttachment, 'clientId' | 'caption'> {
    bytes: Uint8Array;
}

function selectAttachments({
    database,
}: DataContext): SelectQueryBuilder<Schema, 'attachment', Attachment> {
    return database
        .selectFrom('attachment')
        .selectAll()
        .orderBy('createdAt', 'desc')
        .orderBy(sql`rowid`, 'desc')
        .$castTo<Attachment>();
}

/** Newest first. Without `page`, it reads every attachment of the client. */
export function listAttachments(
    context: DataContext,
    clientId: string,
    page?: Page,
): Promise<Attachment[]> {
    const query = selectAttachments(context).where('clientId', '=', clientId);
    return (page ? query.limit(page.limit).offset(page.offset) : query).execute();
}

/** The client's other photos, newest first. */
export function listComparablePhotos(
    context: DataContext,
    { id, clientId }: ImageAttachment,
    page: Page,
): Promise<Attachment[]> {
    return selectAttachments(context)
        .where('clientId', '=', clientId)
        .where('kind', '=', 'photo')
        .where('id', '<>', id)
        .limit(page.limit)
        .offset(page.offset)
        .execute();
}

/** Resolves to null if the attachment has been deleted. */
export async function findAttachment(
    context: DataContext,
    attachmentId: string,
): Promise<Attachment | null> {
    const query = selectAttachments(context).where('id', '=', attachmentId);
    return (await query.executeTakeFirst()) ?? null;
}

/** Oldest first. */
export async function listImageAttachmentsById(
    context: DataContext,
    attachmentIds: readonly string[],
): Promise<ImageAttachment[]> {
    const attachments = await selectAttachments(context).where('id', 'in', attachmentIds).execute();
    return attachments.filter((attachment) => attachment.kind !== 'pdf').reverse();
}

export function countAttachments({ database }: DataContext, clientId: string): Promise<number> {
    return countRows(database.selectFrom('attachment').where('clientId', '=', clientId));
}

async function storeAttachment(
    context: DataContext,
    attachment: Attachment,
    files: readonly NewStoredFile[],
): Promise<void> {
    await storeFiles(context, files, ({ database }) =>
        database.insertInto('attachment').values(attachment).execute(),
    );
}

export async function createImageAttachment(
    context: DataContext,
    { clientId, kind, caption, image, thumbnail }: NewImageAttachment,
): Promise<ImageAttachment> {
    const { clock, cryptography } = context.services;
    const attachment: ImageAttachment = {
        id: cryptography.createUuid(),
        clientId,
        kind,
        fileId: cryptography.createUuid(),
        thumbnailFileId: cryptography.createUuid(),
        width: image.width,
        height: image.height,
        caption,
        createdAt: getTimestamp(clock),
    };
    await storeAttachment(context, attachment, [
        { ...image, id: attachment.fileId, clientId },
        { ...thumbnail, id: attachment.thumbnailFileId, clientId },
    ]);
    return attachment;
}

export async function createPdfAttachment(
    context: DataContext,
    { clientId, caption, bytes }: NewPdfAttachment,
): Promise<PdfAttachment> {
    const { clock, cryptography } = context.services;
    const attachment: PdfAttachment = {
        id: cryptography.createUuid(),
        clientId,
        kind: 'pdf',
        fileId: cryptography.createUuid(),
        thumbnailFileId: null,
        width: null,
        height: null,
        caption,
        createdAt: getTimestamp(clock),
    };
    await storeAttachment(context, attachment, [
        { id: attachment.fileId, clientId, bytes, mimeType: PDF_MIME_TYPE },
    ]);
    return attachment;
}

export async function updateAttachmentCaption(
    context: DataContext,
    attachmentId: string,
    caption: string,
): Promise<void> {
    await writeWithAuditEvent(context, 'captionChanged', (database) =>
        database
            .updateTable('attachment')
            .set({ caption: caption.trim() })
            .where('id', '=', attachmentId)
            .returning(['id', 'clientId'])
            .executeTakeFirstOrThrow(),
    );
}

export function deleteAttachment(
    context: DataContext,
    { id, clientId, fileId, thumbnailFileId }: Attachment,
): Promise<void> {
    const fileIds = thumbnailFileId === null ? [fileId] : [fileId, thumbnailFileId];
    return deleteStoredFiles(context, fileIds, async (transactionContext) => {
        await transactionContext.database.deleteFrom('attachment').where('id', '=', id).execute();
        await recordAuditEvent(transactionContext, {
            type: 'attachmentDeleted',
            clientId,
            recordId: id,
        });
    });
}
