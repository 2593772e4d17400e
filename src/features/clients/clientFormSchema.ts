import { z } from 'zod';

import { i18n } from '../../i18n/i18n';
import type { CalendarDate } from '../../utils/dates';
import {
    formatNumericDate,
    parseNumericDate,
    type NumericDateFormat,
} from '../../utils/numericDate';
import { extractDigits } from '../../utils/searchText';
import type { ClientDetails } from './client';

export const MAX_REBOOK_DAYS = 730;
const MIN_PHONE_DIGIT_COUNT = 5;
const EARLIEST_BIRTH_DATE = '1900-01-01';

export type ClientFormValues = Record<keyof ClientDetails, string>;

export function isValidPhoneNumber(text: string): boolean {
    return extractDigits(text).length >= MIN_PHONE_DIGIT_COUNT;
}

export function isValidEmailAddress(text: string): boolean {
    return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text);
}

export function isValidBirthDate(date: CalendarDate, today: CalendarDate): boolean {
    return date >= EARLIEST_BIRTH_DATE && date <= today;
}

export function isValidRebookDays(text: string): boolean {
    return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_REBOOK_DAYS;
}

/** A blank field becomes null. */
const optionalText = z
    .string()
    .trim()
    .transform((text) => text || null);

export function createClientFormSchema(
    dateFormat: NumericDateFormat,
    today: CalendarDate,
): z.ZodType<ClientDetails, ClientFormValues> {
    const birthDate = z
        .string()
        .transform((text) => parseNumericDate(text, dateFormat))
        .pipe(
            z
                .string(i18n.t('clients:errors.dobFormat', { dateFormat }))
                .refine((date) => isValidBirthDate(date, today), i18n.t('clients:errors.dobRange')),
        );
    const phone = z.string().refine(isValidPhoneNumber, i18n.t('clients:errors.phone'));
    const email = z.string().refine(isValidEmailAddress, i18n.t('clients:errors.email'));
    const rebookDays = z
        .string()
        .refine(isValidRebookDays, i18n.t('clients:errors.rebookDays', { max: MAX_REBOOK_DAYS }))
        .transform(Number);

    return z
        .object({
            firstName: z.string().trim(),
            lastName: z.string().trim(),
            dob: optionalText.pipe(birthDate.nullable()),
            phone: optionalText.pipe(phone.nullable()),
            email: optionalText.pipe(email.nullable()),
            address: optionalText,
            emergencyContact: optionalText,
            insuranceMemberId: optionalText,
            alert: optionalText,
            rebookDays: optionalText.pipe(rebookDays.nullable()),
        })
        .refine(({ firstName, lastName }) => firstName !== '' || lastName !== '', {
            path: ['firstName'],
            error: i18n.t('clients:errors.nameRequired'),
        });
}

export function toClientFormValues(
    details: Partial<ClientDetails>,
    dateFormat: NumericDateFormat,
): ClientFormValues {
    return {
        firstName: details.firstName ?? '',
        lastName: details.lastName ?? '',
        dob: details.dob ? formatNumericDate(details.dob, dateFormat) : '',
        phone: details.phone ?? '',
        email: details.email ?? '',
        address: details.address ?? '',
        emergencyContact: details.emergencyContact ?? '',
        insuranceMemberId: details.insuranceMemberId ?? '',
        alert: details.alert ?? '',
        rebookDays: details.rebookDays?.toString() ?? '',
    };
}
