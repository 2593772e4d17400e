import { z } from 'zod';

import { i18n } from '../../i18n/i18n';
import { addDays, type CalendarDate } from '../../utils/dates';
import {
    DOCUMENT_LAYOUTS,
    OPTIONAL_SECTIONS,
    type DateRange,
    type DocumentRequest,
    type OptionalSection,
} from './documentRequest';
import type { PrintSource } from './printSource';

export const MIN_PASSWORD_LENGTH = 8;
/** The PDF standard ignores the bytes of a password beyond this count. */
const MAX_PASSWORD_BYTE_COUNT = 127;
const DEFAULT_RANGE_DAY_COUNT = 90;

function findPasswordError(password: string): string | null {
    if (password !== password.trim()) {
        return i18n.t('print:password.outerSpace');
    }
    if ([...password].length < MIN_PASSWORD_LENGTH) {
        return i18n.t('print:password.tooShort', { minLength: MIN_PASSWORD_LENGTH });
    }
    const byteCount = new TextEncoder().encode(password).length;
    return byteCount > MAX_PASSWORD_BYTE_COUNT ? i18n.t('print:password.tooLong') : null;
}

export const printOptionsSchema = z
    .object({
        scope: z.enum(['source', 'dateRange', 'fullRecord']),
        range: z.object({ startDate: z.iso.date(), endDate: z.iso.date() }),
        layout: z.enum(DOCUMENT_LAYOUTS),
        includedSections: z.array(z.enum(OPTIONAL_SECTIONS)),
        isProtected: z.boolean(),
        password: z.string(),
    })
    .superRefine(({ isProtected, password }, context) => {
        const message = isProtected ? findPasswordError(password) : null;
        if (message !== null) {
            context.addIssue({ code: 'custom', path: ['password'], message });
        }
    });

export type PrintOptions = z.infer<typeof printOptionsSchema>;

export function getRecentRange(today: CalendarDate, dayCount: number): DateRange {
    return { startDate: addDays(today, 1 - dayCount), endDate: today };
}

/** A date range discloses only notes and measures unless the user adds more. */
export function getDefaultSections(scope: PrintOptions['scope']): OptionalSection[] {
    return scope === 'fullRecord' ? [...OPTIONAL_SECTIONS] : [];
}

export function getDefaultPrintOptions(
    source: PrintSource | null,
    today: CalendarDate,
): PrintOptions {
    const scope = source === null ? 'fullRecord' : 'source';
    return {
        scope,
        range: getRecentRange(today, DEFAULT_RANGE_DAY_COUNT),
        layout: 'clinical',
        includedSections: getDefaultSections(scope),
        isProtected: false,
        password: '',
    };
}

export function buildDocumentRequest(
    clientId: string,
    source: PrintSource | null,
    { scope, range, layout, includedSections }: PrintOptions,
): DocumentRequest {
    if (scope === 'source' && source !== null) {
        return source.type === 'note'
            ? { type: 'note', clientId, noteId: source.id, layout }
            : { type: 'invoice', clientId, invoiceId: source.id };
    }
    const request = { type: 'record', clientId, layout, includedSections } as const;
    return scope === 'dateRange' ? { ...request, range } : request;
}
