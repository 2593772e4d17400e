import type { ZodSafeParseResult } from 'zod';

import { createLineFormSchema, type LineFormValues } from '../lineFormSchema';
import { DEFAULT_PAYMENT_INPUT, parsePaymentInput, type PaymentInput } from '../paymentInput';
import {
    createBillingDetailsSchema,
    type BillingDetailsFormValues,
} from '../settings/billingDetailsSchema';

function listInvalidFields(result: ZodSafeParseResult<unknown>) {
    return result.error?.issues.map((issue) => issue.path.join('.'));
}

describe('the line form', () => {
    const values: LineFormValues = {
        description: ' Massage ',
        cpt: 'g0283',
        modifiers: 'gp 59',
        units: '2',
        feeCents: '60,5',
        diagnosisCodes: ['M54.2'],
    };
    const superbillSchema = createLineFormSchema({ kind: 'superbill', icd10: ['M54.2'] }, 'USD');

    it('normalises valid input', () => {
        expect(superbillSchema.parse(values)).toEqual({
            description: 'Massage',
            cpt: 'G0283',
            modifiers: ['GP', '59'],
            units: 2,
            feeCents: 6050,
            diagnosisCodes: ['M54.2'],
        });
    });

    it.each([
        ['cpt', ''],
        ['cpt', '9714'],
        ['modifiers', 'G'],
        ['units', '0'],
        ['units', '1.5'],
        ['feeCents', '1,200'],
        ['diagnosisCodes', []],
    ])('rejects %s %j on a superbill', (name, value) => {
        const result = superbillSchema.safeParse({ ...values, [name]: value });

        expect(listInvalidFields(result)).toEqual([name]);
    });

    it('requires a description on a receipt line without a code', () => {
        const schema = createLineFormSchema({ kind: 'receipt', icd10: [] }, 'USD');

        const result = schema.safeParse({ ...values, description: '', cpt: '' });

        expect(listInvalidFields(result)).toEqual(['description']);
    });
});

describe('the billing details form', () => {
    const values: BillingDetailsFormValues = {
        npi: '1234 567-893',
        taxId: ' ',
        licenceText: '',
        currencyCode: 'CAD',
        chargesTax: true,
        taxLabel: 'HST',
        taxRate: '13%',
        isTaxIncluded: false,
        nextNumber: '0042',
    };
    const schema = createBillingDetailsSchema(41);

    it('normalises valid input', () => {
        expect(schema.parse(values)).toEqual({
            npi: '1234567893',
            taxId: null,
            licenceText: '',
            currencyCode: 'CAD',
            tax: { label: 'HST', rateThousandths: 13000, isIncluded: false },
            nextNumber: 42,
        });
    });

    it('ignores the tax fields while tax is off', () => {
        expect(schema.parse({ ...values, chargesTax: false, taxRate: 'x' }).tax).toBeNull();
    });

    it.each([
        ['npi', '1234567890'],
        ['taxLabel', ' '],
        ['taxRate', '130'],
        ['nextNumber', '41'],
        ['nextNumber', '1e3'],
    ])('rejects %s %j', (name, value) => {
        expect(listInvalidFields(schema.safeParse({ ...values, [name]: value }))).toEqual([name]);
    });
});

describe('parsePaymentInput', () => {
    function parsePayment(input: Partial<PaymentInput>) {
        const invoice = { totalCents: 12000, currencyCode: 'USD' };
        return parsePaymentInput({ ...DEFAULT_PAYMENT_INPUT, ...input }, invoice, '2027-01-05');
    }

    it('uses the total and the default date for a full payment', () => {
        expect(parsePayment({ amountText: '50' })).toEqual({
            payment: { amountCents: 12000, date: '2027-01-05', method: 'card' },
        });
    });

    it('reads the amount of a part payment', () => {
        const { payment } = parsePayment({ status: 'partlyPaid', amountText: '$50' });

        expect(payment?.amountCents).toBe(5000);
    });

    it('rejects a part payment above the total', () => {
        expect(parsePayment({ status: 'partlyPaid', amountText: '120.01' })).toEqual({
            payment: null,
            error: 'The amount paid is more than the total.',
        });
    });
});
