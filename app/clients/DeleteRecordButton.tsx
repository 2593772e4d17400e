import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../src/components/ui/IconButton';
import { useToast } from '../../src/components/ui/overlayContexts';
import type { DataContext } from '../../src/database/dataContext';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDestructiveConfirmation } from '../../src/hooks/useDestructiveConfirmation';
import { useStackNavigation } from '../navigation/stack';

interface DeleteRecordButtonProps {
    text: Record<'label' | 'title' | 'message' | 'succeeded' | 'failed', string>;
    deleteRecord: (context: DataContext) => Promise<void>;
}

/** Asks for confirmation, deletes the record that the screen shows, and leaves the screen. */
export function DeleteRecordButton({ text, deleteRecord }: DeleteRecordButtonProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useStackNavigation();
    const confirmAction = useDestructiveConfirmation();
    const showToast = useToast();
    const deleteMutation = useDataMutation(deleteRecord, {
        errorMessage: text.failed,
        onSuccess() {
            navigation.goBack();
            showToast({ message: text.succeeded });
        },
    });

    function confirmDeletion(): void {
        confirmAction({
            title: text.title,
            message: text.message,
            confirmLabel: t('delete'),
            onConfirm: () => deleteMutation.mutate(),
        });
    }

    return (
        <IconButton
            icon="trash-outline"
            accessibilityLabel={text.label}
            onPress={confirmDeletion}
        />
    );
}
