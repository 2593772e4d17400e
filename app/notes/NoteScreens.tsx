import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../src/components/ui/EmptyState';
import { Screen } from '../../src/components/ui/Screen';
import { loadNewNote, loadNote, type LoadedNote } from '../../src/features/notes/loadNote';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useServices } from '../../src/services/ServicesContext';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { StackHeader } from '../navigation/StackHeader';
import { DraftEditor } from './editor/DraftEditor';
import { SignedNoteView } from './signed-note/SignedNoteView';

/** Signing replaces the editor with the read-only view on the same route. */
function NoteView({ note }: { note: LoadedNote | null }): ReactNode {
    const { t } = useTranslation('notes');
    const [wasOpenedAsDraft] = useState(note?.status !== 'signed');
    if (note === null) {
        return (
            <Screen header={<StackHeader />}>
                <EmptyState icon="document-outline" title={t('missing')} />
            </Screen>
        );
    }
    return note.status === 'signed' ? (
        <SignedNoteView note={note} isNewlySigned={wasOpenedAsDraft} />
    ) : (
        <DraftEditor loadedDraft={note} />
    );
}

export function NoteScreen({ route }: StackScreenProps<'Note'>): ReactNode {
    const { noteId } = route.params;
    // An autosave does not refresh the query, so a second editor must not share its result.
    const query = useDataQuery(['note', noteId, route.key], (context) => loadNote(context, noteId));
    return (
        <QueryScreen query={query}>{(note) => <NoteView key={noteId} note={note} />}</QueryScreen>
    );
}

export function NewNoteScreen({ route }: StackScreenProps<'NewNote'>): ReactNode {
    const { cryptography } = useServices();
    const [{ noteId, options }] = useState(() => ({
        noteId: cryptography.createUuid(),
        options: route.params,
    }));
    const query = useDataQuery(['newNote', noteId], (context) =>
        loadNewNote(context, noteId, options),
    );
    return <QueryScreen query={query}>{(note) => <NoteView note={note} />}</QueryScreen>;
}
