import type { InvoiceTable } from '../../database/tables/billing';
import {
    formatInvoiceNumber,
    type Invoice,
    type InvoiceLine,
    type InvoiceSnapshot,
    type Payment,
} from './invoice';

export function toInvoice({
    paidCents,
    paymentDate,
    paymentMethod,
    ...columns
}: InvoiceTable): Invoice {
    return {
        ...columns,
        number: formatInvoiceNumber(columns.number),
        icd10: JSON.parse(columns.icd10) as string[],
        lines: JSON.parse(columns.lines) as InvoiceLine[],
        snapshot: JSON.parse(columns.snapshot) as InvoiceSnapshot,
        payment:
            paymentDate === null || paymentMethod === null
                ? null
                : { amountCents: paidCents, date: paymentDate, method: paymentMethod },
    };
}

export function toPaymentColumns(
    payment: Payment | null,
): Pick<InvoiceTable, 'paidCents' | 'paymentDate' | 'paymentMethod'> {
    if (payment === null || payment.amountCents === 0) {
        return { paidCents: 0, paymentDate: null, paymentMethod: null };
    }
    return {
        paidCents: payment.amountCents,
        paymentDate: payment.date,
        paymentMethod: payment.method,
    };
}
