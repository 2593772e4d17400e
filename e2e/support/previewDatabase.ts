import type { DatabaseFault } from '../../dev/services/faultInjection';
import type { AppPage } from './AppPage';

export async function setDatabaseFault({ page }: AppPage, fault: DatabaseFault | null) {
    await page.evaluate((value) => {
        previewDatabase.fault = value;
    }, fault);
}

/** Bypasses the app, as corruption or tampering would. */
export async function executeStatement({ page }: AppPage, sql: string) {
    await page.evaluate((text) => previewDatabase.connection.executeStatement(text, []), sql);
}
