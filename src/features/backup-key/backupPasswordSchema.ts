import { z } from 'zod';

import { i18n } from '../../i18n/i18n';

const MIN_PASSWORD_CODE_POINTS = 8;

const normalizedTextSchema = z.string().normalize('NFC');

export const backupPasswordSchema = z.object({
    password: z.string().min(1, i18n.t('backup:password.required')),
});

export const newBackupPasswordSchema = z
    .object({
        password: normalizedTextSchema.refine(
            (password) => [...password].length >= MIN_PASSWORD_CODE_POINTS,
            i18n.t('backup:password.tooShort'),
        ),
        repeatedPassword: normalizedTextSchema,
    })
    .refine(({ password, repeatedPassword }) => password === repeatedPassword, {
        path: ['repeatedPassword'],
        error: i18n.t('backup:password.mismatch'),
    });
