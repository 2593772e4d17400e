import { runInTransaction, type DataContext } from '../../../database/dataContext';
import type { Practice } from '../../practice/practice';
import { getPractice, updatePractice } from '../../practice/practiceRepository';
import {
    getBillingSettings,
    updateBillingSettings,
    type BillingSettings,
} from '../billingSettingsRepository';
import {
    getInvoiceSequence,
    setNextInvoiceNumber,
    type InvoiceSequence,
} from '../invoiceSequenceRepository';

/** Everything on the billing page of Settings. It spans three tables. */
export type BillingDetails = Pick<Practice, 'npi' | 'taxId'> & BillingSettings & InvoiceSequence;

export type BillingDetailChanges = Omit<
    BillingDetails,
    'signatureFileId' | 'paperSize' | 'lastNumber'
>;

export async function getBillingDetails(context: DataContext): Promise<BillingDetails> {
    const { npi, taxId } = await getPractice(context);
    return {
        npi,
        taxId,
        ...(await getBillingSettings(context)),
        ...(await getInvoiceSequence(context)),
    };
}

export function saveBillingDetails(
    context: DataContext,
    { npi, taxId, nextNumber, ...settings }: BillingDetailChanges,
): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        await updatePractice(transactionContext, { npi, taxId });
        await updateBillingSettings(transactionContext, settings);
        await setNextInvoiceNumber(transactionContext, nextNumber);
    });
}
