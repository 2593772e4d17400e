import { createTestContext } from '../../../../test/createTestContext';
import { listAbbreviations, saveAbbreviation } from '../abbreviationRepository';
import { deleteChip, ensureChip, listChips, saveChip } from '../chipRepository';
import { installDefaultPhrases } from '../installDefaultPhrases';
import { listQuickPhrases, saveQuickPhrase } from '../quickPhraseRepository';

describe('installDefaultPhrases', () => {
    it.each([
        ['massage', 'Deep tissue'],
        ['physio', 'Gait training'],
        ['chiro', 'Drop table'],
        ['acupuncture', 'Moxibustion'],
    ] as const)('gives %s the technique %s', async (profession, label) => {
        const context = await createTestContext({ profession });

        expect(await listChips(context)).toContainEqual(
            expect.objectContaining({ groupName: 'technique', label }),
        );
    });

    it('keeps an edited abbreviation when the profession changes', async () => {
        const context = await createTestContext();
        const abbreviation = (await listAbbreviations(context)).find(
            ({ short }) => short === 'tx',
        )!;
        await saveAbbreviation(context, { ...abbreviation, expansion: 'traction' });

        await installDefaultPhrases(context, 'physio');

        expect(await listAbbreviations(context)).toContainEqual({
            ...abbreviation,
            expansion: 'traction',
        });
    });
});

describe('phrase repositories', () => {
    it('lists a new quick phrase first', async () => {
        const context = await createTestContext();

        await saveQuickPhrase(context, { text: 'Slept well.' });

        expect((await listQuickPhrases(context))[0]?.text).toBe('Slept well.');
    });

    it('rejects a duplicate abbreviation with a message for the user', async () => {
        const context = await createTestContext();

        await expect(saveAbbreviation(context, { short: 'ROM', expansion: 'x' })).rejects.toThrow(
            'You already have this abbreviation.',
        );
    });

    it('reuses a chip whose label differs only in letter case', async () => {
        const context = await createTestContext();

        expect(await ensureChip(context, { groupName: 'technique', label: 'CUPPING' })).toBe(
            'Cupping',
        );
    });

    it('restores a deleted chip at its former index', async () => {
        const context = await createTestContext();
        const listAreas = async () =>
            (await listChips(context)).filter((chip) => chip.groupName === 'area');
        const chips = await listAreas();
        await deleteChip(context, chips[1]!.id);

        await saveChip(context, chips[1]!);

        expect(await listAreas()).toEqual(chips);
    });
});
