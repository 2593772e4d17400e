import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '../../../components/ui/Flex';
import { Typography } from '../../../components/ui/Typography';
import { describeEntryScore, describeReading, type MeasureTrend } from '../measureTrends';
import { ScoreSummary } from './ScoreSummary';

/** The title of a trend, its latest values and their change from the first. */
export function TrendSummary({ trend }: { trend: MeasureTrend }): ReactNode {
    const { t } = useTranslation('measures');
    const latestEntry = trend.entries.at(-1);
    const score = latestEntry && describeEntryScore(latestEntry);
    const readings = latestEntry?.readings.map((reading) => describeReading(trend.type, reading));

    return (
        <Column gap="xs">
            <Column>
                <Typography variant="bodyStrong">{trend.title}</Typography>
                {trend.subtitle !== '' && (
                    <Typography variant="caption" color="textSecondary">
                        {trend.subtitle}
                    </Typography>
                )}
            </Column>
            {score && <ScoreSummary score={score} />}
            <Row gap="md" align="flex-start">
                {readings?.map(({ side, value, changeFromFirst }) => (
                    <Column key={side} accessible flex={1}>
                        {!score && (
                            <Row gap="sm" align="baseline" wraps>
                                <Typography variant="number">{value}</Typography>
                                <Typography variant="caption" color="textSecondary">
                                    {side}
                                </Typography>
                            </Row>
                        )}
                        {changeFromFirst !== null && (
                            <Typography variant="captionMedium" color="accentText">
                                {t('sinceFirst', { change: changeFromFirst })}
                            </Typography>
                        )}
                    </Column>
                ))}
            </Row>
        </Column>
    );
}
