import type { DataContext } from '../../database/dataContext';
import type { PaperSize } from '../../database/tables/billing';
import { getDateFormatter, type DateFormatter } from '../../utils/dateFormatter';
import { getToday, type CalendarDate } from '../../utils/dates';
import { getBillingSettings } from '../billing/billingSettingsRepository';
import type { Client } from '../clients/client';
import { getClient } from '../clients/clientRepository';
import { getPractice } from '../practice/practiceRepository';
import { readImageUri } from './documentImages';
import type { Letterhead } from './templates/letterhead';

/** What every part of one document shares. */
export interface DocumentContext extends DataContext {
    client: Client;
    letterhead: Letterhead;
    paperSize: PaperSize;
    formatter: DateFormatter;
    today: CalendarDate;
}

export async function createDocumentContext(
    context: DataContext,
    clientId: string,
): Promise<DocumentContext> {
    const practice = await getPractice(context);
    const { licenceText, paperSize } = await getBillingSettings(context);
    const logoUri = await readImageUri(context, practice.logoFileId);
    return {
        ...context,
        client: await getClient(context, clientId),
        letterhead: { ...practice, licenceText, logoUri },
        paperSize,
        formatter: getDateFormatter(context.services.locale),
        today: getToday(context.services.clock),
    };
}
