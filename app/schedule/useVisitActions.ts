import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../src/components/ui/ActionSheet';
import type { IconName } from '../../src/components/ui/Icon';
import type { Visit, VisitActionName } from '../../src/features/schedule/visit';
import { useStackNavigation } from '../navigation/stack';

const ACTION_ICONS: Record<VisitActionName, IconName> = {
    startIntake: 'clipboard-outline',
    startNote: 'create-outline',
    copyLastNote: 'copy-outline',
    finishNote: 'create-outline',
    viewNote: 'document-text-outline',
    openFile: 'folder-open-outline',
    createInvoice: 'receipt-outline',
    edit: 'time-outline',
};

/** The returned function gives the label, icon and navigation of an action on `visit`. */
export function useVisitActions(visit: Visit): (actionName: VisitActionName) => SheetAction {
    const { t } = useTranslation('schedule');
    const navigation = useStackNavigation();
    const { id: appointmentId, clientId, note } = visit;

    function openNote(): void {
        if (note !== null) {
            navigation.navigate('Note', { noteId: note.id });
        }
    }

    const handlers: Record<VisitActionName, () => void> = {
        startIntake: () => navigation.navigate('SendForms', { clientId }),
        startNote: () => navigation.navigate('NewNote', { clientId, appointmentId }),
        copyLastNote: () =>
            navigation.navigate('NewNote', { clientId, appointmentId, copiesLastNote: true }),
        finishNote: openNote,
        viewNote: openNote,
        openFile: () => navigation.navigate('ClientFile', { clientId }),
        createInvoice: () =>
            navigation.navigate('NewInvoice', { clientId, appointmentId, noteId: note?.id }),
        edit: () => navigation.navigate('EditAppointment', { appointmentId }),
    };

    return (actionName) => ({
        label: t(`actions.${actionName}`),
        icon: ACTION_ICONS[actionName],
        onPress: handlers[actionName],
    });
}
