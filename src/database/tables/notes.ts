import type { CalendarDate, Timestamp } from '../../utils/dates';
import type { JsonText } from '../columnTypes';
import { CLIENT_EXISTS, type ImmutabilityRule } from '../immutabilityRule';
import type { NoteFormat } from './core';

export interface NoteTable {
    id: string;
    clientId: string;
    appointmentId: string | null;
    visitDate: CalendarDate;
    treatmentMinutes: number | null;
    format: NoteFormat;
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
    createdAt: Timestamp;
}

export interface NoteTables {
    note: NoteTable;
    addendum: AddendumTable;
}

export const NOTE_IMMUTABILITY_RULES: ImmutabilityRule[] = [
    {
        tableName: 'note',
        rejectUpdateWhen: "OLD.status = 'signed'",
        rejectDeleteWhen: `OLD.status = 'signed' AND ${CLIENT_EXISTS}`,
    },
    { tableName: 'addendum', rejectUpdateWhen: 'TRUE', rejectDeleteWhen: CLIENT_EXISTS },
];
