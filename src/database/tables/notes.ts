import type { Generated } from 'kysely';

import type { CalendarDate, Timestamp } from '../../utils/dates';
import type { JsonText, SqlBoolean } from '../columnTypes';
import { CLIENT_EXISTS, type ImmutabilityRule } from '../immutabilityRule';
import type { NoteFormat } from './core';

export interface NoteTable {
    id: string;
    clientId: string;
    appointmentId: string | null;
    visitDate: CalendarDate;
    treatmentMinutes: number | null;
    format: NoteFormat;
    isFormatLocked: Generated<SqlBoolean>;
    /** Not a foreign key: the source may be a draft that is discarded later. */
    copiedFromNoteId: string | null;
    /** An object from section key to text. */
    sections: JsonText;
    techniques: JsonText;
    areas: JsonText;
    homeCare: JsonText;
    painBefore: number | null;
    painAfter: number | null;
    status: 'draft' | 'signed';
    signedAt: Timestamp | null;
    /** Everything that was signed, as versioned JSON. */
    signedContent: JsonText | null;
    /** SHA-256 of `signedContent`. */
    contentHash: string | null;
    createdAt: Timestamp;
    updatedAt: Timestamp;
}

export interface AddendumTable {
    id: string;
    noteId: string;
    clientId: string;
    kind: 'addition' | 'enteredInError';
    text: string;
    /** The practitioner's name and credentials at `createdAt`. */
    authorName: string;
    createdAt: Timestamp;
    utcOffsetMinutes: number;
}

export interface QuickPhraseTable {
    id: string;
    text: string;
    sortIndex: number;
}

export interface AbbreviationTable {
    id: string;
    short: string;
    expansion: string;
}

export const CHIP_GROUP_NAMES = ['technique', 'area', 'homeCare'] as const;
export type ChipGroupName = (typeof CHIP_GROUP_NAMES)[number];

export interface ChipTable {
    id: string;
    groupName: ChipGroupName;
    label: string;
    sortIndex: number;
}

export interface NoteTables {
    note: NoteTable;
    addendum: AddendumTable;
    quickPhrase: QuickPhraseTable;
    abbreviation: AbbreviationTable;
    chip: ChipTable;
}

export const NOTE_IMMUTABILITY_RULES: ImmutabilityRule[] = [
    {
        tableName: 'note',
        rejectUpdateWhen: "OLD.status = 'signed'",
        rejectDeleteWhen: `OLD.status = 'signed' AND ${CLIENT_EXISTS}`,
    },
    { tableName: 'addendum', rejectUpdateWhen: 'TRUE', rejectDeleteWhen: CLIENT_EXISTS },
];
