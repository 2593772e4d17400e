import type { NoteFormat } from '../../database/tables/core';
import { i18n } from '../../i18n/i18n';

/** The sections of each format, in display order. */
export const SECTION_KEYS = {
    SOAP: ['subjective', 'objective', 'assessment', 'plan'],
    SOAP_GOALS: ['subjective', 'objective', 'assessment', 'goals', 'plan'],
    DAP: ['data', 'assessment', 'plan'],
    CARE: ['condition', 'action', 'response', 'evaluation'],
    NARRATIVE: ['narrative'],
} as const satisfies Record<NoteFormat, readonly string[]>;

export type SectionKey = (typeof SECTION_KEYS)[NoteFormat][number];

export type NoteSections = Partial<Record<SectionKey, string>>;

interface FormattedSections {
    format: NoteFormat;
    sections: NoteSections;
}

export interface FilledSection {
    key: SectionKey;
    label: string;
    text: string;
}

const PLAN_SECTION_KEYS: Record<NoteFormat, SectionKey | null> = {
    SOAP: 'plan',
    SOAP_GOALS: 'plan',
    DAP: 'plan',
    CARE: 'evaluation',
    NARRATIVE: null,
};

export function getFormatLabel(format: NoteFormat): string {
    return i18n.t(`practice:formats.${format}.label`);
}

export function getSectionLabel(key: SectionKey): string {
    return i18n.t(`notes:sections.${key}`);
}

/** The sections that contain text, in display order. */
export function listFilledSections({ format, sections }: FormattedSections): FilledSection[] {
    return SECTION_KEYS[format].flatMap((key) => {
        const text = sections[key]?.trim();
        return text ? [{ key, label: getSectionLabel(key), text }] : [];
    });
}

/** Returns null if the plan is empty or the format has no section for it. */
export function getPlanText({ format, sections }: FormattedSections): string | null {
    const key = PLAN_SECTION_KEYS[format];
    return (key && sections[key]?.trim()) || null;
}
