import { i18n } from '../../../i18n/i18n';
import type { NoteRecord } from '../../notes/note';
import { getFormatLabel, listFilledSections } from '../../notes/noteFormats';
import { formatSignerName } from '../../practice/practice';
import type { DocumentContext } from '../documentContext';
import { formatMinutes, listIdentityFacts, renderFactList } from './factList';
import { getHeadline, renderHeadline } from './headline';
import { renderMeasureTable } from './measureTables';
import { renderNoteBody, type NoteAssets } from './noteBody';
import { renderListSection, renderTextSection } from './noteSections';
import { renderNoteNotices } from './notice';
import { renderPainMeter } from './painMeter';
import { renderTemplate } from './renderTemplate';

const CHIP_FIELDS = ['areas', 'techniques', 'homeCare'] as const;

const TEMPLATE = `
<article>
    {{{letterheadHtml}}}{{{headlineHtml}}}{{{noticesHtml}}}{{{factsHtml}}}
    {{{bodyHtml}}}{{{measuresHtml}}}
    {{#signature}}
    <div class="signature unbroken">
        <div class="row">
            <p>{{labels.signature.signedBy}} <strong>{{signerName}}</strong></p>
            <p class="nowrap">{{time}}</p>
        </div>
        <div class="row hash secondary">
            <p>{{labels.note.hash}} {{contentHash}}</p>
            <p>{{labels.note.serviceDate}} {{serviceDate}}</p>
        </div>
    </div>
    {{/signature}}
    {{#addenda}}
    <section class="addendum unbroken">
        <h2>{{heading}}</h2>
        <p class="text">{{text}}</p>
        <p class="caption">{{labels.signature.signedBy}} <bdi>{{authorName}}</bdi> · {{time}}</p>
    </section>
    {{/addenda}}
</article>`;

export function renderClinicalNote(
    { client, formatter }: DocumentContext,
    note: NoteRecord,
    { letterheadHtml, imageUris }: NoteAssets,
): string {
    const { content, signature, addenda } = note;
    const serviceDate = formatter.formatDate(content.visitDate);
    const treatmentTime = formatMinutes(content.treatmentMinutes);
    const sectionsHtml = [
        ...listFilledSections(content).map(({ label, text }) => renderTextSection(label, text)),
        ...CHIP_FIELDS.map((field) =>
            renderListSection(i18n.t(`documents:note.${field}`), content[field]),
        ),
    ].join('');
    const painHtml = renderPainMeter(content, i18n.t('documents:pain.title'));

    return renderTemplate(TEMPLATE, {
        letterheadHtml,
        serviceDate,
        headlineHtml: renderHeadline(getHeadline('clinicalNote'), getFormatLabel(content.format)),
        noticesHtml: renderNoteNotices(note),
        factsHtml: renderFactList([
            ...listIdentityFacts(content.client, formatter),
            { label: i18n.t('documents:identity.memberId'), value: client.insuranceMemberId },
            { label: i18n.t('documents:note.serviceDate'), value: serviceDate },
            { label: i18n.t('documents:note.treatmentTime'), value: treatmentTime },
        ]),
        bodyHtml: renderNoteBody({ sectionsHtml, painHtml, chart: content.chart, imageUris }),
        measuresHtml: content.measures.map((measure) => renderMeasureTable(measure)).join(''),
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
            heading: i18n.t(`documents:note.${addendum.kind}`),
            time: formatter.formatDateTimeWithOffset(addendum.createdAt, addendum.utcOffsetMinutes),
        })),
    });
}
