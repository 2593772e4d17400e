import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../src/components/ui/QueryView';
import { Screen } from '../../src/components/ui/Screen';
import { listChartLabels } from '../../src/features/chart/chartLabelRepository';
import { listChartSymbols } from '../../src/features/chart/chartSymbolRepository';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { StackHeader } from '../navigation/StackHeader';
import { LabelSection } from './LabelSection';
import { SymbolSection } from './SymbolSection';

export function SymbolsPage(): ReactNode {
    const { t } = useTranslation('chart');
    const query = useDataQuery(['chartSettings'], async (context) => ({
        symbols: await listChartSymbols(context),
        labels: await listChartLabels(context),
    }));
    return (
        <Screen width="form" header={<StackHeader title={t('symbols.title')} />}>
            <QueryView query={query}>
                {({ symbols, labels }) => (
                    <>
                        <SymbolSection symbols={symbols} />
                        <LabelSection labels={labels} />
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
