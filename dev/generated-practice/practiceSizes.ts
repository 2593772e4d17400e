import type { PracticeSize } from './generatePractice';

export const PRACTICE_SIZES = {
    small: { noteCount: 500, longTermNoteCount: 50 },
    /** A tenth of `large`. */
    medium: { noteCount: 2_000, longTermNoteCount: 50 },
    large: { noteCount: 20_000, longTermNoteCount: 500 },
    extraLarge: { noteCount: 200_000, longTermNoteCount: 500 },
} satisfies Record<string, PracticeSize>;

export type PracticeSizeName = keyof typeof PRACTICE_SIZES;
