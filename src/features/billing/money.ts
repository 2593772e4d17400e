const CENTS_PER_UNIT = 100;
const MAX_AMOUNT_CENTS = 999_999_999;

type AmountError = 'invalid' | 'ambiguous' | 'otherCurrency' | 'tooLarge';

/** A symbol with an optional country prefix ("CA$"), or an ISO 4217 code. */
const CURRENCY = String.raw`(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3})`;
const CURRENCY_AFFIX_PATTERN = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'giu');
/** "1,200" and "1.200" are a thousand and two hundred in some regions, and 1.20 in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Captures the integer part, its group separator and a fraction after a different separator. */
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d{0,2}))?$/;

/** "CAD", "$", "C$" and "CA$" all denote CAD. */
function denotesCurrency(affix: string, currencyCode: string): boolean {
    const localSymbol = formatMoney(0, currencyCode).replace(/[\d\s.,]/g, '');
    const sign = /\p{Sc}/u.exec(localSymbol)?.[0] ?? localSymbol;
    const prefixedSigns = [0, 1, 2].map((length) => currencyCode.slice(0, length) + sign);
    return [currencyCode, localSymbol, ...prefixedSigns].includes(affix.toUpperCase());
}

/** Accepts a decimal point or comma, group separators, and the symbol or code of `currencyCode`. */
export function parseAmount(
    text: string,
    currencyCode: string,
): { cents: number } | { error: AmountError } {
    const normalizedText = text.normalize('NFKC').trim();
    const numberText = normalizedText.replace(CURRENCY_AFFIX_PATTERN, '').trim();
    if (AMBIGUOUS_PATTERN.test(numberText)) {
        return { error: 'ambiguous' };
    }
    const [, integerPart = '', groupSeparator, decimalSeparator, fraction = ''] =
        AMOUNT_PATTERN.exec(numberText) ?? [];
    const hasDigits = integerPart !== '' || fraction !== '';
    if (!hasDigits || (groupSeparator !== undefined && groupSeparator === decimalSeparator)) {
        return { error: 'invalid' };
    }
    const affixes = normalizedText.match(CURRENCY_AFFIX_PATTERN) ?? [];
    if (!affixes.every((affix) => denotesCurrency(affix, currencyCode))) {
        return { error: 'otherCurrency' };
    }
    const cents = Number(integerPart.replace(/\D/g, '') + fraction.padEnd(2, '0'));
    return cents > MAX_AMOUNT_CENTS ? { error: 'tooLarge' } : { cents };
}

/** "1200.00", for a text field. */
export function formatAmountInput(cents: number): string {
    return (cents / CENTS_PER_UNIT).toFixed(2);
}

const formatterCache = new Map<string, Intl.NumberFormat>();

function createFormatter(currencyCode: string): Intl.NumberFormat {
    // An ISO 4217 code starts with its region, where the symbol needs no prefix: "$", not "CA$".
    return new Intl.NumberFormat(`en-${currencyCode.slice(0, 2)}`, {
        style: 'currency',
        currency: currencyCode,
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
    });
}

/** "$1,200.00". Independent of the device's locale, so that a reprint matches the original. */
export function formatMoney(cents: number, currencyCode: string): string {
    const formatter = formatterCache.get(currencyCode) ?? createFormatter(currencyCode);
    formatterCache.set(currencyCode, formatter);
    return formatter.format(cents / CENTS_PER_UNIT);
}
