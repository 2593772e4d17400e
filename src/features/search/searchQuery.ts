import { foldSearchText, parsePhoneQuery } from '../../utils/searchText';

const TOKEN_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const SPINAL_SEGMENT_PATTERN = /^([ctls])(\d{1,2}) \1?(\d{1,2})$/;

/** Consecutive tokens. The last one matches as a prefix. */
type Phrase = string[];

export interface SearchQuery {
    /** A record matches if it contains, for every term, one of that term's phrases. */
    terms: Phrase[][];
    phoneDigits: string | null;
}

/** "C5/6" and "C5-C6" name the same segment, so each also finds the other. */
function listEquivalentPhrases(phrase: Phrase): Phrase[] {
    const [, region, upperLevel, lowerLevel] = SPINAL_SEGMENT_PATTERN.exec(phrase.join(' ')) ?? [];
    if (lowerLevel === undefined) {
        return [phrase];
    }
    return [
        [`${region}${upperLevel}`, lowerLevel],
        [`${region}${upperLevel}`, `${region}${lowerLevel}`],
    ];
}

/** Returns null if `text` contains no letter or digit. */
export function parseSearchQuery(text: string): SearchQuery | null {
    const terms = foldSearchText(text)
        .split(/[\s,]+/)
        .map((term): Phrase => term.match(TOKEN_PATTERN) ?? [])
        .filter((phrase) => phrase.length > 0)
        .map(listEquivalentPhrases);
    return terms.length === 0 ? null : { terms, phoneDigits: parsePhoneQuery(text) };
}

/** Tokens contain no quotation mark, and quoting makes FTS5 read operators as text. */
export function buildMatchExpression({ terms }: SearchQuery): string {
    return terms
        .map((phrases) => `(${phrases.map((phrase) => `"${phrase.join(' ')}"*`).join(' OR ')})`)
        .join(' AND ');
}
