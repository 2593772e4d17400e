import type { Selectable } from 'kysely';

import type { NoteTable } from '../../database/tables/notes';
import type { NoteFields } from './note';
import type { NoteSections } from './noteFormats';

export type NoteRow = Selectable<NoteTable>;

export function parseNoteFields(row: NoteRow): NoteFields {
    return {
        visitDate: row.visitDate,
        treatmentMinutes: row.treatmentMinutes,
        format: row.format,
        sections: JSON.parse(row.sections) as NoteSections,
        techniques: JSON.parse(row.techniques) as string[],
        areas: JSON.parse(row.areas) as string[],
        homeCare: JSON.parse(row.homeCare) as string[],
        painBefore: row.painBefore,
        painAfter: row.painAfter,
    };
}

export function serializeNoteFields(fields: NoteFields): Pick<NoteRow, keyof NoteFields> {
    return {
        visitDate: fields.visitDate,
        treatmentMinutes: fields.treatmentMinutes,
        format: fields.format,
        sections: JSON.stringify(fields.sections),
        techniques: JSON.stringify(fields.techniques),
        areas: JSON.stringify(fields.areas),
        homeCare: JSON.stringify(fields.homeCare),
        painBefore: fields.painBefore,
        painAfter: fields.painAfter,
    };
}
