import type { DateFormatter } from '../../../utils/dateFormatter';
import { BLANK_VALUE } from '../../../utils/text';
import type { PrintedVisit } from '../visitRepository';
import { formatMinutes } from './factList';
import { getLabels, renderTemplate } from './renderTemplate';

const STATISTICS_TEMPLATE = `
<dl class="statistics columns">
    <div><dt>{{labels.summary.visits}}</dt><dd>{{visitCount}}</dd></div>
    {{#firstDate}}<div><dt>{{labels.summary.firstVisit}}</dt><dd>{{.}}</dd></div>{{/firstDate}}
    {{#latestDate}}<div><dt>{{labels.summary.latestVisit}}</dt><dd>{{.}}</dd></div>{{/latestDate}}
</dl>`;

const TABLE_TEMPLATE = `
<section>
    <h2>{{labels.summary.visits}}</h2>
    <table class="compact">
        <thead><tr>
            <th>{{labels.summary.date}}</th>
            <th>{{labels.note.areas}}</th>
            <th class="numeric">{{labels.summary.time}}</th>
            <th class="numeric">{{labels.summary.painBefore}}</th>
            <th class="numeric">{{labels.summary.painAfter}}</th>
            <th class="numeric">{{labels.summary.status}}</th>
        </tr></thead>
        {{#rows}}
        <tr>
            <td class="nowrap"><strong>{{date}}</strong></td>
            <td>{{areas}}</td>
            <td class="numeric">{{time}}</td>
            <td class="numeric">{{painBefore}}</td>
            <td class="numeric">{{painAfter}}</td>
            <td class="numeric">{{status}}</td>
        </tr>
        {{/rows}}
    </table>
</section>`;

export function renderVisitStatistics(
    visits: readonly PrintedVisit[],
    formatter: DateFormatter,
): string {
    const [firstDate, latestDate] = [visits.at(0), visits.at(-1)].map(
        (visit) => visit && formatter.formatDate(visit.visitDate),
    );
    const visitCount = visits.length;
    return renderTemplate(STATISTICS_TEMPLATE, { visitCount, firstDate, latestDate });
}

export function renderVisitTable(
    visits: readonly PrintedVisit[],
    formatter: DateFormatter,
): string {
    const rows = visits.map((visit) => ({
        date: formatter.formatDate(visit.visitDate),
        areas: visit.areas.join(', ') || BLANK_VALUE,
        time: formatMinutes(visit.treatmentMinutes) ?? BLANK_VALUE,
        painBefore: visit.painBefore ?? BLANK_VALUE,
        painAfter: visit.painAfter ?? BLANK_VALUE,
        status: getLabels().summary.statuses[visit.status],
    }));
    return rows.length > 0 ? renderTemplate(TABLE_TEMPLATE, { rows }) : '';
}
