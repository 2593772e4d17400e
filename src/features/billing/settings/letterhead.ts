import { runInTransaction, type DataContext } from '../../../database/dataContext';
import type { PaperSize } from '../../../database/tables/billing';
import { i18n } from '../../../i18n/i18n';
import { joinDetails } from '../../../utils/text';
import { updatePractice } from '../../practice/practiceRepository';
import { updateBillingSettings } from '../billingSettingsRepository';

export interface LetterheadSettings {
    letterheadText: string;
    paperSize: PaperSize;
}

/** "NPI 1234567893 · Oregon licence 24817" */
export function formatProviderNumbers({
    npi,
    licenceText,
}: {
    npi: string | null;
    licenceText: string;
}): string {
    const npiText = npi && `${i18n.t('billing:settings.npi')} ${npi}`;
    return joinDetails([npiText, ...licenceText.split('\n')]);
}

export function saveLetterhead(
    context: DataContext,
    { letterheadText, paperSize }: LetterheadSettings,
): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        await updatePractice(transactionContext, { letterheadText: letterheadText.trim() });
        await updateBillingSettings(transactionContext, { paperSize });
    });
}
