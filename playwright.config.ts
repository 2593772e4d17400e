import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/server/chromium';
import type { TestOptions } from './e2e/support/test';

const port = process.env.PREVIEW_PORT ?? '8081';
const baseURL = `http://localhost:${port}`;

const PHONE_VIEWPORT = { width: 390, height: 844 };

const SCREENSHOT_PROJECTS = {
    phone: { captureOptions: { includesDarkTheme: true, checksAccessibility: true } },
    tablet: { viewport: { width: 1180, height: 820 }, captureOptions: { includesDarkTheme: true } },
    'large-text': { fontScale: 2 },
    'small-phone': { viewport: { width: 320, height: 568 } },
    'tablet-portrait': { viewport: { width: 820, height: 1180 } },
};

export default defineConfig<TestOptions>({
    outputDir: 'artifacts/test-results',
    reporter: 'list',
    workers: 2,
    retries: process.env.CI ? 1 : 0,
    timeout: 240_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL,
        actionTimeout: 20_000,
        viewport: PHONE_VIEWPORT,
        hasTouch: true,
        locale: 'en-US',
        timezoneId: 'America/Los_Angeles',
        launchOptions: { executablePath: findChromiumPath(), args: ['--disable-gpu'] },
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
        ...Object.entries(SCREENSHOT_PROJECTS).map(([name, use]) => ({
            name,
            testDir: 'e2e/screenshots',
            testMatch: '*.screenshots.ts',
            use,
        })),
    ],
    webServer: {
        command: `npm run dev -- --port ${port}`,
        url: baseURL,
        reuseExistingServer: !process.env.CI,
        timeout: 180_000,
    },
});
