import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { darkTheme } from '../../../../designs/darkTheme';
import { lightTheme } from '../../../../designs/lightTheme';
import { markColors } from '../../../../designs/markColors';
import { createTestContext } from '../../../../test/createTestContext';
import {
    buildSymbolMark,
    createChartedDraft,
    createChartedSignedNote,
} from '../../../../test/factories/chart';
import { createClientContext } from '../../../../test/factories/clients';
import { PROFESSIONS } from '../../../database/tables/core';
import { getNoteRecord } from '../../notes/noteRecordRepository';
import { getDefaultSymbol, SYMBOL_INDEXES } from '../chartSymbol';
import { listChartSymbols, updateChartSymbol } from '../chartSymbolRepository';
import { createChartTextSchema } from '../chartTextSchema';
import { installDefaultSymbols } from '../installDefaultSymbols';

extend([a11yPlugin]);

it.each(PROFESSIONS)('has twelve distinct default names for %s', (profession) => {
    const names = SYMBOL_INDEXES.map(
        (symbolIndex) => getDefaultSymbol(symbolIndex, profession).name,
    );

    expect(new Set(names).size).toBe(12);
});

it.each(Object.entries(markColors))('gives %s a contrast of 3:1 in both themes', (_name, color) => {
    const contrasts = [lightTheme, darkTheme].map(({ colors }) =>
        colord(color).contrast(colors.chartFill),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
});

it('keeps the symbols when the profession changes', async () => {
    const context = await createTestContext({ profession: 'massage' });
    const symbols = await listChartSymbols(context);

    await installDefaultSymbols(context, 'acupuncture');

    expect(await listChartSymbols(context)).toEqual(symbols);
});

it.each([
    ['a draft shows the new', createChartedDraft, { name: 'Knot', color: markColors.green }],
    [
        'a signed note keeps the signed',
        createChartedSignedNote,
        { name: 'Trigger point', color: markColors.orange },
    ],
])(
    'after a symbol is edited, %s name and colour',
    async (_description, createNote, expectedSymbol) => {
        const { context, client } = await createClientContext();
        const note = await createNote(context, client.id, {
            marks: [buildSymbolMark('back', 'sacrum')],
        });

        await updateChartSymbol(context, { symbolIndex: 0, name: 'Knot', color: markColors.green });

        const { content } = await getNoteRecord(context, note.id);
        expect(content.chart).toMatchObject({
            legend: [expectedSymbol],
            marks: [{ color: expectedSymbol.color }],
        });
    },
);

describe('a symbol name', () => {
    const schema = createChartTextSchema({
        requiredMessage: 'required',
        duplicates: { texts: ['Pain'], message: 'duplicate' },
    });

    it('has its whitespace normalised', () => {
        expect(schema.parse('  Taut \n band ')).toBe('Taut band');
    });

    it.each([
        ['   ', 'required'],
        [' pain', 'duplicate'],
    ])('of "%s" is rejected as %s', (name, message) => {
        expect(schema.safeParse(name).error?.issues).toMatchObject([{ message }]);
    });
});
