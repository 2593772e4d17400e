import { z } from 'zod';

import { i18n } from '../../../i18n/i18n';
import { groupItems } from '../../../utils/arrays';
import {
    listSides,
    type GradeModifier,
    type MeasureContent,
    type MeasureDataByType,
    type MmtRow,
    type Side,
} from '../measure';
import { MMT_MAX_GRADE } from '../scoring';
import { FORM_ERROR_PATH } from './formRules';

export interface GradeInput {
    side: Side;
    grade: number | null;
    modifier: GradeModifier;
}

interface MmtItem {
    muscle: string;
    inputs: GradeInput[];
}

export interface MmtFormValues {
    items: MmtItem[];
}

export function createMmtItem(
    muscle: string,
    isMidline: boolean,
    savedRows: readonly MmtRow[] = [],
): MmtItem {
    const inputs = listSides(isMidline).map((side) => {
        const savedRow = savedRows.find((row) => row.side === side);
        return { side, grade: savedRow?.grade ?? null, modifier: savedRow?.modifier ?? null };
    });
    return { muscle, inputs };
}

export function createMmtValues(
    data: MeasureDataByType['MMT'] | undefined,
    keepsResults: boolean,
): MmtFormValues {
    const rowsByMuscle = groupItems(data?.rows ?? [], (row) => row.muscle);
    return {
        items: [...rowsByMuscle.values()].map((rows) =>
            createMmtItem(rows[0].muscle, rows[0].side === null, keepsResults ? rows : []),
        ),
    };
}

function toMmtRows({ items }: MmtFormValues): MmtRow[] {
    return items.flatMap(({ muscle, inputs }) =>
        inputs.flatMap(({ side, grade, modifier }) =>
            grade === null ? [] : [{ muscle, side, grade, modifier }],
        ),
    );
}

const gradeInputSchema = z.object({
    side: z.enum(['left', 'right']).nullable(),
    grade: z.int().min(0).max(MMT_MAX_GRADE).nullable(),
    modifier: z.enum(['plus', 'minus']).nullable(),
});

export const mmtFormSchema: z.ZodType<MeasureContent, MmtFormValues> = z
    .object({ items: z.array(z.object({ muscle: z.string(), inputs: z.array(gradeInputSchema) })) })
    .transform(toMmtRows)
    .refine((rows) => rows.length > 0, {
        path: [FORM_ERROR_PATH],
        error: i18n.t('measures:mmt.errors.empty'),
    })
    .transform((rows) => ({ type: 'MMT', data: { rows } }));
