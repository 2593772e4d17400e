import dayjs from 'dayjs';

import { saveBillingService } from '../../src/features/billing/billingServiceRepository';
import type { InvoiceDraft } from '../../src/features/billing/invoice';
import { voidInvoice } from '../../src/features/billing/invoiceRepository';
import { calculateTotals } from '../../src/features/billing/invoiceTotals';
import { issueInvoice } from '../../src/features/billing/issueInvoice';
import type { SampleClientKey } from './sampleClients';
import { addSampleLetterhead } from './sampleLetterhead';
import { createBackdatedContext, type SamplePractice, type SampleVisit } from './samplePractice';

const MINUTES_FROM_START_TO_ISSUE = 75;

const SERVICES = {
    fullSession: { description: 'Massage, 60 minutes', cpt: null, feeCents: 12000 },
    longSession: { description: 'Massage, 90 minutes', cpt: null, feeCents: 16500 },
    timedUnit: { description: 'Hands-on treatment, 15 minutes', cpt: '97140', feeCents: 3000 },
};

interface SampleInvoice {
    clientKey: SampleClientKey;
    /** The invoice is issued after the last of these visits. */
    visitIndexes: number[];
    /** An invoice with diagnoses is a superbill. */
    icd10?: string[];
    /** Defaults to the total. */
    paidCents?: number;
    isVoid?: boolean;
}

const SAMPLE_INVOICES: SampleInvoice[] = [
    { clientKey: 'maya', visitIndexes: [0, 1, 2, 3], icd10: ['M54.2', 'G44.209'] },
    { clientKey: 'maya', visitIndexes: [4] },
    { clientKey: 'tom', visitIndexes: [0], paidCents: 0, isVoid: true },
    { clientKey: 'tom', visitIndexes: [0] },
    { clientKey: 'tom', visitIndexes: [1], paidCents: 6000 },
    { clientKey: 'tom', visitIndexes: [2], paidCents: 0 },
    { clientKey: 'elena', visitIndexes: [0, 1, 2], icd10: ['M25.511'] },
    { clientKey: 'jonas', visitIndexes: [3] },
];

function buildDraft(
    { visitIndexes, icd10 = [], paidCents }: SampleInvoice,
    { clientId, date }: SampleVisit,
    visits: SampleVisit[],
): InvoiceDraft {
    const isSuperbill = icd10.length > 0;
    const lines = visits
        .filter((visit) => visit.clientId === clientId && visitIndexes.includes(visit.visitIndex))
        .map((visit) => ({
            ...(isSuperbill ? SERVICES.timedUnit : SERVICES.fullSession),
            units: isSuperbill ? 4 : 1,
            serviceDate: visit.date,
            modifiers: [],
            diagnosisCodes: icd10,
        }));
    const amountCents = paidCents ?? calculateTotals(lines, null).totalCents;
    return {
        clientId,
        kind: isSuperbill ? 'superbill' : 'receipt',
        lines,
        icd10,
        placeOfService: isSuperbill ? '11' : null,
        memo: isSuperbill ? 'Referred by Dr. Helen Marsh.' : '',
        payment: { amountCents, date, method: 'card' },
    };
}

export async function addSampleInvoices({ context, visits }: SamplePractice): Promise<void> {
    await addSampleLetterhead(context);
    for (const service of Object.values(SERVICES)) {
        await saveBillingService(context, service);
    }

    for (const visit of visits) {
        const issueTime = dayjs(visit.start).add(MINUTES_FROM_START_TO_ISSUE, 'minute');
        const issueContext = createBackdatedContext(context, issueTime.toDate());
        const samples = SAMPLE_INVOICES.filter(
            ({ clientKey, visitIndexes }) =>
                clientKey === visit.clientKey && visitIndexes.at(-1) === visit.visitIndex,
        );
        for (const sample of samples) {
            const invoice = await issueInvoice(issueContext, buildDraft(sample, visit, visits));
            if (sample.isVoid) {
                await voidInvoice(issueContext, invoice.id);
            }
        }
    }
}
