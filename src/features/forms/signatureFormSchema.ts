import { z } from 'zod';

import { i18n } from '../../i18n/i18n';
import { calculateAge, type CalendarDate } from '../../utils/dates';
import { isValidSignature, type SignatureStroke } from '../../utils/signature';
import { formatClientName, type Client } from '../clients/client';
import type { SignatureInput } from './signResponses';

/** Selects only the default signer: the age of consent varies by jurisdiction. */
const ADULT_AGE = 18;

export interface SignatureFormValues {
    isGuardian: boolean;
    clientName: string;
    guardianName: string;
    relationship: string;
    strokes: SignatureStroke[];
}

export const signatureFormSchema: z.ZodType<SignatureInput, SignatureFormValues> = z
    .object({
        isGuardian: z.boolean(),
        clientName: z.string().trim(),
        guardianName: z.string().trim(),
        relationship: z.string().trim(),
        strokes: z
            .custom<SignatureStroke[]>()
            .refine(isValidSignature, i18n.t('kiosk:signature.errors.strokes')),
    })
    .superRefine((values, context) => {
        const requiredNames = values.isGuardian
            ? (['guardianName', 'relationship'] as const)
            : (['clientName'] as const);
        for (const name of requiredNames) {
            if (values[name] === '') {
                const message = i18n.t(`kiosk:signature.errors.${name}`);
                context.addIssue({ code: 'custom', path: [name], message });
            }
        }
    })
    .transform(({ isGuardian, clientName, guardianName, relationship, strokes }) => ({
        strokes,
        signerName: isGuardian ? guardianName : clientName,
        signerRelationship: isGuardian ? relationship : null,
    }));

export function getDefaultSignatureValues(
    client: Pick<Client, 'firstName' | 'lastName' | 'dob'>,
    today: CalendarDate,
): SignatureFormValues {
    return {
        isGuardian: client.dob !== null && calculateAge(client.dob, today) < ADULT_AGE,
        clientName: formatClientName(client),
        guardianName: '',
        relationship: '',
        strokes: [],
    };
}
