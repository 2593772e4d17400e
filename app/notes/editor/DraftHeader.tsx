import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RetryBanner } from '../../../src/components/ui/RetryBanner';
import { formatClientName, type ClientName } from '../../../src/features/clients/client';
import {
    useDraftField,
    useEditorState,
    useNoteEditor,
} from '../../../src/features/notes/editor/NoteEditorContext';
import { getFormatLabel } from '../../../src/features/notes/noteFormats';
import { useVisitDateFormatter } from '../../../src/features/notes/useVisitDateFormatter';
import { useDiscardConfirmation, useUnsavedInput } from '../../../src/hooks/useUnsavedInput';
import { getErrorMessage } from '../../../src/utils/errorMessage';
import { joinDetails } from '../../../src/utils/text';
import { useStackNavigation } from '../../navigation/stack';
import { StackHeader } from '../../navigation/StackHeader';

interface DraftHeaderProps {
    client: ClientName;
    actions: ReactNode;
}

/** While it is mounted, leaving the screen requires confirmation. */
function SaveFailureBanner(): ReactNode {
    const { t } = useTranslation('notes');
    const navigation = useStackNavigation();
    const editor = useNoteEditor();
    const saveError = useEditorState((state) => state.saveError);
    const runAfterConfirmation = useDiscardConfirmation(true);
    useUnsavedInput(true);

    usePreventRemove(true, ({ data }) => {
        // A successful retry can navigate before this component unmounts.
        if (editor.store.getState().saveStatus === 'failed') {
            runAfterConfirmation(() => navigation.dispatch(data.action));
        } else {
            navigation.dispatch(data.action);
        }
    });

    return (
        <RetryBanner
            message={getErrorMessage(saveError, t('saving.failedMessage'))}
            onRetry={() => void editor.flushChanges()}
        />
    );
}

export function DraftHeader({ client, actions }: DraftHeaderProps): ReactNode {
    const { t } = useTranslation('notes');
    const formatVisitDate = useVisitDateFormatter();
    const saveStatus = useEditorState((state) => state.saveStatus);
    const details = [
        getFormatLabel(useDraftField('format')),
        formatVisitDate(useDraftField('visitDate')),
        t(`saving.${saveStatus}`),
    ];
    return (
        <>
            <StackHeader
                title={formatClientName(client)}
                subtitle={joinDetails(details)}
                actions={actions}
            />
            {saveStatus === 'failed' && <SaveFailureBanner />}
        </>
    );
}
