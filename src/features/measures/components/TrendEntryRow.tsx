import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Row } from '../../../components/ui/Flex';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { BLANK_VALUE } from '../../../utils/text';
import {
    describeEntryDetail,
    describeReading,
    type ReadingDescription,
    type TrendEntry,
} from '../measureTrends';

const CHANGE_COLUMNS = ['changeFromPrevious', 'changeFromFirst'] as const;

/** The column headings above a list of TrendEntryRow. */
export function TrendColumnHeadings(): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'trend' });
    return (
        <Row gap="xs" style={styles.headings}>
            <Typography role="heading" variant="label" color="textSecondary" style={styles.column}>
                {t('history')}
            </Typography>
            {CHANGE_COLUMNS.map((column) => (
                <Typography
                    key={column}
                    variant="footnote"
                    color="textSecondary"
                    align="right"
                    style={styles.column}
                >
                    {t(column)}
                </Typography>
            ))}
        </Row>
    );
}

export function TrendEntryRow({
    entry,
    onPress,
}: {
    entry: TrendEntry;
    onPress: () => void;
}): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'trend' });
    const date = useDateFormatter().formatDate(entry.measure.takenDate);
    const readings = entry.readings.map((reading) => describeReading(entry.measure.type, reading));
    const detail = describeEntryDetail(entry);

    function listLabelParts(reading: ReadingDescription): (string | null)[] {
        const changes = CHANGE_COLUMNS.map(
            (column) => reading[column] && `${t(column)} ${reading[column]}`,
        );
        return [`${reading.side} ${reading.value}`.trim(), ...changes];
    }
    const labelParts = [date, ...readings.flatMap(listLabelParts), detail].filter(Boolean);

    return (
        <Touchable aria-label={labelParts.join(', ')} onPress={onPress} style={styles.entry}>
            <Row justify="space-between">
                <Typography variant="captionMedium" color="textSecondary">
                    {date}
                </Typography>
                <Icon name="chevron-forward" color="textSecondary" size="sm" />
            </Row>
            {readings.map((reading) => (
                <Row key={reading.side} gap="xs" align="baseline">
                    <Row gap="xs" align="baseline" wraps style={styles.column}>
                        <Typography variant="heading">{reading.value}</Typography>
                        <Typography variant="caption" color="textSecondary">
                            {reading.side}
                        </Typography>
                    </Row>
                    {CHANGE_COLUMNS.map((column) => (
                        <Typography
                            key={column}
                            variant="captionMedium"
                            align="right"
                            style={styles.column}
                        >
                            {reading[column] ?? BLANK_VALUE}
                        </Typography>
                    ))}
                </Row>
            ))}
            {detail !== '' && (
                <Typography variant="caption" color="textSecondary">
                    {detail}
                </Typography>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    headings: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    entry: { gap: spacing.xs, paddingVertical: spacing.md },
    column: { flex: 1 },
});
