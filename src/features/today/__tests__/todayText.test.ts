import { describePain, formatCountdown } from '../todayText';

describe('formatCountdown', () => {
    it.each([
        ['10:00', 'Now'],
        ['10:18', 'Now'],
        ['10:30', 'Next · in 12 min'],
        ['12:18', 'Next · in 2 h'],
        ['13:15', 'In 2 h 57 min'],
    ])('describes a start at %s as %j at 10:18', (time, expectedText) => {
        expect(formatCountdown(`2027-01-12T${time}:00Z`, '2027-01-12T10:18:00Z')).toBe(
            expectedText,
        );
    });
});

describe('describePain', () => {
    it.each([
        [7, 0, 'Pain went from 7 to 0.'],
        [0, 0, 'Pain stayed at 0.'],
        [5, null, 'Pain was 5 before the last visit.'],
        [null, 0, 'Pain was 0 after the last visit.'],
        [null, null, null],
    ])('describes the scores %j and %j', (painBefore, painAfter, expectedText) => {
        expect(describePain({ painBefore, painAfter })).toBe(expectedText);
    });
});
