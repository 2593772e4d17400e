import {
    buildLabelMark,
    buildStrokeMark,
    buildSymbolMark,
    createChartedDraft,
    createChartedSignedNote,
} from '../../../../test/factories/chart';
import { createClientContext, createTestClient } from '../../../../test/factories/clients';
import { createTestAddendum } from '../../../../test/factories/notes';
import { listChartMarks, listPreviousChartMarks, replaceChartMarks } from '../chartMarkRepository';

describe('replaceChartMarks', () => {
    it('stores every kind of mark unchanged and in order', async () => {
        const { context, clientId } = await createClientContext();
        const { id: noteId } = await createChartedDraft(context, clientId, {
            marks: [buildSymbolMark('back', 'sacrum')],
        });
        const marks = [
            buildStrokeMark('face', [
                { x: 0, y: 0.1234 },
                { x: 1, y: 0.5 },
            ]),
            buildLabelMark('front', 'left-patella', '"O’Brien" <b> 🦵 ركبة'),
            buildLabelMark('front', 'right-patella', '007'),
            buildSymbolMark('spine', 'left-l4', { symbolIndex: 11 }),
        ];

        await replaceChartMarks(context, { noteId, clientId }, marks);

        expect(await listChartMarks(context, noteId)).toEqual(marks);
    });

    it('keeps the stored marks if a new mark is rejected', async () => {
        const { context, clientId } = await createClientContext();
        const marks = [buildSymbolMark('back', 'sacrum')];
        const { id: noteId } = await createChartedDraft(context, clientId, { marks });

        const result = replaceChartMarks(context, { noteId, clientId }, [...marks, ...marks]);

        await expect(result).rejects.toThrow('UNIQUE');
        expect(await listChartMarks(context, noteId)).toEqual(marks);
    });

    it.each([
        ['removing', [buildSymbolMark('back', 'sacrum')], []],
        ['adding', [], [buildSymbolMark('back', 'sacrum')]],
    ])('rejects %s a mark after signing', async (_operation, marks, newMarks) => {
        const { context, clientId } = await createClientContext();
        const { id: noteId } = await createChartedSignedNote(context, clientId, { marks });

        const result = replaceChartMarks(context, { noteId, clientId }, newMarks);

        await expect(result).rejects.toThrow('immutable');
    });
});

describe('listPreviousChartMarks', () => {
    async function createHistory() {
        const { context, clientId } = await createClientContext();
        const expectedMarks = [buildSymbolMark('back', 'left-soleus')];
        await createChartedSignedNote(context, clientId, {
            visitDate: '2026-12-15',
            marks: expectedMarks,
        });
        const listMarks = () =>
            listPreviousChartMarks(context, { clientId, visitDate: '2026-12-29' });
        return {
            context,
            clientId,
            expectedMarks,
            listMarks,
            marks: [buildSymbolMark('back', 'sacrum')],
        };
    }

    it.each([
        ['an earlier visit', createChartedSignedNote, '2026-12-01'],
        ['a later visit', createChartedSignedNote, '2027-01-05'],
        ['a draft', createChartedDraft, '2026-12-22'],
    ])('ignores %s', async (_description, createNote, visitDate) => {
        const { context, clientId, expectedMarks, listMarks, marks } = await createHistory();
        await createNote(context, clientId, { visitDate, marks });

        expect(await listMarks()).toEqual(expectedMarks);
    });

    it('ignores a note that was entered in error', async () => {
        const { context, clientId, expectedMarks, listMarks, marks } = await createHistory();
        const note = await createChartedSignedNote(context, clientId, {
            visitDate: '2026-12-22',
            marks,
        });
        await createTestAddendum(context, note.id, { kind: 'enteredInError' });

        expect(await listMarks()).toEqual(expectedMarks);
    });

    it('ignores another client’s note', async () => {
        const { context, expectedMarks, listMarks, marks } = await createHistory();
        const otherClient = await createTestClient(context, { firstName: 'Tom' });
        await createChartedSignedNote(context, otherClient.id, { visitDate: '2026-12-22', marks });

        expect(await listMarks()).toEqual(expectedMarks);
    });
});
