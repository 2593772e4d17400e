import { STARTER_DIAGNOSES } from '../../src/features/billing/codes/starterDiagnoses';
import type { InvoiceLine, InvoiceSnapshot } from '../../src/features/billing/invoice';
import { toPaymentColumns } from '../../src/features/billing/invoiceRow';
import { calculateTotals } from '../../src/features/billing/invoiceTotals';
import type { GeneratedVisit, GeneratorContext } from './generatorContext';

const DIAGNOSIS_CODES = Object.keys(STARTER_DIAGNOSES);
const SUPERBILL_PROBABILITY = 0.3;
const PAYMENT_PROBABILITY = 0.97;

export function addInvoiceRows(
    { random, rows, practice }: GeneratorContext,
    { client, date, start }: GeneratedVisit,
    invoiceNumber: number,
): void {
    const { name, practitionerName, credentials, letterheadText, npi, taxId } = practice;
    const { id: clientId, firstName, lastName, dob, address, phone, insuranceMemberId } = client;
    const licenceText = '';
    const snapshot: InvoiceSnapshot = {
        practice: { name, practitionerName, credentials, letterheadText, npi, taxId, licenceText },
        client: { firstName, lastName, dob, address, phone, insuranceMemberId },
        tax: null,
    };
    const isSuperbill = random.generateBoolean(SUPERBILL_PROBABILITY);
    const line: InvoiceLine = {
        serviceDate: date,
        description: 'Hands-on treatment, 15 minutes',
        cpt: isSuperbill ? '97140' : null,
        modifiers: [],
        units: random.generateInteger(2, 4),
        feeCents: random.selectItem([2500, 3000, 3500]),
        diagnosisCodes: isSuperbill ? random.selectItems(DIAGNOSIS_CODES, 3) : [],
    };
    const totals = calculateTotals([line], null);
    const amountCents = random.generateBoolean(PAYMENT_PROBABILITY) ? totals.totalCents : 0;
    const id = random.generateUuid();
    rows.invoice.push({
        id,
        clientId,
        number: invoiceNumber,
        kind: isSuperbill ? 'superbill' : 'receipt',
        serviceDate: date,
        issueDate: date,
        currencyCode: 'USD',
        placeOfService: isSuperbill ? '11' : null,
        icd10: JSON.stringify(line.diagnosisCodes),
        lines: JSON.stringify([line]),
        memo: '',
        snapshot: JSON.stringify(snapshot),
        ...totals,
        ...toPaymentColumns({ amountCents, date, method: 'card' }),
    });
    rows.auditEvent.push({ type: 'invoiceIssued', clientId, recordId: id, occurredAt: start });
}
