import type { NoteFormat } from '../../database/tables/core';
import type { AddendumTable, ChipGroupName } from '../../database/tables/notes';
import type { CalendarDate, Timestamp } from '../../utils/dates';
import type { ChartMark } from '../chart/chartMark';
import type { ChartSnapshot } from '../chart/chartSnapshot';
import type { Client } from '../clients/client';
import type { MeasureSnapshot } from '../measures/measure';
import { listFilledSections, type NoteSections } from './noteFormats';

export interface PainScores {
    /** From 0 to 10. Null is blank, which differs from 0. */
    painBefore: number | null;
    painAfter: number | null;
}

/** The fields that the practitioner edits. */
export interface NoteFields extends PainScores {
    visitDate: CalendarDate;
    treatmentMinutes: number | null;
    format: NoteFormat;
    sections: NoteSections;
    techniques: string[];
    areas: string[];
    homeCare: string[];
}

export interface NoteDraft extends NoteFields {
    id: string;
    clientId: string;
    appointmentId: string | null;
    copiedFromNoteId: string | null;
    isFormatLocked: boolean;
}

export interface DraftContent {
    draft: NoteDraft;
    marks: ChartMark[];
}

/** Everything that a note displays. Rendering it requires no other table. */
export interface NoteContent extends NoteFields {
    client: Pick<Client, 'firstName' | 'lastName' | 'dob'>;
    chart: ChartSnapshot;
    measures: MeasureSnapshot[];
}

interface NoteSignature {
    practitionerName: string;
    credentials: string;
    signedAt: Timestamp;
    utcOffsetMinutes: number;
}

/** Its JSON text is stored and hashed. A change to this shape requires a new `version`. */
export interface SignedContent {
    version: 1;
    noteId: string;
    content: NoteContent;
    signature: NoteSignature;
}

export interface VerifiedSignature extends NoteSignature {
    contentHash: string;
    isHashValid: boolean;
}

export type Addendum = AddendumTable;

/** A note for display: a signed one from its snapshot, a draft from its current rows. */
export interface NoteRecord {
    id: string;
    clientId: string;
    appointmentId: string | null;
    content: NoteContent;
    /** Null for a draft. */
    signature: VerifiedSignature | null;
    /** In the order in which they were added. */
    addenda: Addendum[];
    isEnteredInError: boolean;
}

export const MAX_PAIN_SCORE = 10;

export const PAIN_FIELD_NAMES = ['painBefore', 'painAfter'] as const;

export const CHIP_FIELD_NAMES = {
    area: 'areas',
    technique: 'techniques',
    homeCare: 'homeCare',
} as const satisfies Record<ChipGroupName, keyof NoteFields>;

/** True if the note has section text, chips or marks: the parts that Copy last note replaces. */
export function hasCopyableContent(fields: NoteFields, marks: readonly ChartMark[]): boolean {
    const lists = [
        listFilledSections(fields),
        fields.areas,
        fields.techniques,
        fields.homeCare,
        marks,
    ];
    return lists.some((list) => list.length > 0);
}

/** The date, minutes and pain scores alone do not document a treatment. */
export function isNoteEmpty(
    fields: NoteFields,
    marks: readonly ChartMark[],
    measures: readonly MeasureSnapshot[],
): boolean {
    return !hasCopyableContent(fields, marks) && measures.length === 0;
}

export function hasPainScore({ painBefore, painAfter }: PainScores): boolean {
    return painBefore !== null || painAfter !== null;
}
