/** The group captures a valid surrogate pair, which is kept. */
const SURROGATE_OR_NUL_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Removes NUL, at which SQLite's text functions stop, and lone surrogates, which UTF-8 lacks. */
export function sanitizeText(text: string): string {
    return text.replace(SURROGATE_OR_NUL_PATTERN, '$1');
}
