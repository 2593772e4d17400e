import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { MeasureHistoryCard } from '../../src/features/measures/components/MeasureHistoryCard';
import { MeasureTypeSheet } from '../../src/features/measures/components/MeasureTypeSheet';
import { MEASURE_TYPES_BY_PROFESSION } from '../../src/features/measures/measureCatalogue';
import { buildMeasureHistory } from '../../src/features/measures/measureHistory';
import { useClientMeasures } from '../../src/features/measures/useClientMeasures';
import { usePractice } from '../../src/features/practice/usePractice';
import { ClientTabLayout } from '../clients/ClientTabLayout';
import type { ClientProps } from '../navigation/appArea';
import { useStackNavigation } from '../navigation/stack';

export function MeasuresTab({ client: { id: clientId } }: ClientProps): ReactNode {
    const { t } = useTranslation('measures');
    const navigation = useStackNavigation();
    const types = MEASURE_TYPES_BY_PROFESSION[usePractice().profession];
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { data: measures, error, refetch } = useClientMeasures(clientId);
    const histories = useMemo(
        () => measures && types.flatMap((type) => buildMeasureHistory(measures, type) ?? []),
        [measures, types],
    );

    return (
        <>
            <ClientTabLayout
                query={{ data: histories, error, refetch }}
                keyExtractor={(history) => history.type}
                renderItem={({ item }) => (
                    <MeasureHistoryCard
                        history={item}
                        onPress={() =>
                            navigation.navigate('MeasureTrend', { clientId, type: item.type })
                        }
                    />
                )}
                emptyState={
                    <EmptyState
                        icon="analytics-outline"
                        title={t('emptyTitle')}
                        message={t('emptyMessage')}
                    />
                }
                footer={
                    <Button icon="add" label={t('create')} onPress={() => setIsSheetOpen(true)} />
                }
            />
            {isSheetOpen && (
                <MeasureTypeSheet
                    clientId={clientId}
                    onSelect={(type) => navigation.navigate('NewMeasure', { clientId, type })}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
