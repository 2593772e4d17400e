import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../src/components/ui/Button';
import { findVisitInvoice } from '../../src/features/billing/billableVisitRepository';
import { formatInvoiceTitle } from '../../src/features/billing/invoice';
import type { NoteRecord } from '../../src/features/notes/note';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useStackNavigation } from '../navigation/stack';

interface VisitInvoiceButtonProps extends Omit<ButtonProps, 'label' | 'onPress' | 'icon'> {
    note: NoteRecord;
}

/** Opens the invoice that covers the note's visit date, or starts one. */
export function VisitInvoiceButton({ note, ...styleProps }: VisitInvoiceButtonProps): ReactNode {
    const { t } = useTranslation('notes');
    const navigation = useStackNavigation();
    const { id: noteId, clientId } = note;
    const { visitDate } = note.content;
    const { data: invoice } = useDataQuery(['visitInvoice', clientId, visitDate], (context) =>
        findVisitInvoice(context, clientId, visitDate),
    );
    return (
        <Button
            {...styleProps}
            icon="receipt-outline"
            label={invoice ? formatInvoiceTitle(invoice) : t('nextSteps.bill')}
            onPress={() =>
                invoice
                    ? navigation.navigate('Invoice', { invoiceId: invoice.id })
                    : navigation.navigate('NewInvoice', { clientId, noteId })
            }
        />
    );
}
