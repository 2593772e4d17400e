import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui/overlayContexts';
import { useDataMutation } from '../../hooks/useDataMutation';
import { rebookAppointment, undoRebooking } from './rebookAppointment';
import { useVisitFormatter } from './useVisitFormatter';

/** The returned function rebooks the appointment and offers to undo that in a toast. */
export function useRebook(appointmentId: string): (intervalDays: number) => void {
    const { t } = useTranslation(['schedule', 'common']);
    const showToast = useToast();
    const { formatStart } = useVisitFormatter();

    const undoMutation = useDataMutation(undoRebooking, {
        errorMessage: t('common:saveFailed'),
        onSuccess: () => showToast({ message: t('rebook.undone') }),
    });
    const rebookMutation = useDataMutation(rebookAppointment, {
        errorMessage: t('form.saveFailed'),
        onSuccess: (rebooking) =>
            showToast({
                message: t(rebooking.hasOverlap ? 'rebook.bookedWithOverlap' : 'booked', {
                    start: formatStart(rebooking.appointment.start),
                }),
                action: { label: t('common:undo'), onPress: () => undoMutation.mutate(rebooking) },
            }),
    });
    return (intervalDays) => rebookMutation.mutate({ appointmentId, intervalDays });
}
