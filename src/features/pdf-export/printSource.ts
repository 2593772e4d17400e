import type { DataContext } from '../../database/dataContext';
import { i18n } from '../../i18n/i18n';
import { getDateFormatter } from '../../utils/dateFormatter';
import { formatInvoiceTitle } from '../billing/invoice';
import { getInvoice } from '../billing/invoiceRepository';
import { formatMoney } from '../billing/money';
import type { NoteRecord } from '../notes/note';
import { getNoteRecord } from '../notes/noteRecordRepository';
import type { PrintedVisit } from './visitRepository';

/** The note or invoice from which printing was started. */
export interface PrintSource {
    type: 'note' | 'invoice';
    id: string;
    label: string;
    description: string;
}

function getNoteStatus({ signature, isEnteredInError }: NoteRecord): PrintedVisit['status'] {
    if (signature === null) {
        return 'draft';
    }
    return isEnteredInError ? 'enteredInError' : 'signed';
}

export async function findPrintSource(
    context: DataContext,
    { noteId, invoiceId }: { noteId?: string; invoiceId?: string },
): Promise<PrintSource | null> {
    const { formatDate } = getDateFormatter(context.services.locale);
    if (invoiceId !== undefined) {
        const invoice = await getInvoice(context, invoiceId);
        const total = formatMoney(invoice.totalCents, invoice.currencyCode);
        const description = `${formatDate(invoice.serviceDate)} · ${total}`;
        return { type: 'invoice', id: invoiceId, label: formatInvoiceTitle(invoice), description };
    }
    if (noteId !== undefined) {
        const note = await getNoteRecord(context, noteId);
        const status = i18n.t(`documents:summary.statuses.${getNoteStatus(note)}`);
        const description = `${formatDate(note.content.visitDate)} · ${status}`;
        return { type: 'note', id: noteId, label: i18n.t('print:scope.note'), description };
    }
    return null;
}
