import { z } from 'zod';

import type { InvoiceKind } from '../../database/tables/billing';
import { i18n } from '../../i18n/i18n';
import type { BillingServiceDetails } from './billingServiceRepository';
import { parseModifiers, parseProcedureCode } from './codes/procedureCode';
import { MAX_MODIFIER_COUNT, MAX_POINTER_COUNT, type VisitLine } from './invoice';
import { getMinPointerCount } from './invoiceValidation';
import { formatAmountInput, parseAmount } from './money';

export const amountSchema = z.string().transform((text, context) => {
    const result = parseAmount(text);
    if ('error' in result) {
        context.addIssue(i18n.t(`billing:errors.amount.${result.error}`, { text: text.trim() }));
        return z.NEVER;
    }
    return result.cents;
});

const cptSchema = z
    .string()
    .trim()
    .refine(
        (text) => text === '' || parseProcedureCode(text) !== null,
        i18n.t('billing:errors.cpt'),
    );

export const serviceFormSchema = z.object({
    description: z.string().trim().min(1, i18n.t('billing:errors.descriptionRequired')),
    cpt: cptSchema.transform(parseProcedureCode),
    feeCents: amountSchema,
});

type ServiceFormValues = z.input<typeof serviceFormSchema>;

export interface LineFormValues extends ServiceFormValues {
    modifiers: string;
    units: string;
    diagnosisCodes: string[];
}

export function createLineFormSchema(invoice: {
    kind: InvoiceKind;
    icd10: readonly string[];
}): z.ZodType<VisitLine, LineFormValues> {
    const pointerMessage = i18n.t('billing:errors.pointers', { max: MAX_POINTER_COUNT });
    return z
        .object({
            description: z.string().trim(),
            cpt: cptSchema
                .min(invoice.kind === 'superbill' ? 1 : 0, i18n.t('billing:errors.cptRequired'))
                .transform(parseProcedureCode),
            modifiers: z
                .string()
                .transform(parseModifiers)
                .pipe(
                    z.array(
                        z.string(),
                        i18n.t('billing:errors.modifiers', { max: MAX_MODIFIER_COUNT }),
                    ),
                ),
            units: z
                .string()
                .trim()
                .regex(/^0*[1-9]\d?$/, i18n.t('billing:errors.units'))
                .transform(Number),
            feeCents: amountSchema,
            diagnosisCodes: z
                .array(z.string())
                .min(getMinPointerCount(invoice), pointerMessage)
                .max(MAX_POINTER_COUNT, pointerMessage),
        })
        .refine(({ description, cpt }) => description !== '' || cpt !== null, {
            path: ['description'],
            error: i18n.t('billing:errors.descriptionRequired'),
        });
}

export function toServiceFormValues(service?: BillingServiceDetails): ServiceFormValues {
    return {
        description: service?.description ?? '',
        cpt: service?.cpt ?? '',
        feeCents: service ? formatAmountInput(service.feeCents) : '',
    };
}
