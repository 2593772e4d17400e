import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { TrendPlot } from '../../../components/ui/TrendPlot';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { MAX_PAIN_SCORE, PAIN_FIELD_NAMES } from '../note';
import { listRecentPainScores } from '../noteHistoryRepository';
import { useVisitDateFormatter } from '../useVisitDateFormatter';

const MIN_VISIT_COUNT = 2;

export function PainTrendCard({ clientId }: { clientId: string }): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'pain' });
    const formatVisitDate = useVisitDateFormatter();
    const { data: visits = [] } = useDataQuery(['painScores', clientId], (context) =>
        listRecentPainScores(context, clientId),
    );
    if (visits.length < MIN_VISIT_COUNT) {
        return null;
    }
    return (
        <Card>
            <TrendPlot
                data={{
                    variant: 'paired',
                    yAxisLabel: t('trend'),
                    yDomain: [0, MAX_PAIN_SCORE],
                    xLabels: visits.map((visit) => formatVisitDate(visit.visitDate)),
                    series: PAIN_FIELD_NAMES.map((fieldName) => ({
                        label: t(`${fieldName}.legend`),
                        values: visits.map((visit) => visit[fieldName]),
                    })),
                }}
            />
        </Card>
    );
}
