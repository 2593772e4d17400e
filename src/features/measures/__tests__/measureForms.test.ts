import type { z } from 'zod';

import { buildMmtRow, buildPartRow, buildRomRow } from '../../../../test/factories/measures';
import { createLefsValues, lefsFormSchema } from '../forms/lefsForm';
import { createMmtValues, mmtFormSchema } from '../forms/mmtForm';
import { createPartValues, partFormSchema } from '../forms/partForm';
import { createPsfsValues, psfsFormSchema } from '../forms/psfsForm';
import { createRomValues, parseDegrees, romFormSchema } from '../forms/romForm';

function listErrors(schema: z.ZodType, values: unknown) {
    return schema
        .safeParse(values)
        .error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

describe('parseDegrees', () => {
    it.each([
        ['0', 0],
        [' 45 ', 45],
        ['-5', -5],
        ['− 5', -5],
        ['–5°', -5],
        ['+10', 10],
        ['42,5', 42.5],
        ['190 degrees', 190],
    ])('parses %p as %p', (text, expected) => {
        expect(parseDegrees(text)).toBe(expected);
    });

    it.each(['', '-', 'WNL', '0-120', '4 5', '1e2', '1700', '-200', '1,000'])(
        'rejects %p',
        (text) => {
            expect(parseDegrees(text)).toBeNull();
        },
    );
});

describe('correction', () => {
    const romData = {
        rows: [buildRomRow({ degrees: 0 }), buildRomRow({ movement: 'flexion', side: null })],
    };
    const mmtData = {
        rows: [buildMmtRow({ side: 'left', grade: 0 }), buildMmtRow({ modifier: 'plus' })],
    };
    const psfsData = { rows: [{ activity: 'Driving', rating: 0 }] };
    const lefsData = { answers: [0, ...Array<null>(19).fill(null)] };
    const partData = { rows: [buildPartRow()] };

    it.each([
        ['ROM', romFormSchema, createRomValues(romData, true), romData],
        ['MMT', mmtFormSchema, createMmtValues(mmtData, true), mmtData],
        ['PSFS', psfsFormSchema, createPsfsValues(psfsData, true), psfsData],
        ['LEFS', lefsFormSchema, createLefsValues(lefsData, true), lefsData],
        ['PART', partFormSchema, createPartValues(partData, true), partData],
        ['PART', partFormSchema, createPartValues({ rows: [] }, true), { rows: [] }],
    ])('round-trips a saved %s, including zeros', (type, schema, values, data) => {
        expect(schema.parse(values)).toEqual({ type, data });
    });
});

describe('retest', () => {
    it('lists the previous movements with blank inputs on both sides', () => {
        expect(createRomValues({ rows: [buildRomRow()] }, false).items).toMatchObject([
            {
                movement: 'rotation',
                inputs: [
                    { side: 'left', text: '' },
                    { side: 'right', text: '' },
                ],
            },
        ]);
    });

    it.each([
        [
            'form: Enter degrees for at least one movement.',
            romFormSchema,
            createRomValues({ rows: [buildRomRow()] }, false),
        ],
        [
            'form: Choose a grade for at least one muscle.',
            mmtFormSchema,
            createMmtValues({ rows: [buildMmtRow()] }, false),
        ],
        [
            'items.0.rating: Rate this activity, or remove it.',
            psfsFormSchema,
            createPsfsValues({ rows: [{ activity: 'Golf', rating: 3 }] }, false),
        ],
        [
            'form: Answer at least one item.',
            lefsFormSchema,
            createLefsValues({ answers: Array(20).fill(4) }, false),
        ],
        [
            'form: Tick at least one box, or record that there were no findings.',
            partFormSchema,
            createPartValues({ rows: [buildPartRow()] }, false),
        ],
    ])('rejects an untouched form with %p', (expectedError, schema, values) => {
        expect(listErrors(schema, values)).toEqual([expectedError]);
    });
});

describe('validation', () => {
    it('rejects a movement that is listed twice', () => {
        const { items } = createRomValues({ rows: [buildRomRow()] }, true);

        expect(listErrors(romFormSchema, { items: [...items, ...items] })).toEqual([
            'items.1.mode: This movement is already listed with the same motion.',
        ]);
    });

    it.each([
        [' ', 'items.1.activity: Name this activity.'],
        ['golf ', 'items.1.activity: This activity is already listed.'],
    ])('rejects a second PSFS activity named %p', (activity, expectedError) => {
        const items = [
            { activity: 'Golf', rating: 3 },
            { activity, rating: 5 },
        ];

        expect(listErrors(psfsFormSchema, { items })).toEqual([expectedError]);
    });

    it('ignores an entirely blank PSFS activity', () => {
        const items = [
            { activity: ' Golf ', rating: 3 },
            { activity: '', rating: null },
        ];

        expect(psfsFormSchema.parse({ items }).data).toEqual({
            rows: [{ activity: 'Golf', rating: 3 }],
        });
    });
});
