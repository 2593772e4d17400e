import { sumValues } from '../../utils/arrays';
import type { GradeModifier, MeasureContent, MmtRow } from './measure';

export const LEFS_ITEM_COUNT = 20;
export const LEFS_MIN_ANSWER_COUNT = 16;
export const LEFS_MAX_ANSWER = 4;
export const LEFS_MAX_SCORE = LEFS_ITEM_COUNT * LEFS_MAX_ANSWER;
export const PSFS_MAX_ACTIVITY_COUNT = 5;
export const PSFS_MAX_RATING = 10;
export const MMT_MAX_GRADE = 5;

/** Less than 0.5, so that 3+ sorts below 4−. */
const GRADE_MODIFIER_OFFSETS = { plus: 0.25, minus: -0.25 };

export function countLefsAnswers(answers: readonly (number | null)[]): number {
    return answers.filter((answer) => answer !== null).length;
}

/** Prorates to 80, rounding half up, with 1 to 4 answers missing. Returns null with more. */
export function calculateLefsScore(answers: readonly (number | null)[]): number | null {
    const values = answers.filter((answer) => answer !== null);
    if (values.length < LEFS_MIN_ANSWER_COUNT) {
        return null;
    }
    return Math.round((sumValues(values) * LEFS_ITEM_COUNT) / values.length);
}

/** Returns the mean to one decimal, or null if `ratings` is empty. */
export function calculatePsfsScore(ratings: readonly number[]): number | null {
    if (ratings.length === 0) {
        return null;
    }
    return Math.round((sumValues(ratings) * 10) / ratings.length) / 10;
}

export function calculateMeasureScore({ type, data }: MeasureContent): number | null {
    switch (type) {
        case 'LEFS':
            return calculateLefsScore(data.answers);
        case 'PSFS':
            return calculatePsfsScore(data.rows.map((row) => row.rating));
        default:
            return null;
    }
}

/** Maps an ordinal grade to a number for ordering and plotting. Differences have no meaning. */
export function toGradeValue({ grade, modifier }: Pick<MmtRow, 'grade' | 'modifier'>): number {
    return grade + (modifier === null ? 0 : GRADE_MODIFIER_OFFSETS[modifier]);
}

/** The scale has no 0−, 0+ or 5+. */
export function isModifierAllowed(grade: number | null, modifier: GradeModifier): boolean {
    return grade !== null && grade > 0 && !(grade === MMT_MAX_GRADE && modifier === 'plus');
}
