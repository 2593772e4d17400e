import { i18n } from '../../../i18n/i18n';
import { CHIP_FIELD_NAMES, type NoteContent, type NoteRecord } from '../../notes/note';
import { getFormatLabel, listFilledSections } from '../../notes/noteFormats';
import { formatSignerName } from '../../practice/practice';
import type { DocumentContext } from '../documentContext';
import { formatMinutes, listIdentityFacts, renderFactList } from './factList';
import { getHeadline, renderHeadline } from './headline';
import { renderMeasureRows } from './measureTables';
import { renderNoteBody, type NoteAssets } from './noteBody';
import { renderTextSection } from './noteSections';
import { renderNoteNotices } from './notice';
import { renderPainMeter } from './painMeter';
import { getLabels, renderTemplate } from './renderTemplate';

const TREATMENT_TEMPLATE = `
<section>
    <h2>{{labels.note.treatment}}</h2>
    {{#groups}}
    <div class="chip-group unbroken">
        <span class="secondary">{{label}}</span>
        <ul class="chips">{{#chips}}<li><bdi>{{.}}</bdi></li>{{/chips}}</ul>
    </div>
    {{/groups}}
</section>`;

// The signature stays with the last row of measures, so that it is not alone on a page.
const NOTE_TEMPLATE = `
<article>
    {{{letterheadHtml}}}{{{headlineHtml}}}{{{noticesHtml}}}{{{factsHtml}}}
    {{{bodyHtml}}}{{{measuresHtml}}}
    <div class="unbroken">
        {{{lastMeasuresHtml}}}
        {{#signature}}
        <div class="signature row">
            <p>{{labels.signature.signedBy}} <strong>{{signerName}}</strong></p>
            <p class="nowrap">{{time}}</p>
        </div>
        <div class="row hash secondary">
            <p>{{labels.note.hash}} {{contentHash}}</p>
            <p>{{labels.note.serviceDate}} {{serviceDate}}</p>
        </div>
        {{/signature}}
    </div>
    {{#addenda}}
    <section class="addendum unbroken">
        <h2>{{heading}}</h2>
        <p class="text">{{text}}</p>
        <p class="caption">{{labels.signature.signedBy}} <bdi>{{authorName}}</bdi> · {{time}}</p>
    </section>
    {{/addenda}}
</article>`;

function renderTreatment(content: NoteContent): string {
    const groups = Object.values(CHIP_FIELD_NAMES)
        .filter((field) => content[field].length > 0)
        .map((field) => ({
            label: getLabels().note[field],
            chips: content[field],
        }));
    return groups.length > 0 ? renderTemplate(TREATMENT_TEMPLATE, { groups }) : '';
}

export function renderClinicalNote(
    { client, formatter }: DocumentContext,
    note: NoteRecord,
    { letterheadHtml, imageUris }: NoteAssets,
): string {
    const labels = getLabels();
    const { content, signature, addenda } = note;
    const serviceDate = formatter.formatDate(content.visitDate);
    const treatmentTime = formatMinutes(content.treatmentMinutes);
    const sectionsHtml = [
        ...listFilledSections(content).map(({ label, text }) => renderTextSection(label, text)),
        renderTreatment(content),
    ].join('');
    const measureRows = renderMeasureRows(content.measures);
    const painHtml = renderPainMeter(content, labels.pain.title);

    return renderTemplate(NOTE_TEMPLATE, {
        letterheadHtml,
        serviceDate,
        headlineHtml: renderHeadline(getHeadline('clinicalNote'), getFormatLabel(content.format)),
        noticesHtml: renderNoteNotices(note),
        factsHtml: renderFactList([
            ...listIdentityFacts(content.client, formatter),
            { label: labels.identity.memberId, value: client.insuranceMemberId },
            { label: labels.note.serviceDate, value: serviceDate },
            { label: labels.note.treatmentTime, value: treatmentTime },
        ]),
        bodyHtml: renderNoteBody({ sectionsHtml, painHtml, chart: content.chart, imageUris }),
        measuresHtml: measureRows.slice(0, -1).join(''),
        lastMeasuresHtml: measureRows.at(-1),
        signature: signature && {
            signerName: formatSignerName(signature),
            contentHash: signature.contentHash,
            time: formatter.formatDateTimeWithOffset(
                signature.signedAt,
                signature.utcOffsetMinutes,
            ),
        },
        addenda: addenda.map((addendum) => ({
            ...addendum,
            heading: i18n.t(`documents:note.${addendum.kind}`, { serviceDate }),
            time: formatter.formatDateTimeWithOffset(addendum.createdAt, addendum.utcOffsetMinutes),
        })),
    });
}
