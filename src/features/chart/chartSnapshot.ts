import type { ChartImageTable } from '../../database/tables/chart';
import { ARTWORK_VERSION } from './artwork';
import type { ChartMark } from './chartMark';
import type { ChartSymbol } from './chartSymbol';

export type SnapshotImage = Omit<ChartImageTable, 'clientId'>;

/** A self-contained, JSON-serialisable chart. Later changes to settings do not affect it. */
export interface ChartSnapshot {
    artworkVersion: number;
    marks: ChartMark[];
    /** The symbols that `marks` use, in palette order. */
    legend: ChartSymbol[];
    /** The custom images that `marks` use. */
    images: SnapshotImage[];
}

export interface ChartDefinitions {
    symbols: readonly ChartSymbol[];
    images: readonly SnapshotImage[];
}

/** Gives each symbol mark its symbol's current colour. Unchanged marks keep their identity. */
export function applySymbolColors(
    marks: readonly ChartMark[],
    symbols: readonly ChartSymbol[],
): ChartMark[] {
    const colors = new Map(symbols.map((symbol) => [symbol.symbolIndex, symbol.color]));
    return marks.map((mark) => {
        const color = mark.kind === 'symbol' ? colors.get(mark.symbolIndex) : undefined;
        return color === undefined || color === mark.color ? mark : { ...mark, color };
    });
}

export function buildChartSnapshot(
    marks: readonly ChartMark[],
    { symbols, images }: ChartDefinitions,
): ChartSnapshot {
    return {
        artworkVersion: ARTWORK_VERSION,
        marks: applySymbolColors(marks, symbols),
        legend: symbols.filter(({ symbolIndex }) =>
            marks.some((mark) => mark.kind === 'symbol' && mark.symbolIndex === symbolIndex),
        ),
        images: images
            .filter((image) => marks.some((mark) => mark.customImageId === image.id))
            .map(({ id, fileId, name, width, height }) => ({ id, fileId, name, width, height })),
    };
}
