import { z } from 'zod';

import { NOTE_FORMATS, PROFESSIONS, type PracticeTable } from '../../database/tables/core';
import { i18n } from '../../i18n/i18n';

export type Practice = PracticeTable;

export const practiceProfileSchema = z.object({
    name: z.string().trim().min(1, i18n.t('practice:errors.nameRequired')),
    practitionerName: z.string().trim().min(1, i18n.t('practice:errors.practitionerNameRequired')),
    credentials: z.string().trim(),
    profession: z.enum(PROFESSIONS),
    defaultFormat: z.enum(NOTE_FORMATS),
});

export type PracticeProfile = z.infer<typeof practiceProfileSchema>;

/** "Dana Whitfield, LMT" */
export function formatSignerName(
    signer: Pick<Practice, 'practitionerName' | 'credentials'>,
): string {
    return [signer.practitionerName, signer.credentials].filter(Boolean).join(', ');
}
