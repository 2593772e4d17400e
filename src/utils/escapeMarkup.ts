import Mustache from 'mustache';

/** For HTML and SVG. `Mustache.escape` alone also escapes "/" and "=", which enlarges data URIs. */
export function escapeMarkup(value: unknown): string {
    return String(value).replace(/[&<>"']/g, Mustache.escape);
}
