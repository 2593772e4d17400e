import type { NoteFormat } from '../../database/tables/core';
import type { ChartSnapshot } from '../chart/chartSnapshot';
import { composeFindings } from '../chart/composeFindings';
import type { NoteFields } from './note';
import type { NoteSections, SectionKey } from './noteFormats';

/** The sections that receive each part of the composed text. */
export const COMPOSE_TARGETS: Record<NoteFormat, { findings: SectionKey; techniques: SectionKey }> =
    {
        SOAP: { findings: 'objective', techniques: 'objective' },
        SOAP_GOALS: { findings: 'objective', techniques: 'objective' },
        DAP: { findings: 'data', techniques: 'data' },
        CARE: { findings: 'condition', techniques: 'action' },
        NARRATIVE: { findings: 'narrative', techniques: 'narrative' },
    };

/** Adds each text of `additions` on a new line below the section's existing text. */
export function appendSections(sections: NoteSections, additions: NoteSections): NoteSections {
    const result = { ...sections };
    for (const [key, addition] of Object.entries(additions) as [SectionKey, string][]) {
        if (addition !== '') {
            result[key] = [sections[key]?.trimEnd(), addition].filter(Boolean).join('\n');
        }
    }
    return result;
}

/** Returns only the sections that have composed text. */
export function composeSections(
    fields: Pick<NoteFields, 'format' | 'areas' | 'techniques'>,
    chart: ChartSnapshot,
): NoteSections {
    const { findings, techniques } = composeFindings({ ...fields, chart });
    const targets = COMPOSE_TARGETS[fields.format];
    const sections = appendSections({}, { [targets.findings]: findings });
    return appendSections(sections, { [targets.techniques]: techniques });
}
