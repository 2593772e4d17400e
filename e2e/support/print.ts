import { readFile } from 'node:fs/promises';

import { test } from '@playwright/test';

import type { AppPage } from './AppPage';
import { startDownload } from './fileTransfer';

const RENDER_TIMEOUT_MS = 120_000;

export async function enterPdfPassword(app: AppPage, password: string) {
    await app.pressControl('switch', 'Protect with a password');
    await app.page.getByLabel('PDF password', { exact: true }).fill(password);
}

/** From the print options. Resolves when the first page is drawn. */
export async function openPdfPreview(app: AppPage) {
    await app.pressButton('Preview PDF');
    await app.page
        .locator('canvas[aria-label="PDF page 1"][aria-busy=false]')
        .waitFor({ timeout: RENDER_TIMEOUT_MS });
}

/** From the print options, previews and shares the PDF. `fileName` keeps it in artifacts/. */
export async function exportPdf(app: AppPage, fileName?: string) {
    await openPdfPreview(app);
    const download = await startDownload(app, 'Share');
    const path = fileName ? `artifacts/documents/${fileName}` : test.info().outputPath('note.pdf');
    await download.saveAs(path);
    return readFile(path);
}
