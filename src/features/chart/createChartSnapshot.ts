import type { DataContext } from '../../database/dataContext';
import { listChartImagesById } from './chartImageRepository';
import type { ChartMark } from './chartMark';
import { buildChartSnapshot, type ChartDefinitions, type ChartSnapshot } from './chartSnapshot';
import { listChartSymbols } from './chartSymbolRepository';

/** The current symbols, and the custom images that `marks` use. Two queries. */
export async function getChartDefinitions(
    context: DataContext,
    marks: readonly ChartMark[],
): Promise<ChartDefinitions> {
    const imageIds = new Set(marks.flatMap((mark) => mark.customImageId ?? []));
    return {
        symbols: await listChartSymbols(context),
        images: await listChartImagesById(context, [...imageIds]),
    };
}

export async function createChartSnapshot(
    context: DataContext,
    marks: readonly ChartMark[],
): Promise<ChartSnapshot> {
    return buildChartSnapshot(marks, await getChartDefinitions(context, marks));
}
