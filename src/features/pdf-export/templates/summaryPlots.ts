import { i18n } from '../../../i18n/i18n';
import { splitIntoBatches } from '../../../utils/arrays';
import type { CalendarDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import type { Measure } from '../../measures/measure';
import { formatMeasureValue } from '../../measures/measureFormatting';
import {
    buildMeasureTrends,
    buildTrendPlotData,
    describeReading,
    type MeasureTrend,
} from '../../measures/measureTrends';
import { hasPainScore, MAX_PAIN_SCORE } from '../../notes/note';
import type { PrintedVisit } from '../visitRepository';
import { renderTemplate } from './renderTemplate';
import { renderTrendPlot } from './trendPlot';

const PAIN_PLOT_SIZE = { width: 800, height: 140 };
const MEASURE_PLOT_SIZE = { width: 256, height: 130 };
const MEASURE_PLOTS_PER_ROW = 3;
/** More markers would overlap. The visit table lists every score. */
const MAX_PLOTTED_VISIT_COUNT = 50;

const PAIN_TEMPLATE = `
<section class="unbroken"><h2>{{heading}}</h2>{{{plotHtml}}}</section>`;

const MEASURE_ROW_TEMPLATE = `
<section class="unbroken">
    {{#isFirstRow}}<h2>{{labels.summary.measures}}</h2>{{/isFirstRow}}
    <div class="trends">
        {{#trends}}
        <figure>
            <h3>{{title}}</h3>
            <p class="caption">{{subtitle}}</p>
            <p class="caption"><strong>{{changes}}</strong></p>
            {{{plotHtml}}}
        </figure>
        {{/trends}}
    </div>
</section>`;

type FormatDate = (date: CalendarDate) => string;

export function renderPainPlot(visits: readonly PrintedVisit[], formatDate: FormatDate): string {
    const scoredVisits = visits.filter(hasPainScore);
    if (scoredVisits.length === 0) {
        return '';
    }
    const plottedVisits = scoredVisits.slice(-MAX_PLOTTED_VISIT_COUNT);
    const heading =
        plottedVisits.length < scoredVisits.length
            ? i18n.t('documents:summary.latestPainPlot', { visitCount: plottedVisits.length })
            : i18n.t('documents:summary.painPlot');
    const beforeScores = plottedVisits.map((visit) => visit.painBefore);
    const afterScores = plottedVisits.map((visit) => visit.painAfter);
    const plotHtml = renderTrendPlot(
        {
            xLabels: plottedVisits.map((visit) => formatDate(visit.visitDate)),
            series: [
                { label: i18n.t('documents:pain.before'), values: beforeScores },
                { label: i18n.t('documents:pain.after'), values: afterScores },
            ],
            yDomain: [0, MAX_PAIN_SCORE],
            yAxisLabel: i18n.t('documents:pain.title'),
            variant: 'paired',
        },
        PAIN_PLOT_SIZE,
    );
    return renderTemplate(PAIN_TEMPLATE, { heading, plotHtml });
}

/** "Left 45° to 68°" for each side of the latest entry. */
function describeChanges({ type, entries }: MeasureTrend): string[] {
    return (entries.at(-1)?.readings ?? []).map((reading) => {
        const { side, value: latestValue } = describeReading(type, reading);
        if (reading.firstValue === null) {
            return `${side} ${latestValue}`;
        }
        const firstValue = formatMeasureValue(type, reading.firstValue);
        return `${side} ${i18n.t('documents:summary.valueChange', { firstValue, latestValue })}`;
    });
}

/** Plots each quantity that was measured more than once. */
export function renderMeasurePlots(measures: readonly Measure[], formatDate: FormatDate): string {
    const figures = buildMeasureTrends(measures)
        .filter(({ entries }) => entries.filter((entry) => entry.readings.length > 0).length > 1)
        .map((trend) => ({
            title: trend.title,
            subtitle: joinDetails([
                i18n.t(`measures:types.${trend.type}.shortTitle`),
                trend.subtitle,
            ]),
            changes: joinDetails(describeChanges(trend)),
            plotHtml: renderTrendPlot(buildTrendPlotData(trend, formatDate), MEASURE_PLOT_SIZE),
        }));
    return splitIntoBatches(figures, MEASURE_PLOTS_PER_ROW)
        .map((trends, rowIndex) =>
            renderTemplate(MEASURE_ROW_TEMPLATE, { trends, isFirstRow: rowIndex === 0 }),
        )
        .join('');
}
