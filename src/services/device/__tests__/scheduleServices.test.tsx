import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar';
import * as Notifications from 'expo-notifications';
import * as Sms from 'expo-sms';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { lightTheme } from '../../../../designs/lightTheme';
import { createTestServices } from '../../../../test/createTestServices';
import { flushUpdates, pressButton } from '../../../../test/userActions';
import { DesignProvider } from '../../../components/ui/DesignProvider';
import { OverlayProvider } from '../../../components/ui/OverlayProvider';
import { i18n } from '../../../i18n/i18n';
import { ServicesContext } from '../../ServicesContext';
import { createDeviceScheduleServices } from '../scheduleServices';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'NativeDateTimePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-calendar', () => ({
    EntityTypes: { EVENT: 'event' },
    ExpoCalendarEvent: { get: jest.fn() },
    getCalendars: jest.fn(),
    getDefaultCalendarSync: jest.fn(),
    requestCalendarPermissions: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const { calendarExporter, DateTimePicker, reminderScheduler, smsComposer } =
    createDeviceScheduleServices();
const isAndroid = Platform.OS === 'android';
const DATE = new Date(2027, 0, 12, 10, 30);

beforeEach(() => jest.clearAllMocks());

describe('reminderScheduler', () => {
    it.each([
        { granted: false, canAskAgain: true, promptCount: 1, isGranted: true },
        { granted: false, canAskAgain: false, promptCount: 0, isGranted: false },
        { granted: true, canAskAgain: true, promptCount: 0, isGranted: true },
    ])(
        'prompts $promptCount times with granted $granted and canAskAgain $canAskAgain',
        async ({ promptCount, isGranted, ...permission }) => {
            jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(permission as never);

            expect(await reminderScheduler.requestPermission()).toBe(isGranted);
            expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(promptCount);
        },
    );

    it('schedules a date trigger without data, on a channel that only Android creates', async () => {
        await reminderScheduler.scheduleReminder({
            id: 'a',
            title: 'T',
            body: 'B',
            triggerDate: DATE,
        });

        expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
        expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
            identifier: 'a',
            content: { title: 'T', body: 'B', sound: true },
            trigger: { type: 'date', date: DATE, channelId: 'appointment-reminders' },
        });
    });

    it('removes the handler to disable foreground display', () => {
        const disableForegroundDisplay = reminderScheduler.enableForegroundDisplay();

        disableForegroundDisplay();

        expect(Notifications.setNotificationHandler).toHaveBeenLastCalledWith(null);
    });
});

describe('calendarExporter', () => {
    const EVENT = { title: 'T', notes: 'N', startDate: DATE, endDate: DATE };

    function createCalendar(eventId: string, properties: Partial<Calendar.ExpoCalendar>) {
        return { ...properties, createEvent: async () => ({ id: eventId }) } as never;
    }

    it('requests full access', async () => {
        await calendarExporter.requestPermission();

        expect(Calendar.requestCalendarPermissions).toHaveBeenCalledWith(false);
    });

    it('writes to the default calendar on iOS and the primary one on Android', async () => {
        jest.mocked(Calendar.getDefaultCalendarSync).mockReturnValue(createCalendar('default', {}));
        jest.mocked(Calendar.getCalendars).mockResolvedValue([
            createCalendar('shared', { allowsModifications: true }),
            createCalendar('primary', {
                allowsModifications: true,
                isPrimary: true,
                isVisible: true,
            }),
        ]);

        expect(await calendarExporter.createEvent(EVENT)).toBe(isAndroid ? 'primary' : 'default');
        expect(Calendar.getCalendars).toHaveBeenCalledWith('event');
    });

    it('resolves to null without a writable calendar', async () => {
        jest.mocked(Calendar.getCalendars).mockResolvedValue([
            createCalendar('holidays', { allowsModifications: false }),
        ]);

        expect(await calendarExporter.createEvent(EVENT)).toBeNull();
    });

    it('resolves to null for a missing event', async () => {
        jest.mocked(Calendar.ExpoCalendarEvent.get).mockRejectedValue(new TypeError());

        expect(await calendarExporter.findEventNotes('7')).toBeNull();
    });
});

describe('smsComposer', () => {
    it.each([
        { isAvailable: true, hasSmsApp: true, result: 'opened' },
        { isAvailable: true, hasSmsApp: false, result: 'unavailable' },
        { isAvailable: false, hasSmsApp: true, result: 'unavailable' },
    ])(
        'resolves to $result with isAvailable $isAvailable and hasSmsApp $hasSmsApp',
        async ({ isAvailable, hasSmsApp, result }) => {
            jest.mocked(Sms.isAvailableAsync).mockResolvedValue(isAvailable);
            jest.mocked(Sms.sendSMSAsync).mockImplementation(() =>
                hasSmsApp ? Promise.resolve({ result: 'unknown' }) : Promise.reject(new Error()),
            );

            expect(await smsComposer.openComposer(['5550142'], 'Hi')).toBe(result);
        },
    );
});

describe('DateTimePicker', () => {
    async function selectTime(date: Date) {
        if (isAndroid) {
            jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(
                {} as never,
                date,
            );
        } else {
            fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', {}, date);
            await pressButton('Done');
        }
    }

    it('confirms the selected time', async () => {
        const onConfirm = jest.fn();
        const selectedDate = new Date(2027, 0, 12, 14, 45);
        render(
            <ServicesContext value={await createTestServices()}>
                <I18nextProvider i18n={i18n}>
                    <DesignProvider theme={lightTheme}>
                        <OverlayProvider>
                            <DateTimePicker
                                title="Time"
                                value={DATE}
                                onConfirm={onConfirm}
                                onCancel={jest.fn()}
                            />
                        </OverlayProvider>
                    </DesignProvider>
                </I18nextProvider>
            </ServicesContext>,
        );
        await flushUpdates();

        await selectTime(selectedDate);

        expect(onConfirm.mock.calls).toEqual([[selectedDate]]);
    });
});
