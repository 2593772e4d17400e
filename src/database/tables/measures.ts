import type { CalendarDate, Timestamp } from '../../utils/dates';
import type { JsonText } from '../columnTypes';
import { buildSignedNoteChildRule, type ImmutabilityRule } from '../immutabilityRule';

export const MEASURE_TYPES = ['ROM', 'MMT', 'PSFS', 'LEFS', 'PART'] as const;
export type MeasureType = (typeof MEASURE_TYPES)[number];

export interface MeasureTable {
    id: string;
    clientId: string;
    /** Becomes null when the draft is discarded: the measure stays in the client file. */
    noteId: string | null;
    type: MeasureType;
    data: JsonText;
    /** Null for ROM, MMT and PART, and for a LEFS with too few answers. */
    score: number | null;
    /** The date of the examination. A trigger keeps it equal to the visit date of `noteId`. */
    takenDate: CalendarDate;
    /** When the measure was first stored. It orders measures with the same `takenDate`. */
    takenAt: Timestamp;
}

export interface MeasureTables {
    measure: MeasureTable;
}

export const MEASURE_IMMUTABILITY_RULES: ImmutabilityRule[] = [buildSignedNoteChildRule('measure')];
