import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/server/chromium';

const port = process.env.PREVIEW_PORT ?? '8081';
const baseURL = `http://localhost:${port}`;

const VIEWPORTS = {
    phone: { width: 390, height: 844 },
    tablet: { width: 1180, height: 820 },
    'small-phone': { width: 320, height: 568 },
    'tablet-portrait': { width: 820, height: 1180 },
};

export default defineConfig({
    outputDir: 'artifacts/test-results',
    reporter: 'list',
    workers: 2,
    timeout: 240_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL,
        actionTimeout: 20_000,
        viewport: VIEWPORTS.phone,
        hasTouch: true,
        locale: 'en-US',
        timezoneId: 'America/Los_Angeles',
        launchOptions: { executablePath: findChromiumPath(), args: ['--disable-gpu'] },
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
        ...Object.entries(VIEWPORTS).map(([name, viewport]) => ({
            name,
            testDir: 'e2e/screenshots',
            testMatch: '*.screenshots.ts',
            use: { viewport },
        })),
    ],
    webServer: {
        command: `npm run dev -- --port ${port}`,
        url: baseURL,
        reuseExistingServer: !process.env.CI,
        timeout: 180_000,
    },
});
