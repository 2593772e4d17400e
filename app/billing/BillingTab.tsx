import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { InvoiceCard } from '../../src/features/billing/components/InvoiceCard';
import { UnpaidBalanceCards } from '../../src/features/billing/components/UnpaidBalanceCards';
import { listInvoices } from '../../src/features/billing/invoiceRepository';
import { usePagedDataQuery } from '../../src/hooks/usePagedDataQuery';
import { ClientTabLayout } from '../clients/ClientTabLayout';
import type { ClientProps } from '../navigation/appArea';
import { useStackNavigation } from '../navigation/stack';

export function BillingTab({ client: { id: clientId } }: ClientProps): ReactNode {
    const { t } = useTranslation('billing');
    const navigation = useStackNavigation();
    const query = usePagedDataQuery(['invoices', clientId], (context, page) =>
        listInvoices(context, clientId, page),
    );
    return (
        <ClientTabLayout
            query={query}
            summary={<UnpaidBalanceCards clientId={clientId} />}
            keyExtractor={(invoice) => invoice.id}
            renderItem={({ item: invoice }) => (
                <InvoiceCard
                    invoice={invoice}
                    onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
                />
            )}
            emptyState={
                <EmptyState
                    icon="receipt-outline"
                    title={t('tab.emptyTitle')}
                    message={t('tab.emptyMessage')}
                />
            }
            footer={
                <Button
                    icon="add"
                    label={t('editor.title')}
                    onPress={() => navigation.navigate('NewInvoice', { clientId })}
                />
            }
        />
    );
}
