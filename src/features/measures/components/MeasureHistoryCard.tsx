import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Flex';
import { Icon } from '../../../components/ui/Icon';
import { Separator } from '../../../components/ui/Separator';
import { Typography } from '../../../components/ui/Typography';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { MeasureHistory } from '../measureHistory';
import { MeasurePlot } from './MeasurePlot';
import { TrendSummary } from './TrendSummary';

const MAX_TREND_COUNT = 2;

interface MeasureHistoryCardProps {
    history: MeasureHistory;
    onPress: () => void;
}

export function MeasureHistoryCard({ history, onPress }: MeasureHistoryCardProps): ReactNode {
    const { t } = useTranslation('measures');
    const formatter = useDateFormatter();
    const today = useToday();
    const { type, latestMeasure, measureCount, currentTrends } = history;
    const title = t(`types.${type}.shortTitle`);
    const date = formatter.formatCompactDate(latestMeasure.takenDate, today);
    const testCount = t('testCount', { count: measureCount });
    // The first PSFS trend is the mean, which summarises the activity trends.
    const trends = type === 'PSFS' ? currentTrends.slice(0, 1) : currentTrends;

    return (
        <Card
            gap="md"
            label={title}
            accessory={
                <Row gap="xs">
                    <Typography variant="caption" color="textSecondary">
                        {date} · {testCount}
                    </Typography>
                    <Icon name="chevron-forward" color="textSecondary" size="sm" />
                </Row>
            }
            accessibilityLabel={`${title}, ${testCount}, ${t('lastTaken', { date })}`}
            onPress={onPress}
        >
            {trends.slice(0, MAX_TREND_COUNT).map((trend, index) => (
                <Fragment key={trend.key}>
                    {index > 0 && <Separator />}
                    <TrendSummary trend={trend} />
                    {index === 0 && <MeasurePlot trend={trend} />}
                </Fragment>
            ))}
            {trends.length > MAX_TREND_COUNT && (
                <Typography variant="caption" color="textSecondary">
                    {t('moreCount', { count: trends.length - MAX_TREND_COUNT })}
                </Typography>
            )}
        </Card>
    );
}
