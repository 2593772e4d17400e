import { scaleLinear, scalePoint } from 'd3-scale';
import { line, symbol, symbolCircle, symbolSquare, symbolTriangle } from 'd3-shape';

import type { ColorName } from '../../../designs/theme';
import { clampValue, type Point, type Size } from '../../utils/geometry';

export const PLOT_FONT_SIZE = 12;

const MARGINS = { top: 10, right: 4, bottom: 28, left: 34 };
const Y_LABEL_GAP = 8;
/** An upper estimate of the mean glyph width at `PLOT_FONT_SIZE`. */
const CHARACTER_WIDTH = 6.6;
const MIN_X_LABEL_GAP = 8;
const MIN_Y_TICK_SPACING = 30;
/** In square points. */
const MARKER_AREA = 46;

export interface TrendSeries {
    /** An empty label is omitted from the legend. */
    label: string;
    /** One for each of `xLabels`. A line joins the values on either side of a null. */
    values: readonly (number | null)[];
}

export interface TrendPlotData {
    /** Evenly spaced, oldest first. */
    xLabels: readonly string[];
    /** At most three. */
    series: readonly TrendSeries[];
    /** The axis extends beyond it to fit the values. */
    yDomain: readonly [number, number];
    yAxisLabel: string;
    /** `paired` draws the second series as hollow dots, joined to the first series by stems. */
    variant?: 'lines' | 'paired';
}

export interface SeriesStyle {
    color: ColorName;
    /** SVG path data, centred on the origin. */
    markerPath: string;
    isMarkerFilled: boolean;
    hasLine: boolean;
    dashArray?: string;
}

export interface TrendPlotLayout {
    /** `linePath` is empty for a series without a line. */
    series: (SeriesStyle & { label: string; linePath: string; points: Point[] })[];
    /** SVG path data for all horizontal grid lines. */
    gridPath: string;
    /** SVG path data for all stems. Empty unless the variant is `paired`. */
    stemPath: string;
    /** The tick labels of both axes. `y` is the text baseline. */
    tickLabels: (Point & { text: string; anchor: 'middle' | 'end' })[];
}

function buildMarkerPath(shape: typeof symbolCircle): string {
    return symbol(shape, MARKER_AREA)() ?? '';
}

const PRIMARY_STYLE: SeriesStyle = {
    color: 'accent',
    markerPath: buildMarkerPath(symbolCircle),
    isMarkerFilled: true,
    hasLine: true,
};

const SERIES_STYLES: Record<'lines' | 'paired', SeriesStyle[]> = {
    lines: [
        PRIMARY_STYLE,
        {
            color: 'secondarySeries',
            markerPath: buildMarkerPath(symbolSquare),
            isMarkerFilled: false,
            hasLine: true,
            dashArray: '5 5',
        },
        {
            color: 'text',
            markerPath: buildMarkerPath(symbolTriangle),
            isMarkerFilled: true,
            hasLine: true,
            dashArray: '1 4',
        },
    ],
    paired: [
        PRIMARY_STYLE,
        { ...PRIMARY_STYLE, color: 'text', isMarkerFilled: false, hasLine: false },
    ],
};

const generateLine = line<Point>()
    .x((point) => point.x)
    .y((point) => point.y);

export function getSeriesStyle({ variant = 'lines' }: TrendPlotData, index: number): SeriesStyle {
    return SERIES_STYLES[variant][index] ?? PRIMARY_STYLE;
}

/** Keeps as many labels as fit without overlapping, always including the last. */
function layoutXLabels(
    xLabels: readonly string[],
    xPositions: readonly number[],
    { width, height }: Size,
): TrendPlotLayout['tickLabels'] {
    const labelWidth = Math.max(0, ...xLabels.map((text) => text.length)) * CHARACTER_WIDTH;
    const tickLabels: TrendPlotLayout['tickLabels'] = [];
    for (const [index, text] of [...xLabels.entries()].reverse()) {
        const x = clampValue(xPositions[index] ?? 0, labelWidth / 2, width - labelWidth / 2);
        if ((tickLabels[0]?.x ?? Infinity) - x >= labelWidth + MIN_X_LABEL_GAP) {
            tickLabels.unshift({ x, y: height - PLOT_FONT_SIZE / 2, text, anchor: 'middle' });
        }
    }
    return tickLabels;
}

/** Computes the geometry of a plot, for the TrendPlot component and for PDFs. */
export function layoutTrendPlot(data: TrendPlotData, size: Size): TrendPlotLayout {
    const right = size.width - MARGINS.right;
    const bottom = size.height - MARGINS.bottom;
    const indexes = data.xLabels.map((_, index) => index);
    const scaleX = scalePoint(indexes, [MARGINS.left, right]).padding(0.4);
    const xPositions = indexes.map((index) => scaleX(index) ?? 0);

    const values = data.series.flatMap((series) => series.values).filter((value) => value !== null);
    const minValue = Math.min(data.yDomain[0], ...values);
    const maxValue = Math.max(data.yDomain[1], ...values);
    const maxTickCount = Math.max(2, Math.floor((bottom - MARGINS.top) / MIN_Y_TICK_SPACING));
    // At most one tick for each unit, so that no tick is fractional.
    const tickCount = Math.min(maxTickCount, maxValue - minValue);
    const scaleY = scaleLinear([minValue, maxValue], [bottom, MARGINS.top]).nice(tickCount);
    const yTicks = scaleY.ticks(tickCount);

    const series = data.series.map(({ label, values: seriesValues }, seriesIndex) => {
        const style = getSeriesStyle(data, seriesIndex);
        const points = xPositions.flatMap((x, index) => {
            const value = seriesValues[index] ?? null;
            return value === null ? [] : [{ x, y: scaleY(value) }];
        });
        const linePath = style.hasLine ? (generateLine(points) ?? '') : '';
        return { ...style, label, points, linePath };
    });

    const points = series.flatMap((seriesLayout) => seriesLayout.points);
    const stems = xPositions
        .map((x) => points.filter((point) => point.x === x))
        .filter((stem) => data.variant === 'paired' && stem.length > 1);
    const yLabels = yTicks.map((tick) => ({
        x: MARGINS.left - Y_LABEL_GAP,
        y: scaleY(tick) + PLOT_FONT_SIZE / 3,
        text: String(tick).replace('-', '−'),
        anchor: 'end' as const,
    }));

    return {
        series,
        gridPath: yTicks.map((tick) => `M${MARGINS.left},${scaleY(tick)}H${right}`).join(''),
        stemPath: stems.map((stem) => generateLine(stem)).join(''),
        tickLabels: [...yLabels, ...layoutXLabels(data.xLabels, xPositions, size)],
    };
}
