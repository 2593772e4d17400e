import { i18n } from '../../../i18n/i18n';
import { formatClientName } from '../../clients/client';
import type { DocumentContext } from '../documentContext';
import type { RecordRequest } from '../documentRequest';
import type { RecordContents } from '../recordContents';
import { listIdentityFacts, renderFactList, type Fact } from './factList';
import { getHeadline, getRecordHeadlineKey, renderHeadline } from './headline';
import { renderLetterhead } from './letterhead';
import { renderTemplate } from './renderTemplate';
import { renderMeasurePlots, renderPainPlot } from './summaryPlots';
import { renderVisitStatistics, renderVisitTable } from './visitOverview';

export interface SectionStart {
    title: string;
    /** Counted from the first page after the summary. */
    pageIndex: number;
}

export interface RecordSummary {
    request: RecordRequest;
    contents: RecordContents;
    sectionStarts: readonly SectionStart[];
    omissions: readonly string[];
}

const FULL_RECORD_FIELDS = ['phone', 'email', 'address', 'emergencyContact', 'alert'] as const;

const TEMPLATE = `
<article>
    {{{letterheadHtml}}}{{{headlineHtml}}}{{{factsHtml}}}
    {{#omissions.length}}
    <div class="notice">
        <p class="label">{{labels.summary.omissions}}</p>
        <ul>{{#omissions}}<li>{{.}}</li>{{/omissions}}</ul>
    </div>
    {{/omissions.length}}
    {{{statisticsHtml}}}
    {{#sections.length}}
    <section>
        <h2>{{labels.summary.contents}}</h2>
        <table class="compact">
            {{#sections}}
            <tr><td>{{title}}</td><td class="numeric"><strong>{{pageNumber}}</strong></td></tr>
            {{/sections}}
        </table>
    </section>
    {{/sections.length}}
    {{{painPlotHtml}}}{{{measurePlotsHtml}}}{{{visitTableHtml}}}
</article>`;

function listClientFacts({ client, formatter }: DocumentContext, request: RecordRequest): Fact[] {
    if (request.layout === 'clean') {
        const label = i18n.t('documents:cleanNote.preparedFor');
        return [{ label, value: formatClientName(client) }];
    }
    const detailFields = request.range === undefined ? FULL_RECORD_FIELDS : [];
    return [
        ...listIdentityFacts(client, formatter),
        { label: i18n.t('documents:identity.memberId'), value: client.insuranceMemberId },
        ...detailFields.map((field) => ({
            label: i18n.t(`documents:identity.${field}`),
            value: client[field],
        })),
    ];
}

export function renderRecordSummary(
    context: DocumentContext,
    { request, contents, sectionStarts, omissions }: RecordSummary,
    summaryPageCount: number,
): string {
    const { formatDate } = context.formatter;
    const { layout, range } = request;
    const validVisits = contents.visits.filter((visit) => visit.status !== 'enteredInError');
    const period =
        range &&
        i18n.t('documents:dateRange', {
            startDate: formatDate(range.startDate),
            endDate: formatDate(range.endDate),
        });

    return renderTemplate(TEMPLATE, {
        letterheadHtml: renderLetterhead(context.letterhead, {
            showsProviderNumbers: layout === 'clinical',
        }),
        headlineHtml: renderHeadline(
            getHeadline(getRecordHeadlineKey(request)),
            i18n.t('documents:summary.prepared', { date: formatDate(context.today) }),
        ),
        factsHtml: renderFactList([
            ...listClientFacts(context, request),
            { label: i18n.t('documents:summary.period'), value: period ?? null },
        ]),
        omissions,
        statisticsHtml: renderVisitStatistics(validVisits, context.formatter),
        sections: sectionStarts.map(({ title, pageIndex }) => ({
            title,
            pageNumber: summaryPageCount + pageIndex + 1,
        })),
        painPlotHtml: renderPainPlot(validVisits, formatDate),
        measurePlotsHtml: renderMeasurePlots(contents.measures, formatDate),
        visitTableHtml: renderVisitTable(contents.visits, context.formatter),
    });
}
