import type { CalendarDate, Timestamp } from '../../utils/dates';
import type { JsonText } from '../columnTypes';
import { CLIENT_EXISTS, type ImmutabilityRule } from '../immutabilityRule';

export const INVOICE_KINDS = ['receipt', 'superbill'] as const;
export type InvoiceKind = (typeof INVOICE_KINDS)[number];

export const PAYMENT_METHODS = ['card', 'cash', 'transfer', 'cheque', 'hsa', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAPER_SIZES = ['letter', 'a4'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** CMS codes for office, home, telehealth at home, other telehealth and other. */
export const PLACES_OF_SERVICE = ['11', '12', '10', '02', '99'] as const;
export type PlaceOfService = (typeof PLACES_OF_SERVICE)[number];

/** At most one row. Without it, defaults for the device's region apply. */
export interface BillingSettingsTable {
    id: 1;
    licenceText: string;
    signatureFileId: string | null;
    currencyCode: string;
    tax: JsonText | null;
    paperSize: PaperSize;
}

/** At most one row. It outlives the invoices of a deleted client. */
export interface InvoiceSequenceTable {
    id: 1;
    /** The highest number ever issued, or 0. */
    lastNumber: number;
    nextNumber: number;
}

export interface BillingServiceTable {
    id: string;
    description: string;
    cpt: string | null;
    feeCents: number;
}

export interface InvoiceTable {
    id: string;
    clientId: string;
    number: number;
    kind: InvoiceKind;
    /** The latest service date of `lines`. */
    serviceDate: CalendarDate;
    issueDate: CalendarDate;
    voidedAt: Timestamp | null;
    currencyCode: string;
    subtotalCents: number;
    taxCents: number;
    totalCents: number;
    paidCents: number;
    paymentDate: CalendarDate | null;
    paymentMethod: PaymentMethod | null;
    placeOfService: PlaceOfService | null;
    /** Part of the snapshot. As a foreign key, it retains a file that has since been replaced. */
    logoFileId: string | null;
    signatureFileId: string | null;
    icd10: JsonText;
    lines: JsonText;
    memo: string;
    snapshot: JsonText;
}

export interface BillingTables {
    billingSettings: BillingSettingsTable;
    invoiceSequence: InvoiceSequenceTable;
    billingService: BillingServiceTable;
    invoice: InvoiceTable;
}

/** Every column except `voided_at` and those of the payment. */
const IMMUTABLE_INVOICE_COLUMNS = [
    'id',
    'client_id',
    'number',
    'kind',
    'service_date',
    'issue_date',
    'currency_code',
    'subtotal_cents',
    'tax_cents',
    'total_cents',
    'place_of_service',
    'logo_file_id',
    'signature_file_id',
    'icd10',
    'lines',
    'memo',
    'snapshot',
];

export const BILLING_IMMUTABILITY_RULES: ImmutabilityRule[] = [
    {
        tableName: 'invoice',
        rejectUpdateWhen: [
            'OLD.voided_at IS NOT NULL',
            ...IMMUTABLE_INVOICE_COLUMNS.map((column) => `NEW.${column} IS NOT OLD.${column}`),
        ].join(' OR '),
        rejectDeleteWhen: CLIENT_EXISTS,
    },
    {
        tableName: 'invoice_sequence',
        rejectUpdateWhen: 'NEW.last_number < OLD.last_number',
        rejectDeleteWhen: 'TRUE',
    },
];
