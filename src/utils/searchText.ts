/** Lowercase letters that Unicode does not decompose into a base letter and a diacritic. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
};

const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const APOSTROPHE_PATTERN = /['’‘ʼ`]/g;
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;

/** The folding that the search index applies before its tokenizer removes accents. */
export function foldSearchText(text: string): string {
    return text
        .toLowerCase()
        .replace(APOSTROPHE_PATTERN, '')
        .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Removes differences of case, accents, apostrophes, hyphens and spacing. */
export function normalizeSearchText(text: string): string {
    return foldSearchText(text)
        .normalize('NFD')
        .replace(DIACRITIC_PATTERN, '')
        .normalize('NFC')
        .replace(/[\s,-]+/g, ' ')
        .trim();
}

export function extractDigits(text: string): string {
    return text.replace(/\D/g, '');
}

const PHONE_QUERY_PATTERN = /^[\d\s+()./\p{Pd}\p{Cf}]+$/u;
const MIN_PHONE_QUERY_DIGIT_COUNT = 3;
/** A suffix of this length excludes the country code and the trunk prefix. */
const PHONE_SUFFIX_LENGTH = 8;

/** Returns the digits to find in a stored phone number, or null if `text` is not a number. */
export function parsePhoneQuery(text: string): string | null {
    const digits = extractDigits(text);
    if (!PHONE_QUERY_PATTERN.test(text) || digits.length < MIN_PHONE_QUERY_DIGIT_COUNT) {
        return null;
    }
    return digits.replace(/^0/, '').slice(-PHONE_SUFFIX_LENGTH);
}
