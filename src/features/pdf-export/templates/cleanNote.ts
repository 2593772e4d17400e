import { i18n } from '../../../i18n/i18n';
import { formatClientName } from '../../clients/client';
import type { NoteRecord, PainScores } from '../../notes/note';
import { getPlanText } from '../../notes/noteFormats';
import { formatSignerName } from '../../practice/practice';
import type { DocumentContext } from '../documentContext';
import { formatMinutes, renderFactList } from './factList';
import { getHeadline, renderHeadline } from './headline';
import { renderNoteBody, type NoteAssets } from './noteBody';
import { renderListSection, renderTextSection } from './noteSections';
import { renderNoteNotices } from './notice';
import { renderPainMeter } from './painMeter';
import { renderTemplate } from './renderTemplate';

const TEMPLATE = `
<article>
    {{{letterheadHtml}}}{{{headlineHtml}}}{{{noticesHtml}}}
    <div class="clean">
        {{{factsHtml}}}{{{bodyHtml}}}
        <p class="closing"><em>{{closing}}</em></p>
        {{#hasAddenda}}<p class="caption">{{labels.cleanNote.amended}}</p>{{/hasAddenda}}
    </div>
</article>`;

function describePainChange({ painBefore, painAfter }: PainScores): string | null {
    if (painBefore === null || painAfter === null) {
        return null;
    }
    if (painBefore === painAfter) {
        return i18n.t('documents:cleanNote.painUnchanged', { painAfter });
    }
    const key = painAfter < painBefore ? 'painDecreased' : 'painIncreased';
    return i18n.t(`documents:cleanNote.${key}`, { painBefore, painAfter });
}

/** The client's summary: no clinical reasoning, measures, codes or hash. */
export function renderCleanNote(
    { formatter, letterhead }: DocumentContext,
    note: NoteRecord,
    { letterheadHtml, imageUris }: NoteAssets,
): string {
    const t = i18n.getFixedT(null, 'documents');
    const { content, signature } = note;
    const sectionsHtml = [
        renderListSection(t('cleanNote.areas'), content.areas),
        renderListSection(t('cleanNote.techniques'), content.techniques),
        renderTextSection(t('cleanNote.plan'), getPlanText(content)),
        renderListSection(t('cleanNote.homeCare'), content.homeCare, 'checklist'),
    ].join('');
    const painHtml = renderPainMeter(content, t('cleanNote.pain'), describePainChange(content));

    return renderTemplate(TEMPLATE, {
        letterheadHtml,
        headlineHtml: renderHeadline(getHeadline('cleanNote')),
        noticesHtml: renderNoteNotices(note),
        factsHtml: renderFactList([
            { label: t('cleanNote.preparedFor'), value: formatClientName(content.client) },
            { label: t('summary.date'), value: formatter.formatDate(content.visitDate) },
            {
                label: t('cleanNote.practitioner'),
                value: formatSignerName(signature ?? letterhead),
            },
            { label: t('note.treatmentTime'), value: formatMinutes(content.treatmentMinutes) },
        ]),
        bodyHtml: renderNoteBody({ sectionsHtml, painHtml, chart: content.chart, imageUris }),
        closing: t('cleanNote.closing', { firstName: content.client.firstName }),
        hasAddenda: note.addenda.length > 0,
    });
}
