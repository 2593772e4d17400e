import { createBirthDateParser, createVisitDateParser } from '../cellParsers';
import { detectDateOrder } from '../importedDate';

const TODAY = '2027-01-12';

describe('a birth date cell', () => {
    const parseDate = createBirthDateParser('dayFirst', TODAY);

    it.each([
        '1985-03-04',
        '1985/3/4',
        '19850304',
        '1985-03-04T23:30:00-08:00',
        '04/03/1985',
        '4.3.85',
        '4/3/1985 12:00:00 AM',
        '04-Mar-85',
        '4th of March 1985',
        'March 4th, 1985',
        'Monday, Mar. 4, 1985',
        '31110',
    ])('%j is 4 March 1985', (text) => {
        expect(parseDate(text)).toBe('1985-03-04');
    });

    it.each([
        ['12/1/27', '2027-01-12'],
        ['13/1/27', '1927-01-13'],
    ])('%j is not in the future', (text, expectedDate) => {
        expect(parseDate(text)).toBe(expectedDate);
    });

    it.each(['0/0/00', '--03-14', '1604-03-14', '0000-03-14', 'March 14', '14/03'])(
        '%j holds no date',
        (text) => {
            expect(parseDate(text)).toBeNull();
        },
    );

    it.each(['30/02/1985', '1985', 'March 1985', '2030-01-01', '1850-01-01', 'soon', '4/3/198'])(
        '%j is invalid',
        (text) => {
            expect(parseDate(text)).toBeUndefined();
        },
    );
});

describe('a last visit cell', () => {
    it('is invalid if its two-digit year is in the future', () => {
        expect(createVisitDateParser('dayFirst', TODAY)('13/1/27')).toBeUndefined();
    });
});

describe('detectDateOrder', () => {
    it.each([
        ['25/04/1990', 'dayFirst'],
        ['04/25/1990', 'monthFirst'],
    ])('takes the order of the whole file from %s', (text, order) => {
        expect(detectDateOrder(['03/04/1985', text], TODAY)).toEqual({ order });
    });

    it('returns an order if both orders give the same dates', () => {
        expect(detectDateOrder(['1985-03-04', '5/5/1990', ''], TODAY).order).not.toBeNull();
    });

    it.each([
        ['both orders fit', ['03/04/1985', '1/2/1990']],
        ['the dates contradict each other', ['25/04/1990', '04/25/1990', '03/04/1985']],
    ])('returns exampleText and no order if %s', (_condition, texts) => {
        expect(detectDateOrder(texts, TODAY)).toEqual({ order: null, exampleText: '03/04/1985' });
    });
});
