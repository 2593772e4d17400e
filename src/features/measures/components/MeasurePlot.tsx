import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { TrendPlot } from '../../../components/ui/TrendPlot';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { formatMeasureValue } from '../measureFormatting';
import { buildTrendPlotData, type MeasureTrend } from '../measureTrends';

/** Renders nothing until the trend has two values. */
export function MeasurePlot({
    trend,
    height,
}: {
    trend: MeasureTrend;
    height?: number;
}): ReactNode {
    const formatter = useDateFormatter();
    const today = useToday();
    const data = buildTrendPlotData(trend, (date) =>
        dayjs(today).diff(date, 'year') > 0
            ? formatter.formatDate(date)
            : formatter.formatDayAndMonth(date),
    );
    return (
        data.xLabels.length > 1 && (
            <TrendPlot
                data={data}
                height={height}
                formatValue={(value) => formatMeasureValue(trend.type, value)}
            />
        )
    );
}
