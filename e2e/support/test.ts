import { test as baseTest, expect } from '@playwright/test';

import { AppPage, type CaptureOptions } from './AppPage';
import { emulateFontScale } from './fontScale';

export interface TestOptions {
    captureOptions: CaptureOptions;
    expectedConsoleMessage: RegExp | null;
    fontScale: number;
}

/** Every test fails on a console warning, an uncaught error or a request to another origin. */
export const test = baseTest.extend<TestOptions & { app: AppPage }>({
    captureOptions: [{}, { option: true }],
    expectedConsoleMessage: [null, { option: true }],
    fontScale: [1, { option: true }],

    async app({ page, baseURL, captureOptions, expectedConsoleMessage, fontScale }, runTest) {
        const problems: string[] = [];
        page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack}`));
        page.on('console', (message) => {
            const isProblem = ['warning', 'error'].includes(message.type());
            if (isProblem && !expectedConsoleMessage?.test(message.text())) {
                problems.push(`Console ${message.type()}: ${message.text()}`);
            }
        });
        page.on('request', (request) => {
            if (request.url().startsWith('http') && !request.url().startsWith(baseURL!)) {
                problems.push(`Request to another origin: ${request.url()}`);
            }
        });

        if (fontScale !== 1) {
            await emulateFontScale(page, fontScale);
        }

        await runTest(new AppPage(page, captureOptions));

        expect(problems).toEqual([]);
    },
});

export { expect };
