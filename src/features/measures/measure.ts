import type { MeasureTable, MeasureType } from '../../database/tables/measures';

/** Null for a midline movement or muscle. */
export type Side = 'left' | 'right' | null;

export const BOTH_SIDES: readonly Side[] = ['left', 'right'];

export function listSides(isMidline: boolean): readonly Side[] {
    return isMidline ? [null] : BOTH_SIDES;
}

/** Joints, movements and muscles are stored as text, because the user may type their own. */
export interface RomMovement {
    joint: string;
    movement: string;
    mode: 'active' | 'passive';
    referenceDegrees: number | null;
}

export interface RomRow extends RomMovement {
    side: Side;
    degrees: number;
}

export type GradeModifier = 'plus' | 'minus' | null;

export interface MmtRow {
    muscle: string;
    side: Side;
    /** An integer from 0 to 5. */
    grade: number;
    modifier: GradeModifier;
}

export interface PsfsRow {
    activity: string;
    /** An integer from 0 to 10. */
    rating: number;
}

export const PART_CRITERIA = ['P', 'A', 'R', 'T'] as const;
export type PartCriterion = (typeof PART_CRITERIA)[number];

export const SPINAL_REGIONS = ['cervical', 'thoracic', 'lumbar', 'sacral', 'pelvic'] as const;
export const EXTRASPINAL_REGIONS = [
    'head',
    'upperExtremities',
    'lowerExtremities',
    'ribCage',
    'abdomen',
] as const;
export const PART_REGIONS = [...SPINAL_REGIONS, ...EXTRASPINAL_REGIONS] as const;
export type PartRegion = (typeof PART_REGIONS)[number];

export interface PartRow {
    region: PartRegion;
    criteria: PartCriterion[];
    levels: string[];
    findings: string;
}

export interface MeasureDataByType {
    ROM: { rows: RomRow[] };
    MMT: { rows: MmtRow[] };
    PSFS: { rows: PsfsRow[] };
    /** 20 answers from 0 to 4. Null is unanswered. */
    LEFS: { answers: (number | null)[] };
    /** Only the regions with an entry. */
    PART: { rows: PartRow[] };
}

/** What the user enters. */
export type MeasureContent = {
    [Type in MeasureType]: { type: Type; data: MeasureDataByType[Type] };
}[MeasureType];

/** What a signed note stores of each measure. It is plain JSON. */
export type MeasureSnapshot = MeasureContent & Pick<MeasureTable, 'id' | 'score' | 'takenAt'>;

export type Measure = MeasureSnapshot & Pick<MeasureTable, 'clientId' | 'noteId' | 'takenDate'>;
