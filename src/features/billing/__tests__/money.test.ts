import fc from 'fast-check';

import { formatAmountInput, formatMoney, parseAmount } from '../money';

describe('parseAmount', () => {
    it.each([
        ['60', 6000],
        ['60.5', 6050],
        ['60,50', 6050],
        ['60.', 6000],
        ['.5', 50],
        ['0', 0],
        ['19.99', 1999],
        ['$1,200.00', 120000],
        ['1.200,00', 120000],
        ['1\u202f200,50', 120050],
        ["1'200.50", 120050],
        ['1,20,000.00', 12000000],
        ['1,200,000', 120000000],
        ['６０', 6000],
    ])('reads %j as %i cents', (text, expectedCents) => {
        expect(parseAmount(text, 'USD')).toEqual({ cents: expectedCents });
    });

    it.each([
        ['85 €', 'EUR'],
        ['chf 85', 'CHF'],
        ['$85', 'CAD'],
        ['C$85', 'CAD'],
        [' CA$ 85 ', 'CAD'],
        ['R$85', 'BRL'],
    ])('reads %j in %s', (text, currencyCode) => {
        expect(parseAmount(text, currencyCode)).toEqual({ cents: 8500 });
    });

    it.each(['€60', 'CA$60', '60 GBP', '$60 CAD', '60 min'])('rejects %j in USD', (text) => {
        expect(parseAmount(text, 'USD')).toEqual({ error: 'otherCurrency' });
    });

    it.each(['1,200', '1.200', '$60.500'])('reports %j as ambiguous', (text) => {
        expect(parseAmount(text, 'USD')).toEqual({ error: 'ambiguous' });
    });

    it.each(['', '$', '.', 'sixty', '-60', '6o', '1e3', '1.2.3', '60 50', '1,200,50', '0.125'])(
        'reports %j as invalid',
        (text) => {
            expect(parseAmount(text, 'USD')).toEqual({ error: 'invalid' });
        },
    );

    it('reports ten million as too large', () => {
        expect(parseAmount('10000000', 'USD')).toEqual({ error: 'tooLarge' });
    });

    it('reads back every amount that the app formats', () => {
        const currencyCodes = fc.constantFrom('USD', 'EUR', 'CHF', 'INR', 'AED');
        fc.assert(
            fc.property(fc.nat(999_999_999), currencyCodes, (cents, currencyCode) => {
                expect(parseAmount(formatAmountInput(cents), currencyCode)).toEqual({ cents });
                expect(parseAmount(formatMoney(cents, currencyCode), currencyCode)).toEqual({
                    cents,
                });
            }),
            { seed: 7 },
        );
    });
});

describe('formatMoney', () => {
    it.each([
        ['USD', '$1,200.50'],
        ['CAD', '$1,200.50'],
        ['GBP', '£1,200.50'],
        ['EUR', '€1,200.50'],
    ])('formats %s as %s', (currencyCode, expectedText) => {
        expect(formatMoney(120050, currencyCode)).toBe(expectedText);
    });
});
