import { z } from 'zod';

import { i18n } from '../../../i18n/i18n';
import { normalizeSearchText } from '../../../utils/searchText';
import type { MeasureContent, MeasureDataByType, PsfsRow } from '../measure';
import { PSFS_MAX_ACTIVITY_COUNT, PSFS_MAX_RATING } from '../scoring';
import { findDuplicateIndexes, FORM_ERROR_PATH } from './formRules';

interface PsfsItem {
    activity: string;
    rating: number | null;
}

export interface PsfsFormValues {
    items: PsfsItem[];
}

export const BLANK_PSFS_ITEM: PsfsItem = { activity: '', rating: null };

export function createPsfsValues(
    data: MeasureDataByType['PSFS'] | undefined,
    keepsResults: boolean,
): PsfsFormValues {
    const items = data?.rows.map((row) => (keepsResults ? row : { ...row, rating: null }));
    return { items: items ?? [BLANK_PSFS_ITEM] };
}

export function toPsfsRows({ items }: PsfsFormValues): PsfsRow[] {
    return items.flatMap(({ activity, rating }) => (rating === null ? [] : [{ activity, rating }]));
}

/** An entirely blank item is ignored. A half-filled one is an error, as it would alter the mean. */
function validateItems({ items }: PsfsFormValues, context: z.RefinementCtx): void {
    function addError(
        path: PropertyKey[],
        key: 'activity' | 'duplicate' | 'rating' | 'empty',
    ): void {
        context.addIssue({ code: 'custom', path, message: i18n.t(`measures:psfs.errors.${key}`) });
    }

    const duplicateIndexes = findDuplicateIndexes(
        items.map((item) => normalizeSearchText(item.activity)),
    );
    for (const [index, { activity, rating }] of items.entries()) {
        if (activity === '' && rating !== null) {
            addError(['items', index, 'activity'], 'activity');
        }
        if (activity !== '' && duplicateIndexes.includes(index)) {
            addError(['items', index, 'activity'], 'duplicate');
        }
        if (activity !== '' && rating === null) {
            addError(['items', index, 'rating'], 'rating');
        }
    }
    if (items.every(({ activity, rating }) => activity === '' && rating === null)) {
        addError([FORM_ERROR_PATH], 'empty');
    }
}

const psfsItemSchema = z.object({
    activity: z.string().trim(),
    rating: z.int().min(0).max(PSFS_MAX_RATING).nullable(),
});

export const psfsFormSchema: z.ZodType<MeasureContent, PsfsFormValues> = z
    .object({ items: z.array(psfsItemSchema).max(PSFS_MAX_ACTIVITY_COUNT) })
    .superRefine(validateItems)
    .transform((values) => ({ type: 'PSFS', data: { rows: toPsfsRows(values) } }));
