import { getDateFormatter } from '../dateFormatter';

function createFormatter(languageTag: string, regionCode: string, uses24HourClock = true) {
    return getDateFormatter({
        languageTag,
        regionCode,
        currencyCode: null,
        uses24HourClock,
        firstWeekdayIndex: 1,
    });
}

it.each([
    ['en-US', 'US', 'MM/DD/YYYY'],
    ['en-US', 'GB', 'DD/MM/YYYY'],
    ['ar-EG', 'EG', 'DD/MM/YYYY'],
    ['ja-JP', 'JP', 'YYYY/MM/DD'],
])('derives the date order of %s in region %s', (languageTag, regionCode, expectedFormat) => {
    expect(createFormatter(languageTag, regionCode).numericDateFormat).toBe(expectedFormat);
});

it.each([
    ['2027-01-05', '5 Jan'],
    ['2026-12-29', '29 Dec 2026'],
])('shows the year of %s only if it is not the current one', (date, expectedText) => {
    expect(createFormatter('en-GB', 'GB').formatCompactDate(date, '2027-01-12')).toBe(expectedText);
});

it.each([
    [-480, 'Jan 11, 2027, 6:30 PM (UTC−08:00)'],
    [0, 'Jan 12, 2027, 2:30 AM (UTC+00:00)'],
    [345, 'Jan 12, 2027, 8:15 AM (UTC+05:45)'],
])('formats an instant at an offset of %d minutes', (offsetMinutes, expectedText) => {
    const formatter = createFormatter('en-US', 'US', false);

    expect(formatter.formatDateTimeWithOffset('2027-01-12T02:30:00.000Z', offsetMinutes)).toBe(
        expectedText,
    );
});
