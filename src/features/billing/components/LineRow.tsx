import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout } from '../../../../designs/tokens';
import { Column, Row } from '../../../components/ui/Flex';
import { useIsLargeText } from '../../../components/ui/fontScale';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { joinDetails } from '../../../utils/text';
import { formatDiagnosisPointers, type VisitLine } from '../invoice';
import { calculateLineCents } from '../invoiceTotals';
import { formatMoney } from '../money';

interface LineRowProps {
    line: VisitLine;
    icd10: readonly string[];
    currencyCode: string;
    onPress?: () => void;
}

export function LineRow({ line, icd10, currencyCode, onPress }: LineRowProps): ReactNode {
    const { t } = useTranslation('billing');
    const isLargeText = useIsLargeText();
    const codeText = [line.cpt, ...line.modifiers].filter(Boolean).join('-');
    const pointers = formatDiagnosisPointers(line, icd10);
    const [title, ...details] = [
        line.description,
        codeText,
        `${line.units} × ${formatMoney(line.feeCents, currencyCode)}`,
        pointers && t('line.pointerSummary', { pointers }),
    ].filter(Boolean);
    const amountText = formatMoney(calculateLineCents(line), currencyCode);

    const content = (
        <Row gap="sm" style={styles.row}>
            <Column flex={1}>
                <Row gap="sm" align="flex-start" justify="space-between" wraps={isLargeText}>
                    <Typography variant="bodyMedium" style={!isLargeText && styles.title}>
                        {title}
                    </Typography>
                    <Typography variant="bodyStrong">{amountText}</Typography>
                </Row>
                <Typography variant="caption" color="textSecondary">
                    {joinDetails(details)}
                </Typography>
            </Column>
            {onPress && <Icon name="chevron-forward" color="textSecondary" size="sm" />}
        </Row>
    );
    return onPress ? (
        <Touchable aria-label={[title, ...details, amountText].join(', ')} onPress={onPress}>
            {content}
        </Touchable>
    ) : (
        content
    );
}

const styles = StyleSheet.create({
    row: { minHeight: layout.touchTarget },
    title: { flex: 1 },
});
