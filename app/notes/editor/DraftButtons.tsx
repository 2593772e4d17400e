import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../../src/components/ui/Button';
import { useToast } from '../../../src/components/ui/overlayContexts';
import { useNoteEditor } from '../../../src/features/notes/editor/NoteEditorContext';
import { useStackNavigation } from '../../navigation/stack';

/** Closes the editor on success. The header shows a failure. */
export function SaveDraftButton(): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'saving' });
    const navigation = useStackNavigation();
    const editor = useNoteEditor();
    const showToast = useToast();

    async function saveAndClose(): Promise<void> {
        editor.updateDraft({ isFormatLocked: true });
        // After a double tap, the second call finds the screen closed.
        if ((await editor.flushChanges()) && navigation.isFocused()) {
            showToast({ message: t('draftSaved') });
            navigation.goBack();
        }
    }

    return <Button variant="raised" label={t('saveDraft')} onPress={() => void saveAndClose()} />;
}

export function SignButton(buttonProps: Omit<ButtonProps, 'label'>): ReactNode {
    const { t } = useTranslation('notes');
    return <Button {...buttonProps} label={t('signing.action')} />;
}
