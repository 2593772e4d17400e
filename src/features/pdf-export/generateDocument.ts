import type { DataContext } from '../../database/dataContext';
import { scaleProgress, type ReportProgress } from '../../utils/task';
import { formatInvoiceTitle } from '../billing/invoice';
import { getInvoice } from '../billing/invoiceRepository';
import { formatClientName } from '../clients/client';
import { getNoteRecord } from '../notes/noteRecordRepository';
import { assembleRecord } from './assembly/assembleRecord';
import { getPageSetup } from './assembly/pageSetup';
import { PdfAssembler } from './assembly/PdfAssembler';
import { createDocumentContext, type DocumentContext } from './documentContext';
import type { DocumentRequest, InvoiceRequest, NoteRequest } from './documentRequest';
import { buildInvoiceHtml, buildNotesHtml } from './pageHtml';
import type { ClientIdentity } from './templates/factList';
import { getHeadlineText, getRecordHeadlineKey } from './templates/headline';
import { renderLetterhead } from './templates/letterhead';

/** The progress fraction at which the pages are complete and the footers start. */
const FOOTER_START_FRACTION = 0.8;

interface GeneratedDocument {
    /** "Treatment note 2027-01-12" or "Superbill 0042". It does not identify the client. */
    title: string;
    clientName: string;
    bytes: Uint8Array;
    pageCount: number;
    /** One message for each attachment that could not be included. */
    omissions: string[];
}

interface AssemblyResult {
    title: string;
    /** A note or an invoice identifies the client as its snapshot does. */
    client: ClientIdentity;
    omissions?: string[];
}

async function assembleNote(
    context: DocumentContext,
    assembler: PdfAssembler,
    { noteId, layout }: NoteRequest,
): Promise<AssemblyResult> {
    const note = await getNoteRecord(context, noteId);
    const { client, visitDate } = note.content;
    const headline = getHeadlineText(`${layout}Note`);
    const letterheadHtml = renderLetterhead(context.letterhead, {
        showsProviderNumbers: layout === 'clinical',
    });
    await assembler.appendHtml(
        await buildNotesHtml(context, [note], { layout, letterheadHtml }),
        `${headline}, ${context.formatter.formatDate(visitDate)}`,
    );
    return { title: `${headline} ${visitDate}`, client };
}

async function assembleInvoice(
    context: DocumentContext,
    assembler: PdfAssembler,
    { invoiceId }: InvoiceRequest,
): Promise<AssemblyResult> {
    const invoice = await getInvoice(context, invoiceId);
    const title = formatInvoiceTitle(invoice);
    await assembler.appendHtml(await buildInvoiceHtml(context, invoice), title);
    return { title, client: invoice.snapshot.client };
}

async function assemblePages(
    context: DocumentContext,
    assembler: PdfAssembler,
    request: DocumentRequest,
    reportProgress: ReportProgress,
): Promise<AssemblyResult> {
    switch (request.type) {
        case 'note':
            return assembleNote(context, assembler, request);
        case 'invoice':
            return assembleInvoice(context, assembler, request);
        case 'record':
            return {
                title: `${getHeadlineText(getRecordHeadlineKey(request))} ${context.today}`,
                client: context.client,
                omissions: await assembleRecord(context, assembler, request, reportProgress),
            };
    }
}

/** Returns an unencrypted PDF. This module loads the PDF library: import it on first use. */
export async function generateDocument(
    dataContext: DataContext,
    request: DocumentRequest,
    reportProgress: ReportProgress,
): Promise<GeneratedDocument> {
    const { clock, pdfRenderer } = dataContext.services;
    const context = await createDocumentContext(dataContext, request.clientId);
    const assembler = await PdfAssembler.create(pdfRenderer, getPageSetup(context.paperSize));
    const { title, client, omissions } = await assemblePages(
        context,
        assembler,
        request,
        scaleProgress(reportProgress, 0, FOOTER_START_FRACTION),
    );
    await reportProgress(FOOTER_START_FRACTION);

    const clientName = formatClientName(client);
    const isClean = request.type !== 'invoice' && request.layout === 'clean';
    const birthDate = isClean ? null : client.dob && context.formatter.formatDate(client.dob);
    await assembler.stampFooters(
        { clientName, birthDate },
        scaleProgress(reportProgress, FOOTER_START_FRACTION, 1),
    );

    const author = context.letterhead.name;
    const bytes = await assembler.savePdf({ title, author, creationDate: clock.getCurrentDate() });
    return { title, clientName, bytes, pageCount: assembler.pageCount, omissions: omissions ?? [] };
}
