import { countAppointments } from '../../src/features/schedule/appointmentRepository';
import { ReminderSync } from '../../src/features/schedule/components/ReminderSync';
import { i18n } from '../../src/i18n/i18n';
import type { AppArea } from '../navigation/appArea';
import { Stack } from '../navigation/stack';
import { TodayListScreen } from '../today/TodayListScreen';
import { TodayScreen } from '../today/TodayScreen';
import { EditAppointmentScreen, NewAppointmentScreen } from './AppointmentFormScreens';
import { AppointmentsTab } from './AppointmentsTab';
import { ScheduleScreen } from './ScheduleScreen';
import { ScheduleSettingsPage } from './ScheduleSettingsPage';

export const scheduleArea: AppArea = {
    stackScreens: (
        <>
            <Stack.Screen name="NewAppointment" component={NewAppointmentScreen} />
            <Stack.Screen name="EditAppointment" component={EditAppointmentScreen} />
            <Stack.Screen name="TodayList" component={TodayListScreen} />
        </>
    ),
    mainTabs: [
        { name: 'Today', Component: TodayScreen },
        { name: 'Schedule', Component: ScheduleScreen },
    ],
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
