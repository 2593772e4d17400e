import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../../designs/tokens';
import { Column } from '../../../../components/ui/Flex';
import { Typography } from '../../../../components/ui/Typography';
import type { BillingSettings } from '../../billingSettingsRepository';
import { formatTaxLabel } from '../../invoiceTotals';
import { formatMoney } from '../../money';

interface EditorTotalProps {
    totalCents: number;
    settings: BillingSettings;
}

export function EditorTotal({ totalCents, settings }: EditorTotalProps): ReactNode {
    const { t } = useTranslation('billing');
    const { currencyCode, tax } = settings;
    const label = tax ? t('editor.totalWithTax', { tax: formatTaxLabel(tax) }) : t('total');
    const amountText = formatMoney(totalCents, currencyCode);
    return (
        <Column
            accessible
            role="status"
            aria-label={`${label}, ${amountText}`}
            style={styles.total}
        >
            <Typography variant="footnote" color="textSecondary" numberOfLines={2}>
                {label}
            </Typography>
            <Typography variant="heading">{amountText}</Typography>
        </Column>
    );
}

const styles = StyleSheet.create({ total: { maxWidth: '50%', paddingLeft: spacing.sm } });
