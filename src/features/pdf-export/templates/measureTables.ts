import { splitIntoBatches } from '../../../utils/arrays';
import type { Measure, MeasureSnapshot } from '../../measures/measure';
import { describeMeasure } from '../../measures/measureDescription';
import type { DocumentContext } from '../documentContext';
import { getHeadline, renderHeadline } from './headline';
import { renderCompactLetterhead } from './letterhead';
import { renderTemplate } from './renderTemplate';

const LEFS_COLUMN_COUNT = 3;
const MEASURES_PER_ROW = 2;

type PrintedMeasure = MeasureSnapshot & { dateText?: string };

const ROW_TEMPLATE = `
<div class="columns">
    {{#measures}}
    <section>
        <h2>{{title}}</h2>
        {{#dateText}}<p class="caption">{{.}}</p>{{/dateText}}
        <div class="columns">
            {{#columns}}
            <div><table class="compact">
                {{#rows}}
                <tr>
                    <td><bdi>{{label}}</bdi>&ensp;<span class="caption text">{{detail}}</span></td>
                    <td class="numeric"><strong>{{value}}</strong></td>
                </tr>
                {{/rows}}
            </table></div>
            {{/columns}}
        </div>
        {{#score}}
        <div class="score row">
            <p>
                <strong>{{labels.note.score}}</strong>&ensp;<span class="caption">{{detail}}</span>
            </p>
            <p class="numeric"><strong>{{value}}</strong> {{scale}}</p>
        </div>
        {{/score}}
    </section>
    {{/measures}}
</div>`;

function buildMeasureView(measure: PrintedMeasure): object {
    const { title, score, rows: allRows } = describeMeasure(measure);
    const columnCount = measure.type === 'LEFS' ? LEFS_COLUMN_COUNT : 1;
    const rowsPerColumn = Math.ceil(allRows.length / columnCount);
    const columns = splitIntoBatches(allRows, rowsPerColumn).map((rows) => ({ rows }));
    return { title, dateText: measure.dateText, score, columns };
}

/** Returns the HTML of each row of tables. A LEFS takes a whole row, after the other measures. */
export function renderMeasureRows(measures: readonly PrintedMeasure[]): string[] {
    const narrowMeasures = measures.filter((measure) => measure.type !== 'LEFS');
    const lefsRows = measures.filter(({ type }) => type === 'LEFS').map((measure) => [measure]);
    return [...splitIntoBatches(narrowMeasures, MEASURES_PER_ROW), ...lefsRows].map((row) =>
        renderTemplate(ROW_TEMPLATE, { measures: row.map(buildMeasureView) }),
    );
}

export function renderMeasuresPage(
    { formatter, letterhead }: DocumentContext,
    measures: readonly Measure[],
): string {
    const headerHtml =
        renderCompactLetterhead(letterhead) + renderHeadline(getHeadline('measures'));
    const rows = renderMeasureRows(
        measures.map((measure) => ({
            ...measure,
            dateText: formatter.formatDate(measure.takenDate),
        })),
    );
    return `<article>${headerHtml}${rows.join('')}</article>`;
}
