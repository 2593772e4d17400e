import { z } from 'zod';

import { i18n } from '../../i18n/i18n';
import type { ClientName } from '../clients/client';
import type { Practice } from '../practice/practice';

const PLACEHOLDER_PATTERN = /\{+\s*(name|practice|me)\s*\}+/gi;

export const rebookingTemplateSchema = z
    .string()
    .trim()
    .min(1, i18n.t('schedule:settings.templateRequired'))
    .refine(
        (template) => !/[{}]/.test(template.replace(PLACEHOLDER_PATTERN, '')),
        i18n.t('schedule:settings.unknownPlaceholder'),
    );

/** Replaces {name}, {practice} and {me}, in any letter case. */
export function buildRebookingMessage(
    template: string,
    client: ClientName,
    practice: Pick<Practice, 'name' | 'practitionerName'>,
): string {
    const values: Record<string, string> = {
        name: client.firstName || client.lastName,
        practice: practice.name,
        me: practice.practitionerName,
    };
    return template.replace(
        PLACEHOLDER_PATTERN,
        (placeholder, key: string) => values[key.toLowerCase()] ?? placeholder,
    );
}
