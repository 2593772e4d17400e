import type { Invoice } from '../billing/invoice';
import { renderFigureDefinitions } from '../chart/chartSvg';
import type { SignedFormResponse } from '../forms/formResponse';
import type { NoteRecord } from '../notes/note';
import type { DocumentContext } from './documentContext';
import { readDownscaledImageUri, readImageUri } from './documentImages';
import type { DocumentLayout } from './documentRequest';
import { renderCleanNote } from './templates/cleanNote';
import { renderClinicalNote } from './templates/clinicalNote';
import { renderFormResponse } from './templates/formResponse';
import { renderInvoice } from './templates/invoice';

const CHART_IMAGE_MAX_DIMENSION = 1200;
const NOTE_RENDERERS = { clinical: renderClinicalNote, clean: renderCleanNote };

/** Each note starts on a new page, below `letterheadHtml`. */
export async function buildNotesHtml(
    context: DocumentContext,
    notes: readonly NoteRecord[],
    { layout, letterheadHtml }: { layout: DocumentLayout; letterheadHtml: string },
): Promise<string> {
    const charts = notes.map((note) => note.content.chart);
    const fileIds = new Set(charts.flatMap((chart) => chart.images.map((image) => image.fileId)));
    const imageUris = new Map<string, string | null>();
    for (const fileId of fileIds) {
        const imageUri = await readDownscaledImageUri(context, fileId, CHART_IMAGE_MAX_DIMENSION);
        imageUris.set(fileId, imageUri);
    }
    const renderNote = NOTE_RENDERERS[layout];
    const articles = notes.map((note) => renderNote(context, note, { imageUris, letterheadHtml }));
    return renderFigureDefinitions(charts) + articles.join('');
}

export async function buildInvoiceHtml(
    context: DocumentContext,
    invoice: Invoice,
): Promise<string> {
    return renderInvoice(context, invoice, {
        logoUri: await readImageUri(context, invoice.logoFileId),
        signatureUri: await readImageUri(context, invoice.signatureFileId),
    });
}

export async function buildFormHtml(
    context: DocumentContext,
    response: SignedFormResponse,
): Promise<string> {
    const signatureUri = await readImageUri(context, response.signature.fileId);
    return renderFormResponse(context, response, signatureUri);
}
