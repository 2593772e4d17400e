import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../../src/components/ui/ActionSheet';
import { OverflowMenu } from '../../../src/components/ui/OverflowMenu';
import { useConfirmation, useToast } from '../../../src/components/ui/overlayContexts';
import { useDraftField, useNoteEditor } from '../../../src/features/notes/editor/NoteEditorContext';
import { useCopyNote } from '../../../src/features/notes/editor/useCopyNote';
import type { NoteRecord } from '../../../src/features/notes/note';
import { useVisitDateFormatter } from '../../../src/features/notes/useVisitDateFormatter';
import { useErrorHandler } from '../../../src/hooks/useErrorHandler';
import { useStackNavigation } from '../../navigation/stack';

export function DraftMenu({ mostRecentNote }: { mostRecentNote: NoteRecord | null }): ReactNode {
    const { t } = useTranslation('notes');
    const navigation = useStackNavigation();
    const editor = useNoteEditor();
    const clientId = useDraftField('clientId');
    const copyNote = useCopyNote();
    const formatVisitDate = useVisitDateFormatter();
    const requestConfirmation = useConfirmation();
    const showToast = useToast();
    const handleDiscardError = useErrorHandler(t('discard.failed'));

    async function confirmAndDiscard(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('discard.title'),
            message: t('discard.message'),
            confirmLabel: t('discard.confirm'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await editor.discardDraft();
            showToast({ message: t('discard.done') });
            navigation.goBack();
        }
    }

    function buildCopyAction(source: NoteRecord): SheetAction {
        return {
            icon: 'copy-outline',
            label: t('copy.action'),
            description: t('copy.description', { date: formatVisitDate(source.content.visitDate) }),
            onPress: () => void copyNote(source),
        };
    }

    const clientFileAction: SheetAction = {
        icon: 'person-outline',
        label: t('openClientFile'),
        // The editor closes, because the client file could open a second one for this draft.
        onPress: () => navigation.popTo('ClientFile', { clientId }),
    };
    const discardAction: SheetAction = {
        icon: 'trash-outline',
        label: t('discard.action'),
        isDestructive: true,
        onPress: () => void confirmAndDiscard().catch(handleDiscardError),
    };
    const actions = mostRecentNote
        ? [buildCopyAction(mostRecentNote), clientFileAction, discardAction]
        : [clientFileAction, discardAction];
    return <OverflowMenu title={t('menuTitle')} actions={actions} />;
}
