import type { DataContext } from '../../src/database/dataContext';
import type { InvoiceDraft, InvoiceLine } from '../../src/features/billing/invoice';
import { issueInvoice } from '../../src/features/billing/issueInvoice';

/** 97140 × 2 at 60.00. */
export function buildInvoiceLine(line: Partial<InvoiceLine> = {}): InvoiceLine {
    return {
        serviceDate: '2027-01-05',
        description: 'Hands-on treatment',
        cpt: '97140',
        modifiers: [],
        units: 2,
        feeCents: 6000,
        diagnosisCodes: [],
        ...line,
    };
}

/** By default an unpaid superbill of 120.00, whose line points to the first code of `icd10`. */
export function createTestInvoice(
    context: DataContext,
    clientId: string,
    draft: Partial<InvoiceDraft> = {},
) {
    const icd10 = draft.icd10 ?? [];
    return issueInvoice(context, {
        clientId,
        kind: 'superbill',
        lines: [buildInvoiceLine({ diagnosisCodes: icd10.slice(0, 1) })],
        icd10,
        placeOfService: draft.kind === 'receipt' ? null : '11',
        memo: '',
        payment: null,
        ...draft,
    });
}
