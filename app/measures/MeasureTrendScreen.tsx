import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { CardList } from '../../src/components/ui/CardList';
import { Chip } from '../../src/components/ui/Chip';
import { ChipGroup } from '../../src/components/ui/ChipGroup';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Column } from '../../src/components/ui/Flex';
import { QueryView } from '../../src/components/ui/QueryView';
import { Screen } from '../../src/components/ui/Screen';
import { Typography } from '../../src/components/ui/Typography';
import type { MeasureType } from '../../src/database/tables/measures';
import { MEASURE_ICONS } from '../../src/features/measures/components/measureIcons';
import { MeasurePlot } from '../../src/features/measures/components/MeasurePlot';
import {
    TrendColumnHeadings,
    TrendEntryRow,
} from '../../src/features/measures/components/TrendEntryRow';
import { TrendSummary } from '../../src/features/measures/components/TrendSummary';
import type { Measure } from '../../src/features/measures/measure';
import { buildMeasureHistory } from '../../src/features/measures/measureHistory';
import { useClientMeasures } from '../../src/features/measures/useClientMeasures';
import { useIsTablet } from '../../src/hooks/useIsTablet';
import { ClientRecordHeader } from '../clients/ClientRecordHeader';
import type { StackScreenProps } from '../navigation/routes';
import { useStackNavigation } from '../navigation/stack';

const PLOT_HEIGHT = 190;

function TrendList({ measures, type }: { measures: Measure[]; type: MeasureType }): ReactNode {
    const { t } = useTranslation('measures');
    const isTablet = useIsTablet();
    const navigation = useStackNavigation();
    const history = useMemo(() => buildMeasureHistory(measures, type), [measures, type]);
    const [selectedKey, setSelectedKey] = useState<string>();
    const trends = history ? [...history.currentTrends, ...history.earlierTrends] : [];
    const trend = trends.find(({ key }) => key === selectedKey) ?? trends[0];

    if (trend === undefined) {
        return (
            <EmptyState
                icon={MEASURE_ICONS[type]}
                title={t('emptyTitle')}
                message={t('emptyMessage')}
            />
        );
    }

    const listHeader = (
        <Column gap="sm">
            {trends.length > 1 && (
                <ChipGroup
                    role="tablist"
                    accessibilityLabel={t('trend.selector')}
                    isScrollable={!isTablet}
                >
                    {trends.map(({ key, title }) => (
                        <Chip
                            key={key}
                            role="tab"
                            label={title}
                            isSelected={key === trend.key}
                            onPress={() => setSelectedKey(key)}
                        />
                    ))}
                </ChipGroup>
            )}
            <Card gap="lg">
                <TrendSummary trend={trend} />
                <MeasurePlot trend={trend} height={PLOT_HEIGHT} />
                {trend.entries.length === 1 && (
                    <Typography variant="caption" color="textSecondary">
                        {t('trend.retestHint')}
                    </Typography>
                )}
            </Card>
            <TrendColumnHeadings />
        </Column>
    );

    return (
        <CardList
            data={trend.entries.toReversed()}
            keyExtractor={(entry) => entry.measure.id}
            ListHeaderComponent={listHeader}
            renderRow={(item) => (
                <TrendEntryRow
                    entry={item}
                    onPress={() => navigation.navigate('Measure', { measureId: item.measure.id })}
                />
            )}
        />
    );
}

export function MeasureTrendScreen({
    navigation,
    route,
}: StackScreenProps<'MeasureTrend'>): ReactNode {
    const { t } = useTranslation('measures');
    const { clientId, type } = route.params;
    const measuresQuery = useClientMeasures(clientId);
    const isEmpty = measuresQuery.data?.every((measure) => measure.type !== type) ?? false;
    return (
        <Screen
            isScrollable={false}
            width="form"
            header={
                <ClientRecordHeader title={t(`types.${type}.shortTitle`)} clientId={clientId} />
            }
            footer={
                <Button
                    icon={isEmpty ? 'add' : 'repeat'}
                    label={t(isEmpty ? 'create' : 'trend.retest')}
                    onPress={() => navigation.navigate('NewMeasure', { clientId, type })}
                />
            }
        >
            <QueryView query={measuresQuery}>
                {(measures) => <TrendList measures={measures} type={type} />}
            </QueryView>
        </Screen>
    );
}
