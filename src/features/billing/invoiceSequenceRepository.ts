import { runInTransaction, type DataContext } from '../../database/dataContext';
import type { InvoiceSequenceTable } from '../../database/tables/billing';
import { i18n } from '../../i18n/i18n';
import { UserFacingError } from '../../utils/UserFacingError';

const MAX_INVOICE_NUMBER = 999_999_999;

export type InvoiceSequence = Omit<InvoiceSequenceTable, 'id'>;

export async function getInvoiceSequence({ database }: DataContext): Promise<InvoiceSequence> {
    const sequence = await database
        .selectFrom('invoiceSequence')
        .select(['lastNumber', 'nextNumber'])
        .executeTakeFirst();
    return sequence ?? { lastNumber: 0, nextNumber: 1 };
}

async function writeSequence({ database }: DataContext, sequence: InvoiceSequence): Promise<void> {
    await database
        .insertInto('invoiceSequence')
        .values({ id: 1, ...sequence })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(sequence))
        .execute();
}

/** Returns the message for an unusable `nextNumber`, or null. */
export function findNextNumberError({ lastNumber, nextNumber }: InvoiceSequence): string | null {
    if (!Number.isInteger(nextNumber) || nextNumber < 1 || nextNumber > MAX_INVOICE_NUMBER) {
        return i18n.t('billing:errors.numberInvalid');
    }
    return nextNumber > lastNumber
        ? null
        : i18n.t('billing:errors.numberUsed', { lastNumber, minNumber: lastNumber + 1 });
}

/** Rejects with a UserFacingError unless `nextNumber` exceeds every number issued so far. */
export function setNextInvoiceNumber(context: DataContext, nextNumber: number): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        const sequence = { ...(await getInvoiceSequence(transactionContext)), nextNumber };
        const errorMessage = findNextNumberError(sequence);
        if (errorMessage !== null) {
            throw new UserFacingError(errorMessage);
        }
        await writeSequence(transactionContext, sequence);
    });
}

/** Raises `lastNumber` and `nextNumber` to those of `minimum`. Neither decreases. */
export async function advanceInvoiceSequence(
    transactionContext: DataContext,
    minimum: InvoiceSequence,
): Promise<void> {
    const { lastNumber, nextNumber } = await getInvoiceSequence(transactionContext);
    if (minimum.lastNumber > lastNumber || minimum.nextNumber > nextNumber) {
        await writeSequence(transactionContext, {
            lastNumber: Math.max(lastNumber, minimum.lastNumber),
            nextNumber: Math.max(nextNumber, minimum.nextNumber),
        });
    }
}

/** Call it in the transaction that inserts the invoice. */
export async function allocateInvoiceNumber(transactionContext: DataContext): Promise<number> {
    const { nextNumber } = await getInvoiceSequence(transactionContext);
    await writeSequence(transactionContext, { lastNumber: nextNumber, nextNumber: nextNumber + 1 });
    return nextNumber;
}
