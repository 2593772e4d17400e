import Mustache from 'mustache';

import type { documents } from '../../../i18n/en/documents';
import { i18n } from '../../../i18n/i18n';
import { escapeMarkup } from '../../../utils/escapeMarkup';

/** The `documents` catalogue. In a long record, i18n.t for each fixed label is measurably slow. */
export function getLabels(): typeof documents {
    return i18n.getResourceBundle(i18n.language, 'documents');
}

/**
 * `{{name}}` is escaped. Use `{{{name}}}` only for the output of another template, whose name ends
 * in "Html" or "Svg". Every template can read the `documents` catalogue as `labels`.
 */
export function renderTemplate(template: string, view: object): string {
    const labels = getLabels();
    return Mustache.render(template, { labels, ...view }, undefined, { escape: escapeMarkup });
}
