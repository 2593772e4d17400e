import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';

/** Every test fails on a console warning, an uncaught error or a request to another origin. */
export const test = baseTest.extend<{ app: AppPage; expectedConsoleMessage: RegExp | null }>({
    expectedConsoleMessage: [null, { option: true }],

    async app({ page, baseURL, expectedConsoleMessage }, runTest) {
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

        await runTest(new AppPage(page));

        expect(problems).toEqual([]);
    },
});

export { expect };
