// Renders the app icons and splash images from assets/icons/mark.svg.
import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../dev/server/chromium.js';

const ICON_DIRECTORY = 'assets/icons';
const ICON_BACKGROUND =
    'radial-gradient(circle at 100% 100%, #FD826466, #FD826400 60%), linear-gradient(#F4F6F8, #D9E0E8)';
const MONOCHROME = { color: '#FFFFFF', accentColor: '#FFFFFF' };

const IMAGES = [
    { name: 'icon', markPercent: 64, background: ICON_BACKGROUND },
    { name: 'adaptive-foreground', markPercent: 44 },
    { name: 'adaptive-monochrome', markPercent: 44, ...MONOCHROME },
    { name: 'notification', markPercent: 92, size: 96, ...MONOCHROME },
    { name: 'splash-light', markPercent: 72 },
    { name: 'splash-dark', markPercent: 72, color: '#EDF0F3' },
];

const markSvg = await readFile(`${ICON_DIRECTORY}/mark.svg`, 'utf8');
const browser = await chromium.launch({ executablePath: findChromiumPath() });

for (const image of IMAGES) {
    const { size = 1024, background = 'none', color = '#0D0D0D', accentColor = '#E26D31' } = image;
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
        <style>
            body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
            svg { width: ${image.markPercent}%; color: ${color} }
            .accent { fill: ${accentColor} }
        </style>
        ${markSvg}`);
    await page.screenshot({ path: `${ICON_DIRECTORY}/${image.name}.png`, omitBackground: true });
}

await browser.close();
