import { z } from 'zod';

import { i18n } from '../../i18n/i18n';

const MAX_MINUTES = 600;
const MINUTES_PATTERN = /^(\d+ ?(m|mins?|minutes?)?)?$/i;
const INVALID_MESSAGE = i18n.t('notes:visit.minutesInvalid', { maxMinutes: MAX_MINUTES });

export const COMMON_TREATMENT_MINUTES = [15, 20, 30, 45, 60, 75, 90];

/** Empty text parses to null. */
export const treatmentMinutesSchema = z.object({
    minutes: z
        .string()
        .trim()
        .regex(MINUTES_PATTERN, INVALID_MESSAGE)
        .transform((text) => (text === '' ? null : parseInt(text, 10)))
        .pipe(z.number().min(1, INVALID_MESSAGE).max(MAX_MINUTES, INVALID_MESSAGE).nullable()),
});
