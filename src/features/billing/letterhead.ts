import { runInTransaction, type DataContext } from '../../database/dataContext';
import type { PaperSize } from '../../database/tables/billing';
import { updatePractice } from '../practice/practiceRepository';
import { updateBillingSettings } from './billingSettingsRepository';

export interface Letterhead {
    letterheadText: string;
    paperSize: PaperSize;
}

export function saveLetterhead(
    context: DataContext,
    { letterheadText, paperSize }: Letterhead,
): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        await updatePractice(transactionContext, { letterheadText: letterheadText.trim() });
        await updateBillingSettings(transactionContext, { paperSize });
    });
}
