import type { InvoiceKind, PaymentMethod, PlaceOfService } from '../../database/tables/billing';
import { i18n } from '../../i18n/i18n';
import type { CalendarDate, Timestamp } from '../../utils/dates';
import type { Client } from '../clients/client';
import type { Practice } from '../practice/practice';
import type { InvoiceTotals, Tax } from './invoiceTotals';

export const MAX_DIAGNOSIS_COUNT = 12;
export const MAX_POINTER_COUNT = 4;
export const MAX_MODIFIER_COUNT = 4;

const DIAGNOSIS_LETTERS = 'ABCDEFGHIJKL';
const MIN_NUMBER_DIGIT_COUNT = 4;

export interface VisitLine {
    /** May be empty if `cpt` is set. */
    description: string;
    /** Null only on a receipt. */
    cpt: string | null;
    modifiers: string[];
    units: number;
    /** Per unit. */
    feeCents: number;
    /** Elements of the invoice's `icd10`, primary first. Letters are derived for display. */
    diagnosisCodes: string[];
}

export interface InvoiceLine extends VisitLine {
    serviceDate: CalendarDate;
}

/** The lines that share a service date. */
export interface InvoiceVisit {
    date: CalendarDate;
    lines: VisitLine[];
}

export interface Payment {
    amountCents: number;
    date: CalendarDate;
    method: PaymentMethod;
}

/** The content that the user enters. */
export interface InvoiceDraft {
    clientId: string;
    kind: InvoiceKind;
    lines: InvoiceLine[];
    icd10: string[];
    /** Null on a receipt. */
    placeOfService: PlaceOfService | null;
    /** Free text for the document, such as a referrer or an authorisation number. */
    memo: string;
    payment: Payment | null;
}

/** The practice and client details at the time of issue. */
export interface InvoiceSnapshot {
    practice: Pick<
        Practice,
        'name' | 'practitionerName' | 'credentials' | 'letterheadText' | 'npi' | 'taxId'
    > & { licenceText: string };
    client: Pick<
        Client,
        'firstName' | 'lastName' | 'dob' | 'address' | 'phone' | 'insuranceMemberId'
    >;
    tax: Tax | null;
}

export interface Invoice extends InvoiceDraft, InvoiceTotals {
    id: string;
    /** "0042" */
    number: string;
    /** The latest service date of `lines`, which are in chronological order. */
    serviceDate: CalendarDate;
    issueDate: CalendarDate;
    voidedAt: Timestamp | null;
    currencyCode: string;
    logoFileId: string | null;
    signatureFileId: string | null;
    snapshot: InvoiceSnapshot;
}

export type InvoiceStatus = 'paid' | 'partlyPaid' | 'unpaid' | 'void';

export function formatInvoiceNumber(sequenceNumber: number): string {
    return String(sequenceNumber).padStart(MIN_NUMBER_DIGIT_COUNT, '0');
}

/** "Superbill 0042" */
export function formatInvoiceTitle({ kind, number }: Pick<Invoice, 'kind' | 'number'>): string {
    return `${i18n.t(`billing:kinds.${kind}`)} ${number}`;
}

/** "11 · Office" */
export function formatPlaceOfService(code: PlaceOfService): string {
    return `${code} · ${i18n.t(`billing:placesOfService.${code}`)}`;
}

export function groupLinesByVisit(invoiceLines: readonly InvoiceLine[]): InvoiceVisit[] {
    const linesByDate = new Map<CalendarDate, VisitLine[]>();
    for (const { serviceDate, ...line } of invoiceLines) {
        linesByDate.set(serviceDate, [...(linesByDate.get(serviceDate) ?? []), line]);
    }
    return [...linesByDate].map(([date, lines]) => ({ date, lines }));
}

/** Returns 0 for a void invoice. */
export function calculateBalanceCents(invoice: Invoice): number {
    return invoice.voidedAt === null ? invoice.totalCents - (invoice.payment?.amountCents ?? 0) : 0;
}

export function getInvoiceStatus(invoice: Invoice): InvoiceStatus {
    if (invoice.voidedAt !== null) {
        return 'void';
    }
    if (calculateBalanceCents(invoice) === 0) {
        return 'paid';
    }
    return invoice.payment === null ? 'unpaid' : 'partlyPaid';
}

/** Returns "A" for index 0, up to "L". */
export function getDiagnosisLetter(diagnosisIndex: number): string {
    return DIAGNOSIS_LETTERS.charAt(diagnosisIndex);
}

/** "BA": the letters of the line's diagnoses, primary first, as on a claim form. */
export function formatDiagnosisPointers(
    line: Pick<InvoiceLine, 'diagnosisCodes'>,
    icd10: readonly string[],
): string {
    return line.diagnosisCodes.map((code) => getDiagnosisLetter(icd10.indexOf(code))).join('');
}
