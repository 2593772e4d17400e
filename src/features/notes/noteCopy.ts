import type { Services } from '../../services/services';
import { copyChartMarks } from '../chart/chartMark';
import type { DraftContent, NoteDraft, NoteRecord } from './note';
import { listFilledSections, type FilledSection, type SectionKey } from './noteFormats';

/** Takes the format, sections, chips and marks of `source`, and everything else from `draft`. */
export function copyNoteContent(
    services: Services,
    draft: NoteDraft,
    source: NoteRecord,
): DraftContent {
    const { format, sections, areas, techniques, homeCare, chart } = source.content;
    return {
        draft: {
            ...draft,
            format,
            sections,
            areas,
            techniques,
            homeCare,
            isFormatLocked: true,
            copiedFromNoteId: source.id,
        },
        marks: copyChartMarks(services, chart.marks),
    };
}

export function isSectionUnchanged(source: NoteRecord, key: SectionKey, text: string): boolean {
    return text.trim() !== '' && text.trim() === source.content.sections[key]?.trim();
}

export function listUnchangedSections(draft: NoteDraft, source: NoteRecord): FilledSection[] {
    return listFilledSections(draft).filter(({ key, text }) =>
        isSectionUnchanged(source, key, text),
    );
}
