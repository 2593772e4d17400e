import type { UseQueryResult } from '@tanstack/react-query';

import { useDataQuery } from '../../hooks/useDataQuery';
import { listChartImages, type ChartImage } from './chartImageRepository';
import { listChartLabels, type ChartLabel } from './chartLabelRepository';
import type { ChartSymbol } from './chartSymbol';
import { listChartSymbols } from './chartSymbolRepository';

export interface ChartResources {
    /** Indexed by `symbolIndex`. */
    symbols: ChartSymbol[];
    labels: ChartLabel[];
    images: ChartImage[];
}

export function useChartResources(clientId: string): UseQueryResult<ChartResources> {
    return useDataQuery(['chartResources', clientId], async (context) => ({
        symbols: await listChartSymbols(context),
        labels: await listChartLabels(context),
        images: await listChartImages(context, clientId),
    }));
}
