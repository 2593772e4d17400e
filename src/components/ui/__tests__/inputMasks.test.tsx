import { maskNumericDate, maskPhoneNumber } from '../inputMasks';

describe('maskNumericDate', () => {
    function typeDate(keystrokes: string) {
        return [...keystrokes].reduce(
            (text, key) => maskNumericDate(text + key, text, 'MM/DD/YYYY'),
            '',
        );
    }

    it.each([
        ['03141985', '03/14/1985'],
        ['03/14/1985', '03/14/1985'],
        ['3/4/1985', '3/4/1985'],
        ['03-14-1985', '03-14-1985'],
    ])('turns the keystrokes %s into %s', (keystrokes, expectedText) => {
        expect(typeDate(keystrokes)).toBe(expectedText);
    });

    it('does not shift digits after a deletion in the middle', () => {
        expect(maskNumericDate('03/1/1985', '03/14/1985', 'MM/DD/YYYY')).toBe('03/1/1985');
    });
});

describe('maskPhoneNumber', () => {
    it.each([
        ['5035550142', 'US', '(503) 555-0142'],
        ['+447700900123', 'US', '+447700900123'],
        ['503555014299', 'US', '503555014299'],
        ['5035550142', 'GB', '5035550142'],
    ])('formats %s in region %s as %s', (text, regionCode, expectedText) => {
        expect(maskPhoneNumber(text, regionCode)).toBe(expectedText);
    });
});
