import { createStore, type StoreApi } from 'zustand/vanilla';

import { runInTransaction, type DataContext } from '../../../database/dataContext';
import type { NoteFormat } from '../../../database/tables/core';
import type { ChartMark } from '../../chart/chartMark';
import { listChartMarks, replaceChartMarks } from '../../chart/chartMarkRepository';
import { discardDraft, findDraft, saveDraft } from '../draftRepository';
import type { LoadedDraft } from '../loadNote';
import type { DraftContent, NoteDraft, NoteRecord } from '../note';
import { copyNoteContent } from '../noteCopy';
import type { NoteSections, SectionKey } from '../noteFormats';
import { signNote } from '../signNote';
import { createAutosaver, type Autosaver } from './autosaver';

export interface EditorState extends DraftContent {
    saveStatus: 'new' | 'saved' | 'failed';
    saveError: unknown;
    focusedSectionKey: SectionKey | null;
}

export interface NoteEditor extends Pick<Autosaver, 'flushChanges' | 'cancelTimer'> {
    store: StoreApi<EditorState>;
    updateDraft: (changes: Partial<NoteDraft>) => void;
    updateSections: (changes: NoteSections) => void;
    /** Ignored once the format is locked. */
    setFormat: (format: NoteFormat) => void;
    setMarks: (marks: ChartMark[]) => void;
    setSectionFocused: (key: SectionKey, isFocused: boolean) => void;
    copyNote: (source: NoteRecord) => void;
    /** Stores the draft even if it is untouched. Resolves to false if the write fails. */
    ensureSaved: () => Promise<boolean>;
    /** Adopts changes that another screen has stored. Unsaved changes take precedence. */
    reloadContent: () => Promise<void>;
    /** Stores the latest content and signs it in one transaction. */
    signDraft: () => Promise<void>;
    discardDraft: () => Promise<void>;
}

/** Holds an open draft in memory and autosaves each change. */
export function createNoteEditor(context: DataContext, loadedDraft: LoadedDraft): NoteEditor {
    const { id: noteId, clientId } = loadedDraft.draft;
    const isNew = loadedDraft.status === 'new';
    let storedMarks = isNew ? null : loadedDraft.marks;

    const store = createStore<EditorState>(() => ({
        draft: loadedDraft.draft,
        marks: loadedDraft.marks,
        saveStatus: isNew ? 'new' : 'saved',
        saveError: null,
        focusedSectionKey: null,
    }));

    function writeContent(
        writeContext: DataContext,
        { draft, marks }: DraftContent,
    ): Promise<void> {
        return runInTransaction(writeContext, async (transactionContext) => {
            await saveDraft(transactionContext, draft);
            if (marks !== storedMarks) {
                await replaceChartMarks(transactionContext, { noteId, clientId }, marks);
            }
        });
    }

    const { scheduleSave, flushChanges, cancelTimer, runFinalWrite } = createAutosaver({
        async writeChanges() {
            const content = store.getState();
            await writeContent(context, content);
            storedMarks = content.marks;
            store.setState({ saveStatus: 'saved', saveError: null });
        },
        onError(saveError) {
            if (store.getState().saveStatus !== 'failed') {
                context.services.crashReporter.capture(saveError);
                store.setState({ saveStatus: 'failed', saveError });
            }
        },
    });

    function updateContent(changes: Partial<DraftContent>): void {
        store.setState(changes);
        scheduleSave();
    }

    function updateDraft(changes: Partial<NoteDraft>): void {
        updateContent({ draft: { ...store.getState().draft, ...changes } });
    }

    async function reloadContent(): Promise<void> {
        const initialState = store.getState();
        if (!(await flushChanges())) {
            return;
        }
        const draft = await findDraft(context, noteId);
        const marks = await listChartMarks(context, noteId);
        const state = store.getState();
        if (draft === null) {
            storedMarks = null;
            store.setState({ saveStatus: 'new' });
        } else if (state.draft === initialState.draft && state.marks === initialState.marks) {
            storedMarks = marks;
            store.setState({ draft, marks });
        }
    }

    return {
        store,
        reloadContent,
        flushChanges,
        cancelTimer,
        updateDraft,
        updateSections(changes) {
            const sections = { ...store.getState().draft.sections, ...changes };
            updateDraft({ sections, isFormatLocked: true });
        },
        setFormat(format) {
            const { draft, saveStatus } = store.getState();
            if (draft.isFormatLocked) {
                return;
            }
            store.setState({ draft: { ...draft, format } });
            // Choosing a format is not enough to create a note.
            if (saveStatus !== 'new') {
                scheduleSave();
            }
        },
        setMarks: (marks) => updateContent({ marks }),
        setSectionFocused(key, isFocused) {
            // The next section's focus event can precede this section's blur event.
            if (isFocused || store.getState().focusedSectionKey === key) {
                store.setState({ focusedSectionKey: isFocused ? key : null });
            }
        },
        copyNote(source) {
            updateContent(copyNoteContent(context.services, store.getState().draft, source));
        },
        ensureSaved() {
            scheduleSave();
            return flushChanges();
        },
        signDraft: () =>
            runFinalWrite(() =>
                runInTransaction(context, async (transactionContext) => {
                    await writeContent(transactionContext, store.getState());
                    await signNote(transactionContext, noteId);
                }),
            ),
        async discardDraft() {
            await runFinalWrite(() => discardDraft(context, noteId));
            // A 'failed' status would offer "Keep editing" in an editor that no longer writes.
            store.setState({ saveStatus: 'new', saveError: null });
        },
    };
}
