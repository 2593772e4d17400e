import { useMemo } from 'react';

import type { ChartMark } from './chartMark';
import { buildChartSnapshot, type ChartSnapshot } from './chartSnapshot';
import { useChartResources } from './useChartResources';

/** The chart of a draft, with the current symbol names and colours. Undefined while loading. */
export function useChartSnapshot(
    clientId: string,
    marks: readonly ChartMark[],
): ChartSnapshot | undefined {
    const resources = useChartResources(clientId).data;
    return useMemo(() => resources && buildChartSnapshot(marks, resources), [marks, resources]);
}
