import { calculateTotals, parseTaxRate } from '../invoiceTotals';

describe('calculateTotals', () => {
    it('sums units × fee when there is no tax', () => {
        const lines = [
            { units: 2, feeCents: 6000 },
            { units: 3, feeCents: 1999 },
        ];

        expect(calculateTotals(lines, null)).toEqual({
            subtotalCents: 17997,
            taxCents: 0,
            totalCents: 17997,
        });
    });

    it('adds tax and rounds half a cent up', () => {
        const tax = { label: 'QST', rateThousandths: 9975, isIncluded: false };

        expect(calculateTotals([{ units: 1, feeCents: 10000 }], tax)).toEqual({
            subtotalCents: 10000,
            taxCents: 998,
            totalCents: 10998,
        });
    });

    it('extracts included tax without changing the total', () => {
        const tax = { label: 'GST', rateThousandths: 10000, isIncluded: true };

        expect(calculateTotals([{ units: 1, feeCents: 9500 }], tax)).toEqual({
            subtotalCents: 9500,
            taxCents: 864,
            totalCents: 9500,
        });
    });
});

describe('parseTaxRate', () => {
    it.each([
        ['13', 13000],
        ['9,975 %', 9975],
        ['1.005', 1005],
        ['100', null],
        ['9.9751', null],
        ['', null],
    ])('reads %j as %j', (text, expectedRate) => {
        expect(parseTaxRate(text)).toBe(expectedRate);
    });
});
