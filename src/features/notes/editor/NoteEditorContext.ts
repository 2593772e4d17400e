import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { NoteDraft } from '../note';
import type { EditorState, NoteEditor } from './noteEditor';

export const NoteEditorContext = createContext<NoteEditor | null>(null);

export function useNoteEditor(): NoteEditor {
    return useRequiredContext(NoteEditorContext, 'NoteEditorContext');
}

/** Re-renders only when the selected value changes. */
export function useEditorState<Value>(selectValue: (state: EditorState) => Value): Value {
    return useStore(useNoteEditor().store, selectValue);
}

export function useDraftField<Name extends keyof NoteDraft>(name: Name): NoteDraft[Name] {
    return useEditorState((state) => state.draft[name]);
}
