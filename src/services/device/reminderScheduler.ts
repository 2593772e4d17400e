import {
    AndroidImportance,
    cancelScheduledNotificationAsync,
    dismissAllNotificationsAsync,
    getAllScheduledNotificationsAsync,
    getPermissionsAsync,
    requestPermissionsAsync,
    SchedulableTriggerInputTypes,
    scheduleNotificationAsync,
    setNotificationChannelAsync,
    setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../../i18n/i18n';
import type { ReminderScheduler } from '../scheduleServices';

const CHANNEL_ID = 'appointment-reminders';

const FOREGROUND_BEHAVIOR = {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
};

/** Idempotent. Android 13 shows the permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
    if (Platform.OS === 'android') {
        await setNotificationChannelAsync(CHANNEL_ID, {
            name: i18n.t('schedule:reminders.channelName'),
            importance: AndroidImportance.HIGH,
        });
    }
}

export const reminderScheduler: ReminderScheduler = {
    hasPermission: async () => (await getPermissionsAsync()).granted,

    async requestPermission() {
        // `status` is "denied" on Android 13 before the first prompt, so it cannot be used here.
        const { granted, canAskAgain } = await getPermissionsAsync();
        if (granted || !canAskAgain) {
            return granted;
        }
        await createChannel();
        const permission = await requestPermissionsAsync({
            ios: { allowAlert: true, allowSound: true },
        });
        return permission.granted;
    },

    async listPendingReminderIds() {
        const requests = await getAllScheduledNotificationsAsync();
        return requests.map((request) => request.identifier);
    },

    async scheduleReminder({ id, title, body, triggerDate }) {
        await createChannel();
        await scheduleNotificationAsync({
            identifier: id,
            content: { title, body, sound: true },
            trigger: {
                type: SchedulableTriggerInputTypes.DATE,
                date: triggerDate,
                channelId: CHANNEL_ID,
            },
        });
    },

    cancelReminder: cancelScheduledNotificationAsync,
    dismissDeliveredReminders: dismissAllNotificationsAsync,

    enableForegroundDisplay() {
        setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
        return () => setNotificationHandler(null);
    },
};
