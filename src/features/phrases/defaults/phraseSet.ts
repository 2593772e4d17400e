import type { ChipGroupName } from '../../../database/tables/notes';

export interface PhraseSet {
    quickPhrases: string[];
    /** From abbreviation to expansion. None may be a word, a side or a channel code (SI, ST). */
    abbreviations: Record<string, string>;
    chips: Record<ChipGroupName, string[]>;
}

export const COMMON_ABBREVIATIONS = {
    'c/o': 'complains of',
    'f/u': 'follow-up',
    ADLs: 'activities of daily living',
    Hx: 'History',
    LBP: 'low back pain',
    ROM: 'range of motion',
    TTP: 'tender to palpation',
    Tx: 'Treatment',
    bilat: 'bilateral',
    hx: 'history',
    tx: 'treatment',
};
