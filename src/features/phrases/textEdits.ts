import type { Abbreviation } from './phrase';

type AbbreviationRule = Omit<Abbreviation, 'id'>;

export interface TextSelection {
    start: number;
    end: number;
}

export interface TextEdit {
    text: string;
    cursorIndex: number;
}

export interface Expansion extends TextEdit {
    /** The abbreviation followed by the typed space. */
    original: TextEdit;
}

const PUNCTUATED_TOKEN_PATTERN = /^([(["'“‘]*)(.*?)([)\]"'”’.,;:!?]*)$/;

function countCommonSuffix(first: string, second: string): number {
    const maxLength = Math.min(first.length, second.length);
    let length = 0;
    while (length < maxLength && first.at(-1 - length) === second.at(-1 - length)) {
        length += 1;
    }
    return length;
}

function findTokenStart(text: string, endIndex: number): number {
    let index = endIndex;
    while (index > 0 && /\S/.test(text.charAt(index - 1))) {
        index -= 1;
    }
    return index;
}

function normalizeApostrophes(text: string): string {
    return text.replaceAll('’', "'");
}

/** Punctuation around the abbreviation is kept: "(ROM)," gives "(range of motion),". */
function expandToken(token: string, rules: readonly AbbreviationRule[]): string | undefined {
    function findExpansion(text: string): string | undefined {
        const short = normalizeApostrophes(text);
        return rules.find((rule) => normalizeApostrophes(rule.short) === short)?.expansion;
    }
    const [, opening = '', word = '', closing = ''] = PUNCTUATED_TOKEN_PATTERN.exec(token) ?? [];
    const wordExpansion = findExpansion(word);
    return findExpansion(token) ?? (wordExpansion && opening + wordExpansion + closing);
}

/** Autocorrect replaces a token with another word. An accepted suggestion extends the token. */
function isAutocorrection(token: string, replacement: string): boolean {
    const extendsToken =
        replacement.length > token.length &&
        replacement.toLowerCase().startsWith(token.toLowerCase());
    return /^\S+$/.test(replacement) && !extendsToken;
}

/** Returns null unless the edit from `previousText` to `text` is a space after an abbreviation. */
export function expandAbbreviation(
    previousText: string,
    text: string,
    rules: readonly AbbreviationRule[],
): Expansion | null {
    const suffixLength = countCommonSuffix(previousText, text);
    const spaceIndex = text.length - suffixLength - 1;
    const tokenEnd = previousText.length - suffixLength;
    const tokenStart = findTokenStart(previousText, tokenEnd);
    const prefix = previousText.slice(0, tokenStart);
    if (text[spaceIndex] !== ' ' || !text.startsWith(prefix)) {
        return null;
    }

    const token = previousText.slice(tokenStart, tokenEnd);
    const editedToken = text.slice(tokenStart, spaceIndex);
    const suffix = previousText.slice(tokenEnd);
    const expandedToken = expandToken(token, rules);
    if (!expandedToken || (editedToken !== token && !isAutocorrection(token, editedToken))) {
        return null;
    }

    function buildEdit(word: string): TextEdit {
        return { text: `${prefix}${word} ${suffix}`, cursorIndex: tokenStart + word.length + 1 };
    }
    return { ...buildEdit(expandedToken), original: buildEdit(token) };
}

/** Returns null unless `text` is the result of one backspace directly after `expansion`. */
export function revertExpansion(expansion: Expansion, text: string): TextEdit | null {
    const { text: expandedText, cursorIndex, original } = expansion;
    const textAfterBackspace =
        expandedText.slice(0, cursorIndex - 1) + expandedText.slice(cursorIndex);
    return text === textAfterBackspace ? original : null;
}

/** Replaces `selection` with `phrase`, separated from the adjacent words by one space. */
export function insertPhrase(text: string, selection: TextSelection, phrase: string): TextEdit {
    const prefix = text.slice(0, selection.start);
    const suffix = text.slice(selection.end).replace(/^ /, '');
    const leadingSpace = /[^\s([]/.test(prefix.slice(-1)) ? ' ' : '';
    const trailingSpace = /^[.,;:!?)\]]/.test(suffix) ? '' : ' ';
    const textBeforeCursor = prefix + leadingSpace + phrase + trailingSpace;
    return { text: textBeforeCursor + suffix, cursorIndex: textBeforeCursor.length };
}
