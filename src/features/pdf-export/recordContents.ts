import type { DataContext } from '../../database/dataContext';
import { toCalendarDate, type CalendarDate } from '../../utils/dates';
import type { ImageAttachment, PdfAttachment } from '../attachments/attachment';
import { listAttachments } from '../attachments/attachmentRepository';
import type { Invoice } from '../billing/invoice';
import { listInvoicesInRange } from '../billing/invoiceRepository';
import type { SignedFormResponse } from '../forms/formResponse';
import { listSignedResponses } from '../forms/responseRepository';
import type { Measure } from '../measures/measure';
import { listClientMeasures } from '../measures/measureRepository';
import type { DateRange, OptionalSection } from './documentRequest';
import { listVisits, type Visit } from './visitRepository';

/** Each array is oldest first. Note text and file contents are read later, in batches. */
export interface RecordContents {
    visits: Visit[];
    measures: Measure[];
    forms: SignedFormResponse[];
    invoices: Invoice[];
    photos: ImageAttachment[];
    pdfs: PdfAttachment[];
}

export async function getRecordContents(
    context: DataContext,
    clientId: string,
    range?: DateRange,
): Promise<RecordContents> {
    const isInRange = (date: CalendarDate): boolean =>
        range === undefined || (date >= range.startDate && date <= range.endDate);
    const measures = await listClientMeasures(context, clientId);
    const forms = await listSignedResponses(context, clientId);
    const attachments = (await listAttachments(context, clientId))
        .filter((attachment) => isInRange(toCalendarDate(attachment.createdAt)))
        .reverse();
    return {
        visits: await listVisits(context, clientId, range),
        measures: measures.filter((measure) => isInRange(measure.takenDate)),
        forms: forms.filter((form) => isInRange(toCalendarDate(form.signature.signedAt))),
        invoices: await listInvoicesInRange(context, clientId, range),
        photos: attachments.filter((attachment) => attachment.kind !== 'pdf'),
        pdfs: attachments.filter((attachment) => attachment.kind === 'pdf'),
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

export function isRecordEmpty(contents: RecordContents): boolean {
    return Object.values(contents).every((items: unknown[]) => items.length === 0);
}
