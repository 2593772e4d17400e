import { layoutTrendPlot, type TrendPlotData, type TrendPlotLayout } from '../trendPlotLayout';

const SIZE = { width: 320, height: 110 };

function layoutPlot(seriesValues: (number | null)[][], overrides: Partial<TrendPlotData> = {}) {
    const data: TrendPlotData = {
        xLabels: seriesValues[0]!.map((_, index) => `${index + 1} Jan`),
        series: seriesValues.map((values) => ({ label: '', values })),
        yDomain: [0, 10],
        yAxisLabel: 'Pain',
        ...overrides,
    };
    return layoutTrendPlot(data, SIZE);
}

function listTickTexts({ tickLabels }: TrendPlotLayout, axis: 'x' | 'y') {
    const anchor = axis === 'x' ? 'middle' : 'end';
    return tickLabels.filter((label) => label.anchor === anchor).map((label) => label.text);
}

describe('layoutTrendPlot', () => {
    it.each([
        { values: [3, 7], expected: ['0', '5', '10'] },
        { values: [-8, 2], expected: ['−10', '0', '10'] },
        { values: [125, 172], expected: ['0', '100', '200'] },
    ])('fits the y axis to $values', ({ values, expected }) => {
        expect(listTickTexts(layoutPlot([values]), 'y')).toEqual(expected);
    });

    it('plots a zero and skips a null', () => {
        const { series } = layoutPlot([[10, null, 0]]);

        expect(series[0]!.points.map((point) => point.y)).toEqual([10, 82]);
    });

    it('omits x labels that would overlap and keeps the last', () => {
        const layout = layoutPlot([Array(20).fill(5)]);

        expect(listTickTexts(layout, 'x')).toEqual([
            '3 Jan',
            '7 Jan',
            '11 Jan',
            '15 Jan',
            '20 Jan',
        ]);
    });

    it('gives each series its own marker and dash pattern', () => {
        const { series } = layoutPlot([[1], [2], [3]]);

        expect(new Set(series.map((item) => item.markerPath)).size).toBe(3);
        expect(new Set(series.map((item) => item.dashArray)).size).toBe(3);
    });

    it('draws a stem only where a paired plot has both values', () => {
        const layout = layoutPlot(
            [
                [8, 7, null],
                [5, null, 2],
            ],
            { variant: 'paired' },
        );

        expect(layout.stemPath.match(/M/g)).toHaveLength(1);
    });
});
