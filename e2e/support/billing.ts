import type { AppPage } from './AppPage';

/** Fills the fields of the service sheet, by label, and adds the line to the last visit. */
export async function addInvoiceLine(app: AppPage, fields: Record<string, string>) {
    await app.pressButton(/^Add service/);
    for (const [label, text] of Object.entries(fields)) {
        await app.fillField(label, text);
    }
    await app.pressButton('Add to invoice');
}
