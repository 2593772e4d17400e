import { i18n } from '../../i18n/i18n';
import { splitIntoBatches } from '../../utils/arrays';
import type { Attachment, ImageAttachment } from '../attachments/attachment';
import { listNoteRecords } from '../notes/noteRecordRepository';
import type { DocumentContext } from './documentContext';
import { readDownscaledImageUri } from './documentImages';
import type { RecordRequest } from './documentRequest';
import { buildFormHtml, buildInvoiceHtml, buildNotesHtml } from './pageHtml';
import type { RecordContents } from './recordContents';
import { getHeadlineText } from './templates/headline';
import { renderCompactLetterhead } from './templates/letterhead';
import { renderMeasuresPage } from './templates/measureTables';
import { renderPhotoPage, type PrintedPhoto } from './templates/photoPage';

/** The number of items in one render, which bounds the memory that the web view needs. */
const BATCH_SIZES = { notes: 25, measures: 100, forms: 25, invoices: 10, photos: 8 };
/** In pixels. A scan fills a page and its text must stay legible; a photo fills at most half. */
const IMAGE_MAX_DIMENSIONS = { photo: 1000, scan: 1600 };

interface BatchHtml {
    /** Empty if no item of the batch could be read. */
    html: string;
    unreadableAttachments?: Attachment[];
}

interface RecordBatch {
    sectionTitle: string;
    buildHtml: () => Promise<BatchHtml>;
}

function createBatches<Item>(
    sectionTitle: string,
    itemBatches: Item[][],
    buildHtml: (items: Item[], batchIndex: number) => Promise<BatchHtml>,
): RecordBatch[] {
    return itemBatches.map((items, batchIndex) => ({
        sectionTitle,
        buildHtml: () => buildHtml(items, batchIndex),
    }));
}

async function joinArticles(articles: Promise<string>[]): Promise<BatchHtml> {
    return { html: (await Promise.all(articles)).join('') };
}

async function buildNoteBatch(
    context: DocumentContext,
    { clientId, range, layout }: RecordRequest,
    batchIndex: number,
): Promise<BatchHtml> {
    const page = { offset: batchIndex * BATCH_SIZES.notes, limit: BATCH_SIZES.notes };
    const notes = await listNoteRecords(context, { clientId, ...range }, page);
    const letterheadHtml = renderCompactLetterhead(context.letterhead);
    return { html: await buildNotesHtml(context, notes, { layout, letterheadHtml }) };
}

async function buildPhotoBatch(
    context: DocumentContext,
    attachments: readonly ImageAttachment[],
): Promise<BatchHtml> {
    const photos: PrintedPhoto[] = [];
    const unreadableAttachments: Attachment[] = [];
    for (const attachment of attachments) {
        const maxDimension = IMAGE_MAX_DIMENSIONS[attachment.kind];
        const imageUri = await readDownscaledImageUri(context, attachment.fileId, maxDimension);
        if (imageUri === null) {
            unreadableAttachments.push(attachment);
        } else {
            photos.push({ ...attachment, imageUri });
        }
    }
    const html = photos.length > 0 ? renderPhotoPage(context, photos) : '';
    return { html, unreadableAttachments };
}

/** The pages of a record between its summary and its attached PDFs, in document order. */
export function listRecordBatches(
    context: DocumentContext,
    request: RecordRequest,
    { visits, measures, forms, invoices, photos }: RecordContents,
): RecordBatch[] {
    // Only the clinical layout has measure tables. Those of a note are printed with that note.
    const unlinkedMeasures =
        request.layout === 'clinical' ? measures.filter((measure) => measure.noteId === null) : [];
    return [
        ...createBatches(
            i18n.t(`documents:sections.${request.layout}Notes`),
            splitIntoBatches(visits, BATCH_SIZES.notes),
            (_, batchIndex) => buildNoteBatch(context, request, batchIndex),
        ),
        ...createBatches(
            getHeadlineText('measures'),
            splitIntoBatches(unlinkedMeasures, BATCH_SIZES.measures),
            async (batch) => ({ html: renderMeasuresPage(context, batch) }),
        ),
        ...createBatches(
            i18n.t('documents:sections.forms'),
            splitIntoBatches(forms, BATCH_SIZES.forms),
            (batch) => joinArticles(batch.map((form) => buildFormHtml(context, form))),
        ),
        ...createBatches(
            i18n.t('documents:sections.invoices'),
            splitIntoBatches(invoices, BATCH_SIZES.invoices),
            (batch) => joinArticles(batch.map((invoice) => buildInvoiceHtml(context, invoice))),
        ),
        ...createBatches(
            getHeadlineText('photos'),
            splitIntoBatches(photos, BATCH_SIZES.photos),
            (batch) => buildPhotoBatch(context, batch),
        ),
    ];
}
