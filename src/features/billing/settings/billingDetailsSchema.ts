import { z } from 'zod';

import { i18n } from '../../../i18n/i18n';
import { isValidNpi } from '../codes/npi';
import { findNextNumberError } from '../invoiceSequenceRepository';
import { formatTaxRate, parseTaxRate } from '../invoiceTotals';
import type { BillingDetailChanges } from './billingDetails';

const fieldsSchema = z.object({
    npi: z
        .string()
        .transform((text) => text.replace(/[\s-]/g, '') || null)
        .refine((npi) => npi === null || isValidNpi(npi), i18n.t('billing:errors.npi')),
    taxId: z.string().transform((text) => text.trim() || null),
    licenceText: z.string().trim(),
    currencyCode: z.string(),
    chargesTax: z.boolean(),
    taxLabel: z.string().trim(),
    taxRate: z.string().transform(parseTaxRate),
    isTaxIncluded: z.boolean(),
    nextNumber: z.string().transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : 0)),
});

export type BillingDetailsFormValues = z.input<typeof fieldsSchema>;

export function createBillingDetailsSchema(
    lastNumber: number,
): z.ZodType<BillingDetailChanges, BillingDetailsFormValues> {
    return fieldsSchema
        .refine(({ chargesTax, taxLabel }) => !chargesTax || taxLabel !== '', {
            path: ['taxLabel'],
            error: i18n.t('billing:errors.taxLabel'),
        })
        .refine(({ chargesTax, taxRate }) => !chargesTax || taxRate !== null, {
            path: ['taxRate'],
            error: i18n.t('billing:errors.taxRate'),
        })
        .superRefine(({ nextNumber }, context) => {
            const message = findNextNumberError({ lastNumber, nextNumber });
            if (message !== null) {
                context.addIssue({ code: 'custom', path: ['nextNumber'], message });
            }
        })
        .transform(({ chargesTax, taxLabel, taxRate, isTaxIncluded, ...details }) => ({
            ...details,
            tax:
                chargesTax && taxRate !== null
                    ? { label: taxLabel, rateThousandths: taxRate, isIncluded: isTaxIncluded }
                    : null,
        }));
}

export function toBillingDetailsFormValues(
    details: BillingDetailChanges,
): BillingDetailsFormValues {
    const { tax } = details;
    return {
        npi: details.npi ?? '',
        taxId: details.taxId ?? '',
        licenceText: details.licenceText,
        currencyCode: details.currencyCode,
        chargesTax: tax !== null,
        taxLabel: tax?.label ?? '',
        taxRate: tax ? formatTaxRate(tax.rateThousandths) : '',
        isTaxIncluded: tax?.isIncluded ?? false,
        nextNumber: String(details.nextNumber),
    };
}
