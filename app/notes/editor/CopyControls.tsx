import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../src/components/ui/Banner';
import { Button } from '../../../src/components/ui/Button';
import { SectionLabel } from '../../../src/components/ui/SectionLabel';
import { AddendumList } from '../../../src/features/notes/components/AddendumList';
import { useNoteEditor } from '../../../src/features/notes/editor/NoteEditorContext';
import { useCopyNote } from '../../../src/features/notes/editor/useCopyNote';
import { hasCopyableContent, type NoteRecord } from '../../../src/features/notes/note';
import { useVisitDateFormatter } from '../../../src/features/notes/useVisitDateFormatter';
import { useStackNavigation } from '../../navigation/stack';

/** Shown in a note that was opened empty. Removing it on the first keystroke would shift the form. */
export function CopyLastNoteButton({ source }: { source: NoteRecord }): ReactNode {
    const { t } = useTranslation('notes');
    const copyNote = useCopyNote();
    const { draft, marks } = useNoteEditor().store.getInitialState();
    return (
        !hasCopyableContent(draft, marks) && (
            <Button
                variant="raised"
                icon="copy-outline"
                label={t('copy.action')}
                onPress={() => void copyNote(source)}
            />
        )
    );
}

export function CopySourceNotice({ source }: { source: NoteRecord }): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'copy' });
    const navigation = useStackNavigation();
    const date = useVisitDateFormatter()(source.content.visitDate);
    // Two drafts can be copies of each other, and a draft must never be open in two editors.
    const viewAction = source.signature
        ? { label: t('viewSource'), onPress: () => navigation.push('Note', { noteId: source.id }) }
        : undefined;
    return (
        <>
            <Banner
                tone="neutral"
                icon="copy-outline"
                message={t('source', { date })}
                action={viewAction}
            />
            {source.addenda.length > 0 && <SectionLabel text={t('sourceAddenda', { date })} />}
            <AddendumList addenda={source.addenda} />
        </>
    );
}
