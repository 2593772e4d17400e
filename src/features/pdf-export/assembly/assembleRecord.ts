import { i18n } from '../../../i18n/i18n';
import type { ReportProgress } from '../../../utils/task';
import { getAttachmentTitle, type Attachment } from '../../attachments/attachment';
import type { DocumentContext } from '../documentContext';
import { findStoredFile } from '../documentImages';
import type { RecordRequest } from '../documentRequest';
import { listRecordBatches } from '../recordBatches';
import { filterRecordContents, getRecordContents } from '../recordContents';
import {
    renderRecordSummary,
    type RecordSummary,
    type SectionStart,
} from '../templates/recordSummary';
import type { PdfAssembler } from './PdfAssembler';

function formatAttachmentName({ formatter }: DocumentContext, attachment: Attachment): string {
    return `${getAttachmentTitle(attachment)} (${formatter.formatDate(attachment.createdAt)})`;
}

/** The page numbers in the contents depend on the length of the summary itself. */
async function prependSummary(
    context: DocumentContext,
    assembler: PdfAssembler,
    summary: RecordSummary,
): Promise<void> {
    let pages = await assembler.renderPages(renderRecordSummary(context, summary, 1));
    const summaryPageCount = pages.getPageCount();
    if (summaryPageCount > 1) {
        const html = renderRecordSummary(context, summary, summaryPageCount);
        pages = await assembler.renderPages(html);
    }
    await assembler.prependPages(pages, i18n.t('documents:sections.summary'));
}

/** Resolves to one message for each attachment that could not be included. */
export async function assembleRecord(
    context: DocumentContext,
    assembler: PdfAssembler,
    request: RecordRequest,
    reportProgress: ReportProgress,
): Promise<string[]> {
    const contents = filterRecordContents(
        await getRecordContents(context, request.clientId, request.range),
        request.includedSections,
    );
    const batches = listRecordBatches(context, request, contents);
    const stepCount = batches.length + contents.pdfs.length + 1;
    const sectionStarts: SectionStart[] = [];
    const omissions: string[] = [];

    function addOmission(attachment: Attachment, reason: 'protected' | 'unreadable'): void {
        const name = formatAttachmentName(context, attachment);
        omissions.push(i18n.t(`documents:omissionReasons.${reason}`, { name }));
    }

    for (const [batchIndex, { sectionTitle, buildHtml }] of batches.entries()) {
        const { html, unreadableAttachments = [] } = await buildHtml();
        unreadableAttachments.forEach((attachment) => addOmission(attachment, 'unreadable'));
        if (html !== '') {
            if (sectionStarts.at(-1)?.title !== sectionTitle) {
                sectionStarts.push({ title: sectionTitle, pageIndex: assembler.pageCount });
            }
            await assembler.appendHtml(html, sectionTitle);
        }
        await reportProgress((batchIndex + 1) / stepCount);
    }

    for (const [pdfIndex, attachment] of contents.pdfs.entries()) {
        const name = formatAttachmentName(context, attachment);
        const title = i18n.t('documents:sections.attachment', { name });
        const pageIndex = assembler.pageCount;
        const file = await findStoredFile(context, attachment.fileId);
        const result = file === null ? 'unreadable' : await assembler.attachPdf(file.bytes, title);
        if (result === 'attached') {
            sectionStarts.push({ title, pageIndex });
        } else {
            addOmission(attachment, result);
        }
        await reportProgress((batches.length + pdfIndex + 1) / stepCount);
    }

    await prependSummary(context, assembler, { request, contents, sectionStarts, omissions });
    return omissions;
}
