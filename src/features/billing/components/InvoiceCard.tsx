import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Flex';
import { useIsLargeText } from '../../../components/ui/fontScale';
import { Typography } from '../../../components/ui/Typography';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { joinDetails } from '../../../utils/text';
import { formatInvoiceTitle, getInvoiceStatus, groupLinesByVisit, type Invoice } from '../invoice';
import { formatMoney } from '../money';
import { InvoiceStatusLabel } from './InvoiceStatusLabel';

interface InvoiceCardProps {
    invoice: Invoice;
    onPress: () => void;
}

export function InvoiceCard({ invoice, onPress }: InvoiceCardProps): ReactNode {
    const { t } = useTranslation('billing');
    const formatter = useDateFormatter();
    const isLargeText = useIsLargeText();
    const title = formatInvoiceTitle(invoice);
    const status = getInvoiceStatus(invoice);
    const totalText = formatMoney(invoice.totalCents, invoice.currencyCode);
    const visitText = t('tab.visits', {
        count: groupLinesByVisit(invoice.lines).length,
        date: formatter.formatDate(invoice.serviceDate),
    });
    const serviceNames = new Set(invoice.lines.map((line) => line.description || line.cpt));

    return (
        <Card
            accessibilityLabel={[title, t(`statuses.${status}`), totalText, visitText].join(', ')}
            onPress={onPress}
        >
            <Row justify="space-between" gap="sm" wraps>
                <Typography variant="title">{title}</Typography>
                <InvoiceStatusLabel status={status} />
            </Row>
            <Row gap="md" align="flex-end" wraps={isLargeText}>
                <Column style={isLargeText ? styles.fullWidthDetails : styles.details}>
                    <Typography numberOfLines={1}>{joinDetails([...serviceNames])}</Typography>
                    <Typography variant="caption" color="textSecondary">
                        {visitText}
                    </Typography>
                </Column>
                <Typography
                    variant="heading"
                    color={status === 'void' ? 'textSecondary' : 'text'}
                    style={status === 'void' && styles.voidAmount}
                >
                    {totalText}
                </Typography>
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    details: { flex: 1 },
    fullWidthDetails: { width: '100%' },
    voidAmount: { textDecorationLine: 'line-through' },
});
