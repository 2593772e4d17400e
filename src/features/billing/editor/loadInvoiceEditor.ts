import type { DataContext } from '../../../database/dataContext';
import { getToday, type CalendarDate } from '../../../utils/dates';
import type { Client } from '../../clients/client';
import { getClient } from '../../clients/clientRepository';
import {
    findVisitDate,
    listBilledDates,
    listVisitDates,
    type BilledDate,
} from '../billableVisitRepository';
import { listBillingServices, type BillingService } from '../billingServiceRepository';
import { getBillingSettings, type BillingSettings } from '../billingSettingsRepository';
import { groupLinesByVisit, type Invoice } from '../invoice';
import { findLatestInvoice, getInvoice } from '../invoiceRepository';
import { calculateTotals, type Tax } from '../invoiceTotals';
import { formatAmountInput } from '../money';
import { DEFAULT_PAYMENT_INPUT, type PaymentInput } from '../paymentInput';
import type { InvoiceForm } from './invoiceForm';

export interface InvoiceEditorOptions {
    clientId: string;
    /** `noteId` or `appointmentId` starts the invoice from that visit. */
    noteId?: string;
    appointmentId?: string;
    /** Starts from a copy of this invoice, with all of its visits and its payment. */
    copiedInvoiceId?: string;
}

export interface InvoiceEditorData {
    client: Client;
    settings: BillingSettings;
    savedServices: BillingService[];
    visitDates: CalendarDate[];
    billedDates: BilledDate[];
    /** The invoice that `initialForm` was filled from. */
    sourceInvoice: Invoice | null;
    initialForm: InvoiceForm;
}

/** Repeats the last visit of `previous` on `date`. */
function buildNextForm(previous: Invoice | null, date: CalendarDate): InvoiceForm {
    return {
        kind: previous?.kind ?? 'receipt',
        visits: [{ date, lines: groupLinesByVisit(previous?.lines ?? []).at(-1)?.lines ?? [] }],
        removedLines: [],
        icd10: previous?.icd10 ?? [],
        placeOfService: previous?.placeOfService ?? '11',
        memo: previous?.memo ?? '',
        payment: {
            ...DEFAULT_PAYMENT_INPUT,
            method: previous?.payment?.method ?? DEFAULT_PAYMENT_INPUT.method,
        },
    };
}

function copyPayment({ payment, lines }: Invoice, currentTax: Tax | null): PaymentInput {
    if (payment === null) {
        return { ...DEFAULT_PAYMENT_INPUT, status: 'unpaid' };
    }
    const { totalCents } = calculateTotals(lines, currentTax);
    return {
        status: payment.amountCents >= totalCents ? 'paid' : 'partlyPaid',
        amountText: formatAmountInput(payment.amountCents),
        date: payment.date,
        method: payment.method,
    };
}

function buildCopiedForm(invoice: Invoice, currentTax: Tax | null): InvoiceForm {
    return {
        ...buildNextForm(invoice, invoice.serviceDate),
        visits: groupLinesByVisit(invoice.lines),
        payment: copyPayment(invoice, currentTax),
    };
}

/** Without a visit in `options`, the form starts from the latest one if unbilled, or from today. */
export async function loadInvoiceEditor(
    context: DataContext,
    options: InvoiceEditorOptions,
): Promise<InvoiceEditorData> {
    const { clientId, copiedInvoiceId } = options;
    const data = {
        client: await getClient(context, clientId),
        settings: await getBillingSettings(context),
        savedServices: await listBillingServices(context),
        visitDates: await listVisitDates(context, clientId),
        billedDates: await listBilledDates(context, clientId),
    };
    if (copiedInvoiceId !== undefined) {
        const sourceInvoice = await getInvoice(context, copiedInvoiceId);
        const initialForm = buildCopiedForm(sourceInvoice, data.settings.tax);
        return { ...data, sourceInvoice, initialForm };
    }

    const today = getToday(context.services.clock);
    const [latestDate = today] = data.visitDates;
    const isLatestBilled = data.billedDates.some(({ date }) => date === latestDate);
    const date = (await findVisitDate(context, options)) ?? (isLatestBilled ? today : latestDate);
    const latestInvoice = await findLatestInvoice(context, clientId);
    // Fees in another currency would be repeated without conversion.
    const sourceInvoice =
        latestInvoice?.currencyCode === data.settings.currencyCode ? latestInvoice : null;
    return { ...data, sourceInvoice, initialForm: buildNextForm(sourceInvoice, date) };
}
