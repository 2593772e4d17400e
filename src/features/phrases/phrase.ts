import { z } from 'zod';

import type { AbbreviationTable, ChipTable, QuickPhraseTable } from '../../database/tables/notes';
import { i18n } from '../../i18n/i18n';

export type QuickPhrase = QuickPhraseTable;
export type Abbreviation = AbbreviationTable;
export type ChipDefinition = ChipTable;

export const quickPhraseSchema = z.object({
    text: z.string().trim().min(1, i18n.t('phrases:quickPhrases.required')),
});

export const abbreviationSchema = z.object({
    short: z
        .string()
        .trim()
        .min(1, i18n.t('phrases:abbreviations.shortRequired'))
        .regex(/^\S*$/, i18n.t('phrases:abbreviations.shortHasSpace')),
    expansion: z.string().trim().min(1, i18n.t('phrases:abbreviations.expansionRequired')),
});

export const chipSchema = z.object({
    label: z.string().trim().min(1, i18n.t('phrases:chips.required')),
});
