import type { CalendarDate } from '../../utils/dates';

export const DOCUMENT_LAYOUTS = ['clinical', 'clean'] as const;
export type DocumentLayout = (typeof DOCUMENT_LAYOUTS)[number];

/** What a record can include besides its notes and measures, in document order. */
export const OPTIONAL_SECTIONS = ['forms', 'invoices', 'photos', 'pdfs'] as const;
export type OptionalSection = (typeof OPTIONAL_SECTIONS)[number];

/** Both dates are inclusive. */
export interface DateRange {
    startDate: CalendarDate;
    endDate: CalendarDate;
}

export interface NoteRequest {
    type: 'note';
    clientId: string;
    noteId: string;
    layout: DocumentLayout;
}

export interface RecordRequest {
    type: 'record';
    clientId: string;
    /** Omitted for the full record. */
    range?: DateRange;
    layout: DocumentLayout;
    includedSections: readonly OptionalSection[];
}

export interface InvoiceRequest {
    type: 'invoice';
    clientId: string;
    invoiceId: string;
}

export type DocumentRequest = NoteRequest | RecordRequest | InvoiceRequest;
