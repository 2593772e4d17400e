import { buildSymbolMark } from '../../../../test/factories/chart';
import { createClientContext } from '../../../../test/factories/clients';
import { rejectWrites } from '../../../../test/rejectWrites';
import { saveDraft } from '../draftRepository';
import { createNoteEditor } from '../editor/noteEditor';
import { loadNewNote, type LoadedDraft } from '../loadNote';
import { findNoteRecord } from '../noteRecordRepository';

const NOTE_ID = 'note-1';

async function openNewNote() {
    const { context, client } = await createClientContext();
    const loadedDraft = (await loadNewNote(context, NOTE_ID, {
        clientId: client.id,
    })) as LoadedDraft;
    jest.useFakeTimers();
    return {
        context,
        editor: createNoteEditor(context, loadedDraft),
        findStoredNote: () => findNoteRecord(context, NOTE_ID),
    };
}

afterEach(() => jest.useRealTimers());

describe('saving', () => {
    it('does not store a note whose format alone was changed', async () => {
        const { editor, findStoredNote } = await openNewNote();

        editor.setFormat('DAP');
        await editor.flushChanges();

        expect(await findStoredNote()).toBeNull();
    });

    it('stores a pain score of 0 differently from a blank one', async () => {
        const { editor, findStoredNote } = await openNewNote();

        editor.updateDraft({ painAfter: 0 });
        await editor.flushChanges();

        expect((await findStoredNote())?.content).toMatchObject({ painBefore: null, painAfter: 0 });
    });

    it('locks the format once a section has text', async () => {
        const { editor } = await openNewNote();
        editor.updateSections({ subjective: 'Neck ache.' });

        editor.setFormat('DAP');

        expect(editor.store.getState().draft.format).toBe('SOAP');
    });

    it.each(['note', 'chart_mark'])(
        'stores nothing if the write to %s fails',
        async (tableName) => {
            const { context, editor, findStoredNote } = await openNewNote();
            await rejectWrites(context, tableName);

            editor.setMarks([buildSymbolMark('back', 'left-upper-trapezius')]);
            await editor.flushChanges();

            expect(editor.store.getState().saveStatus).toBe('failed');
            expect(await findStoredNote()).toBeNull();
        },
    );

    it('stores the text and marks of a failed write on the retry', async () => {
        const { context, editor, findStoredNote } = await openNewNote();
        const allowWrites = await rejectWrites(context, 'chart_mark');
        editor.updateSections({ subjective: 'Neck ache.' });
        editor.setMarks([buildSymbolMark('back', 'left-upper-trapezius')]);
        await editor.flushChanges();
        await allowWrites();

        await editor.flushChanges();

        expect((await findStoredNote())?.content).toMatchObject({
            sections: { subjective: 'Neck ache.' },
            chart: { marks: [{ kind: 'symbol' }] },
        });
    });

    it('does not recreate a discarded draft from a pending change', async () => {
        const { editor, findStoredNote } = await openNewNote();
        await editor.ensureSaved();
        editor.updateSections({ subjective: 'Neck ache.' });

        await editor.discardDraft();
        await editor.flushChanges();

        expect(await findStoredNote()).toBeNull();
    });
});

describe('reloadContent', () => {
    it('adopts text that another screen stored', async () => {
        const { context, editor } = await openNewNote();
        await saveDraft(context, { ...editor.store.getState().draft, sections: { plan: 'Rest.' } });

        await editor.reloadContent();

        expect(editor.store.getState().draft.sections).toEqual({ plan: 'Rest.' });
    });

    it('keeps text that could not be saved', async () => {
        const { context, editor } = await openNewNote();
        await editor.ensureSaved();
        await rejectWrites(context, 'note');
        editor.updateSections({ plan: 'Rest.' });

        await editor.reloadContent();

        expect(editor.store.getState().draft.sections).toEqual({ plan: 'Rest.' });
    });
});

describe('signDraft', () => {
    it('signs the latest text while an autosave is in progress', async () => {
        const { editor, findStoredNote } = await openNewNote();
        editor.updateSections({ plan: 'Recheck' });
        const autosave = editor.flushChanges();
        await Promise.resolve();
        editor.updateSections({ plan: 'Recheck rotation.' });

        await Promise.all([editor.signDraft(), autosave, editor.flushChanges()]);

        expect(await findStoredNote()).toMatchObject({
            content: { sections: { plan: 'Recheck rotation.' } },
            signature: { isHashValid: true },
        });
        expect(editor.store.getState().saveError).toBeNull();
    });

    it('signs once on a double tap', async () => {
        const { context, editor } = await openNewNote();
        editor.updateSections({ plan: 'Recheck.' });

        await Promise.all([editor.signDraft(), editor.signDraft()]);

        const events = await context.database.selectFrom('auditEvent').select('type').execute();
        expect(events).toEqual([{ type: 'noteSigned' }]);
    });

    it('still autosaves the text and marks after signing fails', async () => {
        const { context, editor, findStoredNote } = await openNewNote();
        await rejectWrites(context, 'audit_event');
        editor.updateSections({ plan: 'Recheck.' });
        editor.setMarks([buildSymbolMark('back', 'left-upper-trapezius')]);
        await expect(editor.signDraft()).rejects.toThrow('injected write failure');

        await editor.flushChanges();

        expect(await findStoredNote()).toMatchObject({
            content: { sections: { plan: 'Recheck.' }, chart: { marks: [{ kind: 'symbol' }] } },
            signature: null,
        });
    });
});
