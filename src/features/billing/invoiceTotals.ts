import { sumValues } from '../../utils/arrays';

const THOUSANDTHS_PER_PERCENT = 1_000;
const RATE_DENOMINATOR = 100 * THOUSANDTHS_PER_PERCENT;

export interface Tax {
    label: string;
    /** Thousandths of a percent: 9.975% is 9975. */
    rateThousandths: number;
    /** Whether fees already include the tax. */
    isIncluded: boolean;
}

export interface InvoiceTotals {
    /** The sum of units × fee. It equals `totalCents` unless tax is added. */
    subtotalCents: number;
    taxCents: number;
    totalCents: number;
}

interface PricedLine {
    units: number;
    feeCents: number;
}

export function calculateLineCents({ units, feeCents }: PricedLine): number {
    return units * feeCents;
}

/** Tax is rounded half up, once, on the subtotal. */
export function calculateTotals(lines: readonly PricedLine[], tax: Tax | null): InvoiceTotals {
    const subtotalCents = sumValues(lines.map(calculateLineCents));
    if (tax === null) {
        return { subtotalCents, taxCents: 0, totalCents: subtotalCents };
    }
    const divisor = RATE_DENOMINATOR + (tax.isIncluded ? tax.rateThousandths : 0);
    const taxCents = Math.round((subtotalCents * tax.rateThousandths) / divisor);
    return { subtotalCents, taxCents, totalCents: subtotalCents + (tax.isIncluded ? 0 : taxCents) };
}

/** Parses a percentage below 100 with up to three decimals into thousandths, or returns null. */
export function parseTaxRate(text: string): number | null {
    const numberText = text.replace('%', '').replace(',', '.').trim();
    return /^(\d{1,2}\.?|\d{0,2}\.\d{1,3})$/.test(numberText)
        ? Math.round(Number(numberText) * THOUSANDTHS_PER_PERCENT)
        : null;
}

/** "9.975" */
export function formatTaxRate(rateThousandths: number): string {
    return String(rateThousandths / THOUSANDTHS_PER_PERCENT);
}

/** "HST 13%" */
export function formatTaxLabel({ label, rateThousandths }: Tax): string {
    return `${label} ${formatTaxRate(rateThousandths)}%`;
}
