import { normalizeSearchText } from '../../utils/searchText';
import type { SearchQuery } from './searchQuery';

/** Splitting on a capturing group yields separators at even indexes and words at odd ones. */
const WORD_PATTERN = /([\p{L}\p{M}\p{N}'’]+)/u;
const LEADING_WORD_COUNT = 4;
const SNIPPET_WORD_COUNT = 24;

export interface TextSegment {
    text: string;
    isMatch: boolean;
}

function createWordMatcher({ terms }: SearchQuery): (word: string) => boolean {
    const prefixes = terms.flat(2).map(normalizeSearchText);
    return (word) => {
        const normalizedWord = normalizeSearchText(word);
        return prefixes.some((prefix) => normalizedWord.startsWith(prefix));
    };
}

function mergeSegments(segments: TextSegment[]): TextSegment[] {
    const mergedSegments: TextSegment[] = [];
    for (const segment of segments.filter(({ text }) => text !== '')) {
        const previousSegment = mergedSegments.at(-1);
        if (previousSegment?.isMatch === segment.isMatch) {
            previousSegment.text += segment.text;
        } else {
            mergedSegments.push(segment);
        }
    }
    return mergedSegments;
}

/** The words around the first match in `text`, or its first words if nothing matches. */
export function buildSnippet(text: string, query: SearchQuery): TextSegment[] {
    const isMatchingWord = createWordMatcher(query);
    const isMatchingPart = (part: string, index: number): boolean =>
        index % 2 === 1 && isMatchingWord(part);

    const parts = text.replace(/\s+/g, ' ').split(WORD_PATTERN);
    const matchIndex = parts.findIndex(isMatchingPart);
    const startIndex = Math.max(1, matchIndex - 2 * LEADING_WORD_COUNT);
    const endIndex = startIndex + 2 * SNIPPET_WORD_COUNT;

    return mergeSegments([
        { text: startIndex > 1 ? '…' : (parts[0] ?? ''), isMatch: false },
        ...parts.slice(startIndex, endIndex).map((part, offset) => ({
            text: part,
            isMatch: isMatchingPart(part, startIndex + offset),
        })),
        { text: endIndex < parts.length ? '…' : '', isMatch: false },
    ]);
}

export function hasMatch(segments: TextSegment[]): boolean {
    return segments.some((segment) => segment.isMatch);
}
