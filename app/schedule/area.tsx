import { countAppointments } from '../../src/features/schedule/appointmentRepository';
import { ReminderSync } from '../../src/features/schedule/components/ReminderSync';
import { i18n } from '../../src/i18n/i18n';
import type { AppArea } from '../navigation/appArea';
import { Stack } from '../navigation/stack';
import { EditAppointmentScreen, NewAppointmentScreen } from './AppointmentFormScreens';
import { AppointmentsTab } from './AppointmentsTab';
import { ScheduleScreen } from './ScheduleScreen';
import { ScheduleSettingsPage } from './ScheduleSettingsPage';

export const scheduleArea: AppArea = {
    stackScreens: (
        <>
            <Stack.Screen name="NewAppointment" component={NewAppointmentScreen} />
            <Stack.Screen name="EditAppointment" component={EditAppointmentScreen} />
        </>
    ),
    mainTabs: [{ name: 'Schedule', Component: ScheduleScreen }],
    clientTabs: [
        {
            id: 'appointments',
            label: i18n.t('schedule:clientTab.label'),
            Component: AppointmentsTab,
            countRecords: countAppointments,
        },
    ],
    settingsPages: [
        {
            id: 'schedule',
            title: i18n.t('schedule:settings.title'),
            icon: 'notifications-outline',
            Component: ScheduleSettingsPage,
        },
    ],
    backgroundTasks: [ReminderSync],
};
