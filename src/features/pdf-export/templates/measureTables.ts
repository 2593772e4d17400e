import type { Measure, MeasureSnapshot } from '../../measures/measure';
import { describeMeasure } from '../../measures/measureDescription';
import { splitIntoBatches } from '../batches';
import type { DocumentContext } from '../documentContext';
import { getHeadline, renderHeadline } from './headline';
import { renderCompactLetterhead } from './letterhead';
import { renderTemplate } from './renderTemplate';

const LEFS_COLUMN_COUNT = 3;

const TEMPLATE = `
<section class="measure unbroken">
    <h2>{{title}}{{#dateText}} · {{.}}{{/dateText}}</h2>
    {{#score}}
    <p><strong class="score">{{value}}</strong> {{scale}} <span class="caption">{{detail}}</span></p>
    {{/score}}
    <div class="columns">
        {{#columns}}
        <div><table>
            {{#rows}}
            <tr>
                <td><bdi>{{label}}</bdi>&ensp;<span class="caption text">{{detail}}</span></td>
                <td class="numeric"><strong>{{value}}</strong></td>
            </tr>
            {{/rows}}
        </table></div>
        {{/columns}}
    </div>
</section>`;

export function renderMeasureTable(measure: MeasureSnapshot, dateText = ''): string {
    const { title, score, rows: allRows } = describeMeasure(measure);
    const columnCount = measure.type === 'LEFS' ? LEFS_COLUMN_COUNT : 1;
    const rowsPerColumn = Math.ceil(allRows.length / columnCount);
    const columns = splitIntoBatches(allRows, rowsPerColumn).map((rows) => ({ rows }));
    return renderTemplate(TEMPLATE, { title, dateText, score, columns });
}

export function renderMeasuresPage(
    { formatter, letterhead }: DocumentContext,
    measures: readonly Measure[],
): string {
    const headerHtml =
        renderCompactLetterhead(letterhead) + renderHeadline(getHeadline('measures'));
    const tables = measures.map((measure) =>
        renderMeasureTable(measure, formatter.formatDate(measure.takenDate)),
    );
    return `<article>${headerHtml}${tables.join('')}</article>`;
}
