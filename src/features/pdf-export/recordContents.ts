import type { DataContext } from '../../database/dataContext';
import { toCalendarDate, type CalendarDate } from '../../utils/dates';
import type { ImageAttachment, PdfAttachment } from '../attachments/attachment';
import { listAttachments } from '../attachments/attachmentRepository';
import type { Invoice } from '../billing/invoice';
import { countInvoices, listInvoicesInRange } from '../billing/invoiceRepository';
import type { SignedFormResponse } from '../forms/formResponse';
import { listSignedResponses } from '../forms/responseRepository';
import type { Measure } from '../measures/measure';
import { listClientMeasures } from '../measures/measureRepository';
import { countNotes } from '../notes/noteRecordRepository';
import type { DateRange, OptionalSection } from './documentRequest';
import { listPrintedVisits, type PrintedVisit } from './visitRepository';

/** Each array is oldest first. Note text and file contents are read later, in batches. */
export interface RecordContents {
    visits: PrintedVisit[];
    measures: Measure[];
    forms: SignedFormResponse[];
    invoices: Invoice[];
    photos: ImageAttachment[];
    pdfs: PdfAttachment[];
}

export type RecordContentCounts = Record<keyof RecordContents, number>;

async function getMeasuresFormsAndAttachments(
    context: DataContext,
    clientId: string,
    range?: DateRange,
): Promise<Omit<RecordContents, 'visits' | 'invoices'>> {
    const isInRange = (date: CalendarDate): boolean =>
        range === undefined || (date >= range.startDate && date <= range.endDate);
    const measures = await listClientMeasures(context, clientId);
    const forms = await listSignedResponses(context, clientId);
    const attachments = (await listAttachments(context, clientId))
        .filter((attachment) => isInRange(toCalendarDate(attachment.createdAt)))
        .reverse();
    return {
        measures: measures.filter((measure) => isInRange(measure.takenDate)),
        forms: forms.filter((form) => isInRange(toCalendarDate(form.signature.signedAt))),
        photos: attachments.filter((attachment) => attachment.kind !== 'pdf'),
        pdfs: attachments.filter((attachment) => attachment.kind === 'pdf'),
    };
}

export async function getRecordContents(
    context: DataContext,
    clientId: string,
    range?: DateRange,
): Promise<RecordContents> {
    return {
        ...(await getMeasuresFormsAndAttachments(context, clientId, range)),
        visits: await listPrintedVisits(context, clientId, range),
        invoices: await listInvoicesInRange(context, clientId, range),
    };
}

/** Reads no note or invoice row: a client can have one of each for every visit. */
export async function countRecordContents(
    context: DataContext,
    clientId: string,
    range?: DateRange,
): Promise<RecordContentCounts> {
    const contents = await getMeasuresFormsAndAttachments(context, clientId, range);
    return {
        visits: await countNotes(context, { clientId, ...range }),
        invoices: await countInvoices(context, clientId, range),
        measures: contents.measures.length,
        forms: contents.forms.length,
        photos: contents.photos.length,
        pdfs: contents.pdfs.length,
    };
}

export function filterRecordContents(
    contents: RecordContents,
    includedSections: readonly OptionalSection[],
): RecordContents {
    return {
        ...contents,
        forms: includedSections.includes('forms') ? contents.forms : [],
        invoices: includedSections.includes('invoices') ? contents.invoices : [],
        photos: includedSections.includes('photos') ? contents.photos : [],
        pdfs: includedSections.includes('pdfs') ? contents.pdfs : [],
    };
}

export function isRecordEmpty(
    counts: RecordContentCounts,
    includedSections: readonly OptionalSection[],
): boolean {
    const sections = ['visits', 'measures', ...includedSections] as const;
    return sections.every((section) => counts[section] === 0);
}
