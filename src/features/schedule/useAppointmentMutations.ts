import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui/overlayContexts';
import { useDataMutation } from '../../hooks/useDataMutation';
import { useDestructiveConfirmation } from '../../hooks/useDestructiveConfirmation';
import { usePermissionDialog } from '../../hooks/usePermissionDialog';
import type { Appointment, AppointmentStatus } from './appointment';
import { changeAppointmentStatus, deleteAppointmentAndEvent } from './appointmentChanges';
import { exportAppointment } from './calendarExport';
import { useChangeToast } from './useChangeToast';

interface AppointmentMutations {
    changeStatus: (status: AppointmentStatus) => void;
    exportToCalendar: () => void;
    deleteAfterConfirmation: () => void;
}

export function useAppointmentMutations({
    id,
    calendarEventId,
}: Appointment): AppointmentMutations {
    const { t } = useTranslation(['schedule', 'common']);
    const showToast = useToast();
    const showChangeToast = useChangeToast();
    const showPermissionDialog = usePermissionDialog();
    const confirmAction = useDestructiveConfirmation();

    const statusMutation = useDataMutation(
        (context, status: AppointmentStatus) => changeAppointmentStatus(context, id, status),
        {
            errorMessage: t('common:saveFailed'),
            onSuccess: (result, status) => showChangeToast(t(`statusChanged.${status}`), result),
        },
    );
    const exportMutation = useDataMutation(exportAppointment, {
        errorMessage: t('calendar.failed'),
        onSuccess(result) {
            if (result === 'denied') {
                void showPermissionDialog({
                    title: t('calendar.deniedTitle'),
                    message: t('calendar.deniedMessage'),
                });
            } else {
                showToast({ message: t(calendarEventId ? 'calendar.updated' : 'calendar.added') });
            }
        },
    });
    const deleteMutation = useDataMutation(deleteAppointmentAndEvent, {
        errorMessage: t('deletion.failed'),
        onSuccess: (result) => showChangeToast(t('deletion.deleted'), result),
    });

    return {
        changeStatus: statusMutation.mutate,
        exportToCalendar: () => exportMutation.mutate(id),
        deleteAfterConfirmation() {
            confirmAction({
                title: t('deletion.title'),
                message: t('deletion.message'),
                confirmLabel: t('common:delete'),
                cancelLabel: t('deletion.keep'),
                onConfirm: () => deleteMutation.mutate(id),
            });
        },
    };
}
