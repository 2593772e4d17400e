import type { FileChooser } from '@playwright/test';

import type { AppPage } from './AppPage';

export type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

/** Presses a button that opens the file dialog, and selects `files` in it. */
export async function chooseFiles(app: AppPage, buttonName: string, files: ChosenFiles) {
    const pendingChooser = app.page.waitForEvent('filechooser');
    await app.pressButton(buttonName);
    await (await pendingChooser).setFiles(files);
}

/** Presses a button that starts a download, and resolves to that download. */
export async function startDownload(app: AppPage, buttonName: string) {
    const pendingDownload = app.page.waitForEvent('download');
    await app.pressButton(buttonName);
    return pendingDownload;
}
