import { runInTransaction, type DataContext } from '../../database/dataContext';
import { getToday } from '../../utils/dates';
import { UserFacingError } from '../../utils/UserFacingError';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import type { Client } from '../clients/client';
import { getClient } from '../clients/clientRepository';
import type { Practice } from '../practice/practice';
import { getPractice } from '../practice/practiceRepository';
import { getBillingSettings, type BillingSettings } from './billingSettingsRepository';
import type { Invoice, InvoiceDraft, InvoiceSnapshot } from './invoice';
import { toInvoice, toPaymentColumns } from './invoiceRow';
import { allocateInvoiceNumber } from './invoiceSequenceRepository';
import { calculateTotals } from './invoiceTotals';
import { findDraftError } from './invoiceValidation';

function buildSnapshot(
    { name, practitionerName, credentials, letterheadText, npi, taxId }: Practice,
    { licenceText, tax }: BillingSettings,
    { firstName, lastName, dob, address, phone, insuranceMemberId }: Client,
): InvoiceSnapshot {
    return {
        practice: { name, practitionerName, credentials, letterheadText, npi, taxId, licenceText },
        client: { firstName, lastName, dob, address, phone, insuranceMemberId },
        tax,
    };
}

/** Assigns the next number and stores the invoice with the current practice and client details. */
export async function issueInvoice(context: DataContext, draft: InvoiceDraft): Promise<Invoice> {
    const errorMessage = findDraftError(draft);
    if (errorMessage !== null) {
        throw new UserFacingError(errorMessage);
    }
    const { clientId, kind, placeOfService, memo } = draft;
    const lines = [...draft.lines].sort((first, second) =>
        first.serviceDate.localeCompare(second.serviceDate),
    );
    const issueDate = getToday(context.services.clock);

    return runInTransaction(context, async (transactionContext) => {
        const practice = await getPractice(transactionContext);
        const settings = await getBillingSettings(transactionContext);
        const client = await getClient(transactionContext, clientId);
        const row = await transactionContext.database
            .insertInto('invoice')
            .values({
                id: context.services.cryptography.createUuid(),
                number: await allocateInvoiceNumber(transactionContext),
                clientId,
                kind,
                placeOfService,
                memo,
                issueDate,
                serviceDate: lines.at(-1)?.serviceDate ?? issueDate,
                currencyCode: settings.currencyCode,
                logoFileId: practice.logoFileId,
                signatureFileId: settings.signatureFileId,
                icd10: JSON.stringify(draft.icd10),
                lines: JSON.stringify(lines),
                snapshot: JSON.stringify(buildSnapshot(practice, settings, client)),
                ...calculateTotals(lines, settings.tax),
                ...toPaymentColumns(draft.payment),
            })
            .returningAll()
            .executeTakeFirstOrThrow();
        await recordAuditEvent(transactionContext, {
            type: 'invoiceIssued',
            clientId,
            recordId: row.id,
        });
        return toInvoice(row);
    });
}
