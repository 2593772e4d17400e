import { z } from 'zod';

import { i18n } from '../../../i18n/i18n';
import { groupItems } from '../../../utils/arrays';
import {
    listSides,
    type MeasureContent,
    type MeasureDataByType,
    type RomMovement,
    type RomRow,
    type Side,
} from '../measure';
import { getMovementKey } from '../observations';
import { findDuplicateIndexes, FORM_ERROR_PATH } from './formRules';

const MIN_DEGREES = -180;
const MAX_DEGREES = 360;
/** At most one decimal, the precision at which changes are shown. */
const DEGREES_PATTERN = /^([+-]?\d+(?:\.\d?)?)(?:[°º˚]|deg(?:rees?)?)?$/i;

const ROM_MODES = ['active', 'passive'] as const;

export const ROM_MODE_OPTIONS = ROM_MODES.map((mode) => ({
    value: mode,
    label: i18n.t(`measures:rom.modes.${mode}`),
}));

export interface RomItem extends RomMovement {
    inputs: { side: Side; text: string }[];
}

export interface RomFormValues {
    items: RomItem[];
}

/** Accepts a decimal comma, any dash as the minus sign, and a unit. Returns null if invalid. */
export function parseDegrees(text: string): number | null {
    const numberText = text
        .trim()
        .replace(/^[-−–—]\s*/, '-')
        .replace(/\s+(?=\D)/, '')
        .replace(',', '.');
    const degrees = Number(DEGREES_PATTERN.exec(numberText)?.[1]);
    return degrees >= MIN_DEGREES && degrees <= MAX_DEGREES ? degrees : null;
}

export function createRomItem(
    { joint, movement, mode, referenceDegrees }: RomMovement,
    isMidline: boolean,
    savedRows: readonly RomRow[] = [],
): RomItem {
    const inputs = listSides(isMidline).map((side) => ({
        side,
        text: String(savedRows.find((row) => row.side === side)?.degrees ?? ''),
    }));
    return { joint, movement, mode, referenceDegrees, inputs };
}

export function createRomValues(
    data: MeasureDataByType['ROM'] | undefined,
    keepsResults: boolean,
): RomFormValues {
    const rowsByMovement = groupItems(data?.rows ?? [], getMovementKey);
    return {
        items: [...rowsByMovement.values()].map((rows) =>
            createRomItem(rows[0], rows[0].side === null, keepsResults ? rows : []),
        ),
    };
}

function toRomRows({ items }: RomFormValues): RomRow[] {
    return items.flatMap(({ inputs, ...movement }) =>
        inputs.flatMap(({ side, text }) => {
            const degrees = parseDegrees(text);
            return degrees === null ? [] : [{ ...movement, side, degrees }];
        }),
    );
}

const degreesTextSchema = z
    .string()
    .refine((text) => !/[.,]\d\d/.test(text), i18n.t('measures:rom.errors.precision'))
    .refine(
        (text) => text.trim() === '' || parseDegrees(text) !== null,
        i18n.t('measures:rom.errors.degrees', { minMagnitude: -MIN_DEGREES, max: MAX_DEGREES }),
    );

const romItemSchema = z.object({
    joint: z.string(),
    movement: z.string(),
    mode: z.enum(ROM_MODES),
    referenceDegrees: z.number().nullable(),
    inputs: z.array(
        z.object({ side: z.enum(['left', 'right']).nullable(), text: degreesTextSchema }),
    ),
});

export const romFormSchema: z.ZodType<MeasureContent, RomFormValues> = z
    .object({ items: z.array(romItemSchema) })
    .superRefine(({ items }, context) => {
        for (const index of findDuplicateIndexes(items.map(getMovementKey))) {
            const message = i18n.t('measures:rom.errors.duplicate');
            context.addIssue({ code: 'custom', path: ['items', index, 'mode'], message });
        }
    })
    .refine(
        ({ items }) => items.some((item) => item.inputs.some(({ text }) => text.trim() !== '')),
        {
            path: [FORM_ERROR_PATH],
            error: i18n.t('measures:rom.errors.empty'),
        },
    )
    .transform((values) => ({ type: 'ROM', data: { rows: toRomRows(values) } }));
