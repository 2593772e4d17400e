import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { Row } from '../../src/components/ui/Flex';
import { OverflowMenu } from '../../src/components/ui/OverflowMenu';
import { Screen } from '../../src/components/ui/Screen';
import { Sheet } from '../../src/components/ui/Sheet';
import { InvoiceDetails } from '../../src/features/billing/components/InvoiceDetails';
import { PaymentForm } from '../../src/features/billing/components/PaymentForm';
import { formatInvoiceTitle, type Invoice } from '../../src/features/billing/invoice';
import { getInvoice, voidInvoice } from '../../src/features/billing/invoiceRepository';
import { formatClientName } from '../../src/features/clients/client';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import { useDestructiveConfirmation } from '../../src/hooks/useDestructiveConfirmation';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { useStackNavigation } from '../navigation/stack';
import { StackHeader } from '../navigation/StackHeader';

function InvoiceMenu({ invoice, onCopy }: { invoice: Invoice; onCopy: () => void }): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'invoice' });
    const confirmAction = useDestructiveConfirmation();
    const title = formatInvoiceTitle(invoice);
    const voidMutation = useDataMutation(voidInvoice, { errorMessage: t('voidFailed') });

    function confirmVoid(): void {
        confirmAction({
            title: t('voidTitle', { title }),
            message: t('voidMessage'),
            confirmLabel: t('voidConfirm'),
            onConfirm: () => voidMutation.mutate(invoice.id),
        });
    }

    return (
        <OverflowMenu
            title={title}
            actions={[
                {
                    icon: 'copy-outline',
                    label: t('copy'),
                    description: t('copyDescription'),
                    onPress: onCopy,
                },
                {
                    icon: 'ban-outline',
                    label: t('void'),
                    isDestructive: true,
                    onPress: confirmVoid,
                },
            ]}
        />
    );
}

function InvoiceView({ invoice }: { invoice: Invoice }): ReactNode {
    const { t } = useTranslation('billing');
    const navigation = useStackNavigation();
    const formatter = useDateFormatter();
    const [isPaymentSheetOpen, setIsPaymentSheetOpen] = useState(false);
    const { id: invoiceId, clientId, voidedAt } = invoice;

    function openCopy(): void {
        navigation.replace('NewInvoice', { clientId, copiedInvoiceId: invoiceId });
    }

    return (
        <Screen
            width="form"
            header={
                <StackHeader
                    title={formatInvoiceTitle(invoice)}
                    subtitle={formatClientName(invoice.snapshot.client)}
                    actions={
                        voidedAt === null && <InvoiceMenu invoice={invoice} onCopy={openCopy} />
                    }
                />
            }
            footer={
                <Row gap="md">
                    {voidedAt === null && invoice.totalCents > 0 && (
                        <Button
                            variant="raised"
                            label={t('payment.title')}
                            onPress={() => setIsPaymentSheetOpen(true)}
                        />
                    )}
                    <Button
                        grows
                        label={t('invoice.print')}
                        onPress={() => navigation.navigate('Print', { clientId, invoiceId })}
                    />
                </Row>
            }
        >
            {voidedAt !== null && (
                <Banner
                    icon="ban-outline"
                    message={t('invoice.voided', { date: formatter.formatDate(voidedAt) })}
                    action={{ label: t('invoice.reissue'), onPress: openCopy }}
                />
            )}
            <InvoiceDetails invoice={invoice} />
            {isPaymentSheetOpen && (
                <Sheet title={t('payment.record')} onClose={() => setIsPaymentSheetOpen(false)}>
                    <PaymentForm invoice={invoice} onSaved={() => setIsPaymentSheetOpen(false)} />
                </Sheet>
            )}
        </Screen>
    );
}

export function InvoiceScreen({ route }: StackScreenProps<'Invoice'>): ReactNode {
    const { invoiceId } = route.params;
    const query = useDataQuery(['invoice', invoiceId], (context) => getInvoice(context, invoiceId));
    return (
        <QueryScreen query={query}>{(invoice) => <InvoiceView invoice={invoice} />}</QueryScreen>
    );
}
