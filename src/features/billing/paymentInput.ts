import type { PaymentMethod } from '../../database/tables/billing';
import { i18n } from '../../i18n/i18n';
import type { CalendarDate } from '../../utils/dates';
import { getInvoiceStatus, type Invoice, type Payment } from './invoice';
import { createAmountSchema } from './lineFormSchema';
import { formatAmountInput } from './money';

export const PAYMENT_STATUSES = ['paid', 'partlyPaid', 'unpaid'] as const;

export interface PaymentInput {
    status: (typeof PAYMENT_STATUSES)[number];
    /** Used only if `status` is `partlyPaid`. */
    amountText: string;
    /** Null until the user selects a date. */
    date: CalendarDate | null;
    method: PaymentMethod;
}

export const DEFAULT_PAYMENT_INPUT: PaymentInput = {
    status: 'paid',
    amountText: '',
    date: null,
    method: 'card',
};

/** For an invoice with a balance, the input starts as a new payment that settles it. */
export function toPaymentInput(invoice: Invoice): PaymentInput {
    if (invoice.payment === null) {
        return DEFAULT_PAYMENT_INPUT;
    }
    const { amountCents, date, method } = invoice.payment;
    return getInvoiceStatus(invoice) === 'paid'
        ? { ...DEFAULT_PAYMENT_INPUT, date, method }
        : { ...DEFAULT_PAYMENT_INPUT, amountText: formatAmountInput(amountCents), method };
}

export function parsePaymentInput(
    { status, amountText, date, method }: PaymentInput,
    { totalCents, currencyCode }: Pick<Invoice, 'totalCents' | 'currencyCode'>,
    defaultDate: CalendarDate,
): { payment: Payment | null; error?: string } {
    if (status === 'unpaid') {
        return { payment: null };
    }
    const details = { date: date ?? defaultDate, method };
    if (status === 'paid') {
        return { payment: { ...details, amountCents: totalCents } };
    }
    const amount = createAmountSchema(currencyCode)
        .refine((cents) => cents <= totalCents, i18n.t('billing:errors.overpayment'))
        .safeParse(amountText);
    return amount.success
        ? { payment: { ...details, amountCents: amount.data } }
        : { payment: null, error: amount.error.issues[0]?.message };
}
