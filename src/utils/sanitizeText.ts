/** With the `u` flag, the surrogate range matches no half of a valid pair. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/gu;

/** Removes NUL, at which SQLite's text functions stop, and lone surrogates, which UTF-8 lacks. */
export function sanitizeText(text: string): string {
    return text.replace(UNSTORABLE_CHARACTER_PATTERN, '');
}
