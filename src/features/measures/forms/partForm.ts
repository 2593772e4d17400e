import { z } from 'zod';

import { i18n } from '../../../i18n/i18n';
import {
    PART_CRITERIA,
    PART_REGIONS,
    type MeasureContent,
    type MeasureDataByType,
    type PartRow,
} from '../measure';
import { FORM_ERROR_PATH } from './formRules';

export interface PartFormValues {
    /** One for each of PART_REGIONS. */
    items: PartRow[];
    /** Confirms that an empty grid is a result. */
    hasNoFindings: boolean;
}

export function hasPartEntry({ criteria, levels, findings }: PartRow): boolean {
    return criteria.length > 0 || levels.length > 0 || findings !== '';
}

export function createPartValues(
    data: MeasureDataByType['PART'] | undefined,
    keepsResults: boolean,
): PartFormValues {
    const savedRows = keepsResults ? data?.rows : undefined;
    const items = PART_REGIONS.map((region) => {
        const savedRow = savedRows?.find((row) => row.region === region);
        return savedRow ?? { region, criteria: [], levels: [], findings: '' };
    });
    return { items, hasNoFindings: savedRows?.length === 0 };
}

const partItemSchema = z.object({
    region: z.enum(PART_REGIONS),
    criteria: z.array(z.enum(PART_CRITERIA)),
    levels: z.array(z.string()),
    findings: z.string().trim(),
});

export const partFormSchema: z.ZodType<MeasureContent, PartFormValues> = z
    .object({ items: z.array(partItemSchema), hasNoFindings: z.boolean() })
    .refine(({ items, hasNoFindings }) => hasNoFindings || items.some(hasPartEntry), {
        path: [FORM_ERROR_PATH],
        error: i18n.t('measures:part.errors.empty'),
    })
    .transform(({ items }) => ({ type: 'PART', data: { rows: items.filter(hasPartEntry) } }));
