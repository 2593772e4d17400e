import { z } from 'zod';

import { i18n } from '../../i18n/i18n';
import type { BillingServiceDetails } from './billingServiceRepository';
import { parseModifiers, parseProcedureCode } from './codes/procedureCode';
import { MAX_MODIFIER_COUNT, MAX_POINTER_COUNT, type VisitLine } from './invoice';
import { getMinPointerCount, type LineConstraints } from './invoiceValidation';
import { formatAmountInput, parseAmount } from './money';

export function createAmountSchema(currencyCode: string): z.ZodType<number, string> {
    return z.string().transform((text, context) => {
        const result = parseAmount(text, currencyCode);
        if ('error' in result) {
            const values = { text: text.trim(), currencyCode };
            context.addIssue(i18n.t(`billing:errors.amount.${result.error}`, values));
            return z.NEVER;
        }
        return result.cents;
    });
}

const cptSchema = z
    .string()
    .trim()
    .refine(
        (text) => text === '' || parseProcedureCode(text) !== null,
        i18n.t('billing:errors.cpt'),
    );

type ServiceFormValues = Record<keyof BillingServiceDetails, string>;

export function createServiceFormSchema(
    currencyCode: string,
): z.ZodType<BillingServiceDetails, ServiceFormValues> {
    return z.object({
        description: z.string().trim().min(1, i18n.t('billing:errors.descriptionRequired')),
        cpt: cptSchema.transform(parseProcedureCode),
        feeCents: createAmountSchema(currencyCode),
    });
}

export interface LineFormValues extends ServiceFormValues {
    modifiers: string;
    units: string;
    diagnosisCodes: string[];
}

export function createLineFormSchema(
    invoice: LineConstraints,
    currencyCode: string,
): z.ZodType<VisitLine, LineFormValues> {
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
            feeCents: createAmountSchema(currencyCode),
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
