import { z } from 'zod';

/** Symbol names, labels and image names must fit a legend and the chart itself. */
export const CHART_TEXT_LIMIT = 60;

export interface ChartTextRules {
    requiredMessage: string;
    /** Texts that are rejected in any letter case, and the message for them. */
    duplicates?: { texts: readonly string[]; message: string };
}

export function createChartTextSchema({
    requiredMessage,
    duplicates,
}: ChartTextRules): z.ZodString {
    const usedTexts = new Set(duplicates?.texts.map((text) => text.toLowerCase()));
    return z
        .string()
        .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim())
        .min(1, requiredMessage)
        .refine((text) => !usedTexts.has(text.toLowerCase()), duplicates?.message);
}
