import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Screen } from '../../src/components/ui/Screen';
import { formatClientName } from '../../src/features/clients/client';
import { getClient } from '../../src/features/clients/clientRepository';
import { usePreference } from '../../src/features/preferences/usePreferences';
import type { Booking, NewAppointment } from '../../src/features/schedule/appointment';
import { rescheduleAppointment } from '../../src/features/schedule/appointmentChanges';
import {
    appointmentFormSchema,
    toAppointmentFormValues,
} from '../../src/features/schedule/appointmentFormSchema';
import {
    createWeeklyAppointments,
    getAppointment,
} from '../../src/features/schedule/appointmentRepository';
import { AppointmentFields } from '../../src/features/schedule/components/AppointmentFields';
import { suggestSlot } from '../../src/features/schedule/suggestSlot';
import { useChangeToast } from '../../src/features/schedule/useChangeToast';
import { useReminderPermission } from '../../src/features/schedule/useReminderPermission';
import { useVisitFormatter } from '../../src/features/schedule/useVisitFormatter';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { useStackNavigation } from '../navigation/stack';
import { StackHeader } from '../navigation/StackHeader';

interface AppointmentEditorProps {
    /** Has no `id` until it is saved. */
    appointment: NewAppointment & { id?: string };
    clientName?: string;
}

function AppointmentEditor({ appointment, clientName }: AppointmentEditorProps): ReactNode {
    const { t } = useTranslation('schedule');
    const navigation = useStackNavigation();
    const showChangeToast = useChangeToast();
    const { formatStart } = useVisitFormatter();
    const requestReminderPermission = useReminderPermission();
    const form = useForm({
        resolver: zodResolver(appointmentFormSchema),
        defaultValues: toAppointmentFormValues(appointment),
    });
    const { disableGuard } = useDiscardGuard(form.formState.isDirty);
    const appointmentId = appointment.id;

    function describeBooking({ start, visitCount }: Booking): string {
        return visitCount > 1
            ? t('form.seriesBooked', { count: visitCount, start: formatStart(start) })
            : t('booked', { start: formatStart(start) });
    }

    const saveMutation = useDataMutation(
        async (context, booking: Booking) => {
            if (appointmentId !== undefined) {
                return rescheduleAppointment(context, appointmentId, booking);
            }
            await createWeeklyAppointments(context, booking);
            return { isCalendarStale: false };
        },
        {
            errorMessage: t('form.saveFailed'),
            onSuccess(result, booking) {
                disableGuard();
                navigation.goBack();
                showChangeToast(appointmentId ? t('form.saved') : describeBooking(booking), result);
                if (booking.reminderMin !== null) {
                    requestReminderPermission();
                }
            },
        },
    );
    const submitForm = form.handleSubmit(saveMutation.mutate);
    const title = t(appointmentId ? 'form.editTitle' : 'form.createTitle');

    return (
        <Screen
            width="form"
            header={<StackHeader title={title} subtitle={clientName} />}
            footer={
                <Button
                    label={t('form.save')}
                    isLoading={saveMutation.isPending}
                    onPress={() => void submitForm()}
                />
            }
        >
            <AppointmentFields form={form} appointmentId={appointmentId} />
        </Screen>
    );
}

export function NewAppointmentScreen({ route }: StackScreenProps<'NewAppointment'>): ReactNode {
    const { clientId = '', date } = route.params;
    const reminderMin = usePreference('defaultReminderMinutes');
    const slotQuery = useDataQuery(['suggestedSlot', clientId, date], (context) =>
        suggestSlot(context, clientId, date),
    );
    return (
        <QueryScreen query={slotQuery}>
            {(slot) => <AppointmentEditor appointment={{ ...slot, clientId, reminderMin }} />}
        </QueryScreen>
    );
}

export function EditAppointmentScreen({ route }: StackScreenProps<'EditAppointment'>): ReactNode {
    const { appointmentId } = route.params;
    const query = useDataQuery(['appointment', appointmentId], async (context) => {
        const appointment = await getAppointment(context, appointmentId);
        const client = await getClient(context, appointment.clientId);
        return { appointment, clientName: formatClientName(client) };
    });
    return <QueryScreen query={query}>{(data) => <AppointmentEditor {...data} />}</QueryScreen>;
}
