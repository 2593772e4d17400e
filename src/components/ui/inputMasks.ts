import { formatWithMask, type MaskArray } from 'react-native-mask-input';

import type { NumericDateFormat } from '../../utils/numericDate';
import { extractDigits } from '../../utils/searchText';

const NORTH_AMERICAN_REGION_CODES = ['US', 'CA'];
const NORTH_AMERICAN_NUMBER_PATTERN = /^[2-9]\d{9}$/;

function applyMask(text: string, template: string): string {
    const mask: MaskArray = [...template].map((symbol) => (/[A-Z]/.test(symbol) ? /\d/ : symbol));
    return formatWithMask({ text, mask }).masked;
}

/** Inserts separators while digits are appended. Any other edit, such as "3/4/1985", is kept. */
export function maskNumericDate(
    text: string,
    previousText: string,
    format: NumericDateFormat,
): string {
    const maskedText = applyMask(text, format);
    const appendsDigits =
        text.startsWith(previousText) && /^\d+$/.test(text.slice(previousText.length));
    const isLossless =
        maskedText.startsWith(previousText) && extractDigits(maskedText) === extractDigits(text);
    return appendsDigits && isLossless ? maskedText : text;
}

/** Formats a complete North American number. Any other text is kept, so no digit is dropped. */
export function maskPhoneNumber(text: string, regionCode: string | null): string {
    const isNorthAmericanNumber =
        NORTH_AMERICAN_REGION_CODES.includes(regionCode ?? '') &&
        NORTH_AMERICAN_NUMBER_PATTERN.test(text);
    return isNorthAmericanNumber ? applyMask(text, '(DDD) DDD-DDDD') : text;
}
