import { z } from 'zod';

import { i18n } from '../../../i18n/i18n';
import type { MeasureContent, MeasureDataByType } from '../measure';
import { countLefsAnswers, LEFS_ITEM_COUNT, LEFS_MAX_ANSWER } from '../scoring';
import { FORM_ERROR_PATH } from './formRules';

export type LefsFormValues = MeasureDataByType['LEFS'];

export function createLefsValues(
    data: MeasureDataByType['LEFS'] | undefined,
    keepsResults: boolean,
): LefsFormValues {
    return data && keepsResults ? data : { answers: Array<null>(LEFS_ITEM_COUNT).fill(null) };
}

const lefsAnswerSchema = z.int().min(0).max(LEFS_MAX_ANSWER).nullable();

export const lefsFormSchema: z.ZodType<MeasureContent, LefsFormValues> = z
    .object({ answers: z.array(lefsAnswerSchema).length(LEFS_ITEM_COUNT) })
    .refine(({ answers }) => countLefsAnswers(answers) > 0, {
        path: [FORM_ERROR_PATH],
        error: i18n.t('measures:lefs.errors.empty'),
    })
    .transform((data) => ({ type: 'LEFS', data }));
