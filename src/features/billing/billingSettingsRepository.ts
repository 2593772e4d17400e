import { runInTransaction, type DataContext } from '../../database/dataContext';
import type { PaperSize } from '../../database/tables/billing';
import type { DeviceLocale } from '../../services/system';
import type { Tax } from './invoiceTotals';

const LETTER_PAPER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export interface BillingSettings {
    /** Licence or registration numbers, one per line, in the user's wording. */
    licenceText: string;
    signatureFileId: string | null;
    /** ISO 4217. */
    currencyCode: string;
    tax: Tax | null;
    paperSize: PaperSize;
}

function getDefaultSettings({ currencyCode, regionCode }: DeviceLocale): BillingSettings {
    return {
        licenceText: '',
        signatureFileId: null,
        currencyCode: currencyCode ?? 'USD',
        tax: null,
        paperSize: LETTER_PAPER_REGIONS.includes(regionCode ?? 'US') ? 'letter' : 'a4',
    };
}

export async function getBillingSettings({
    database,
    services,
}: DataContext): Promise<BillingSettings> {
    const row = await database
        .selectFrom('billingSettings')
        .select(['licenceText', 'signatureFileId', 'currencyCode', 'tax', 'paperSize'])
        .executeTakeFirst();
    if (row === undefined) {
        return getDefaultSettings(services.locale);
    }
    return { ...row, tax: row.tax === null ? null : (JSON.parse(row.tax) as Tax) };
}

export function updateBillingSettings(
    context: DataContext,
    changes: Partial<BillingSettings>,
): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        const settings = { ...(await getBillingSettings(transactionContext)), ...changes };
        const columns = { ...settings, tax: settings.tax && JSON.stringify(settings.tax) };
        await transactionContext.database
            .insertInto('billingSettings')
            .values({ id: 1, ...columns })
            .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
            .execute();
    });
}
