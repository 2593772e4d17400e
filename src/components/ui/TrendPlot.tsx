import type { ReactNode } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { fontFamilies, maxFontScales } from '../../../designs/typography';
import type { Point, Size } from '../../utils/geometry';
import { Column, Row } from './Flex';
import { useFontScale } from './fontScale';
import { MeasuredView } from './MeasuredView';
import {
    getSeriesStyle,
    layoutTrendPlot,
    PLOT_FONT_SIZE,
    type SeriesStyle,
    type TrendPlotData,
} from './trendPlotLayout';
import { Typography } from './Typography';
import { useTheme } from './useTheme';

const LEGEND_MARKER_SIZE = 14;

interface TrendPlotProps {
    data: TrendPlotData;
    /** Of the plot area and its tick labels. */
    height?: number;
    /** For the description that a screen reader speaks. */
    formatValue?: (value: number) => string;
}

function describePlot(
    { yAxisLabel, xLabels, series }: TrendPlotData,
    formatValue: (value: number) => string,
): string {
    const pointDescriptions = xLabels.map((xLabel, index) => {
        const values = series.flatMap((item) => {
            const value = item.values[index] ?? null;
            return value === null ? [] : `${item.label} ${formatValue(value)}`.trim();
        });
        return `${xLabel}: ${values.join(', ')}`;
    });
    return [yAxisLabel, ...pointDescriptions].join('. ');
}

function Marker({ seriesStyle, x, y }: Point & { seriesStyle: SeriesStyle }): ReactNode {
    const { colors } = useTheme();
    const color = colors[seriesStyle.color];
    return (
        <Path
            d={seriesStyle.markerPath}
            transform={`translate(${x} ${y})`}
            fill={seriesStyle.isMarkerFilled ? color : colors.card}
            stroke={color}
            strokeWidth={1.75}
        />
    );
}

function LegendItem({
    label,
    seriesStyle,
}: {
    label: string;
    seriesStyle: SeriesStyle;
}): ReactNode {
    const center = LEGEND_MARKER_SIZE / 2;
    return (
        <Row gap="xs">
            <Svg width={LEGEND_MARKER_SIZE} height={LEGEND_MARKER_SIZE}>
                <Marker seriesStyle={seriesStyle} x={center} y={center} />
            </Svg>
            <Typography variant="caption" color="textSecondary">
                {label}
            </Typography>
        </Row>
    );
}

interface PlotAreaProps {
    data: TrendPlotData;
    size: Size;
    /** Magnifies the labels, lines and markers. */
    scale: number;
}

function PlotArea({ data, size, scale }: PlotAreaProps): ReactNode {
    const { colors } = useTheme();
    const width = size.width / scale;
    const height = size.height / scale;
    const { series, gridPath, stemPath, tickLabels } = layoutTrendPlot(data, { width, height });
    return (
        <Svg
            {...size}
            viewBox={`0 0 ${width} ${height}`}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
        >
            <Path d={gridPath} stroke={colors.track} strokeWidth={1.5} strokeDasharray="0.1 5" />
            <Path d={stemPath} stroke={colors.fieldBorder} strokeWidth={1.25} />
            {tickLabels.map(({ x, y, text, anchor }, index) => (
                <SvgText
                    key={index}
                    x={x}
                    y={y}
                    textAnchor={anchor}
                    fill={colors.textSecondary}
                    fontFamily={fontFamilies.regular}
                    fontSize={PLOT_FONT_SIZE}
                >
                    {text}
                </SvgText>
            ))}
            {series.map((item, seriesIndex) => (
                <G key={seriesIndex}>
                    <Path
                        d={item.linePath}
                        stroke={colors[item.color]}
                        strokeWidth={2}
                        strokeDasharray={item.dashArray}
                    />
                    {item.points.map((point, index) => (
                        <Marker key={index} seriesStyle={item} {...point} />
                    ))}
                </G>
            ))}
        </Svg>
    );
}

/** A plot under a row with `yAxisLabel` and the legend. It fills the width of a Card. */
export function TrendPlot({ data, height = 110, formatValue = String }: TrendPlotProps): ReactNode {
    // SVG text ignores the system's text size.
    const scale = Math.min(useFontScale(), maxFontScales.plot);
    return (
        <Column accessible role="img" aria-label={describePlot(data, formatValue)} gap="xs">
            <Row justify="space-between" gap="sm" wraps>
                <Typography variant="label" color="textSecondary">
                    {data.yAxisLabel}
                </Typography>
                <Row gap="md">
                    {data.series.map(
                        ({ label }, index) =>
                            label !== '' && (
                                <LegendItem
                                    key={label}
                                    label={label}
                                    seriesStyle={getSeriesStyle(data, index)}
                                />
                            ),
                    )}
                </Row>
            </Row>
            <MeasuredView style={{ height: height * scale }}>
                {(size) => <PlotArea data={data} size={size} scale={scale} />}
            </MeasuredView>
        </Column>
    );
}
