import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../../components/ui/overlayContexts';
import { useDataContext } from '../../../hooks/useDataContext';
import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { useLifecycleListener } from '../../../hooks/useLifecycleListener';
import type { LoadedDraft } from '../loadNote';
import { createNoteEditor, type NoteEditor } from './noteEditor';

/** Creates the editor once, and saves when the app or the screen is left. */
export function useEditorLifecycle(loadedDraft: LoadedDraft): NoteEditor {
    const { t } = useTranslation(['notes', 'common']);
    const context = useDataContext();
    const queryClient = useQueryClient();
    const requestConfirmation = useConfirmation();
    const isVisible = useIsVisible();
    const handleReloadError = useErrorHandler(t('common:loadFailedTitle'));
    const wasCoveredRef = useRef(false);
    const [editor] = useState(() => createNoteEditor(context, loadedDraft));

    const saveInitialCopy = useEffectEvent(() => {
        if (loadedDraft.status === 'new' && loadedDraft.copySource !== null) {
            void editor.ensureSaved();
        }
    });

    const saveOnUnmount = useEffectEvent(async () => {
        // Leaving after a failed save has already been confirmed in the discard guard.
        let isDiscardConfirmed = editor.store.getState().saveStatus === 'failed';
        while (!(await editor.flushChanges()) && !isDiscardConfirmed) {
            isDiscardConfirmed = await requestConfirmation({
                title: t('saving.exitFailedTitle'),
                message: t('saving.exitFailedMessage'),
                confirmLabel: t('saving.discardChanges'),
                cancelLabel: t('common:retry'),
                isDestructive: true,
            });
        }
        editor.cancelTimer();
        await queryClient.invalidateQueries();
    });

    useEffect(() => {
        saveInitialCopy();
        return () => void saveOnUnmount();
    }, []);

    // While this screen is covered, another one can edit the same draft.
    useEffect(() => {
        if (!isVisible) {
            wasCoveredRef.current = true;
            void editor.flushChanges();
        } else if (wasCoveredRef.current) {
            editor.reloadContent().catch(handleReloadError);
        }
    }, [editor, handleReloadError, isVisible]);

    useLifecycleListener(() => void editor.flushChanges());

    return editor;
}
