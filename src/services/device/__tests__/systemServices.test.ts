import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { getCalendars, Weekday, type Calendar } from 'expo-localization';
import { Platform } from 'react-native';

import { appWindow } from '../appWindow';
import { haptics } from '../haptics';
import { getDeviceLocale } from '../locale';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    performAndroidHapticsAsync: jest.fn(),
    selectionAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
    ...jest.requireActual('expo-localization'),
    getCalendars: jest.fn(),
    getLocales: () => [{ languageTag: 'en-CA', regionCode: 'CA', currencyCode: 'CAD' }],
}));

function setCalendar(overrides: Partial<Calendar>): void {
    jest.mocked(getCalendars).mockReturnValue([
        { calendar: null, timeZone: null, uses24hourClock: null, firstWeekday: null, ...overrides },
    ]);
}

describe('getDeviceLocale', () => {
    it.each([
        [Weekday.SUNDAY, 0],
        [Weekday.SATURDAY, 6],
    ])('converts weekday %i to index %i', (firstWeekday, expectedIndex) => {
        setCalendar({ firstWeekday });

        expect(getDeviceLocale().firstWeekdayIndex).toBe(expectedIndex);
    });

    it('defaults to Monday and a 12-hour clock', () => {
        setCalendar({});

        expect(getDeviceLocale()).toEqual({
            languageTag: 'en-CA',
            regionCode: 'CA',
            currencyCode: 'CAD',
            uses24HourClock: false,
            firstWeekdayIndex: 1,
        });
    });
});

describe('appWindow', () => {
    it.each([
        ['dark', 'dark'],
        ['system', 'unspecified'],
    ] as const)('applies the %s preference as scheme %s', (preference, expectedScheme) => {
        const setColorScheme = jest.fn();
        const reactNative = jest.requireActual('react-native');
        jest.spyOn(reactNative, 'Appearance', 'get').mockReturnValue({ setColorScheme });

        appWindow.setColorScheme(preference);

        expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
    });
});

describe('haptics', () => {
    it('plays a tick through the call that follows the system setting', () => {
        haptics.playTick();

        expect(
            Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync,
        ).toHaveBeenCalledTimes(1);
    });
});
