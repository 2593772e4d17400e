import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../../src/components/ui/ActionSheet';
import { OverflowMenu } from '../../../src/components/ui/OverflowMenu';
import { formatClientName } from '../../../src/features/clients/client';
import type { NoteRecord } from '../../../src/features/notes/note';
import { getFormatLabel } from '../../../src/features/notes/noteFormats';
import { useVisitDateFormatter } from '../../../src/features/notes/useVisitDateFormatter';
import { joinDetails } from '../../../src/utils/text';
import { useStackNavigation } from '../../navigation/stack';
import { StackHeader } from '../../navigation/StackHeader';

interface SignedNoteHeaderProps {
    note: NoteRecord;
    onMarkInError: () => void;
}

export function SignedNoteHeader({ note, onMarkInError }: SignedNoteHeaderProps): ReactNode {
    const { t } = useTranslation('notes');
    const navigation = useStackNavigation();
    const formatVisitDate = useVisitDateFormatter();
    const { id: noteId, clientId } = note;
    const { client, format, visitDate, treatmentMinutes: minutes } = note.content;
    const details = [
        getFormatLabel(format),
        formatVisitDate(visitDate),
        minutes !== null && t('visit.minutesValue', { minutes }),
    ];

    const actions: SheetAction[] = [
        {
            icon: 'person-outline',
            label: t('openClientFile'),
            onPress: () => navigation.navigate('ClientFile', { clientId }, { pop: true }),
        },
        {
            icon: 'print-outline',
            label: t('nextSteps.print'),
            onPress: () => navigation.navigate('Print', { clientId, noteId }),
        },
    ];
    if (!note.isEnteredInError) {
        actions.push({
            icon: 'close-circle-outline',
            label: t('addendum.enteredInError.action'),
            isDestructive: true,
            onPress: onMarkInError,
        });
    }

    return (
        <StackHeader
            title={formatClientName(client)}
            subtitle={joinDetails(details)}
            actions={<OverflowMenu title={t('menuTitle')} actions={actions} />}
        />
    );
}
