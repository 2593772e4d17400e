import { expect, test, type Page, type ViewportSize } from '@playwright/test';

import { SAMPLE_PASSCODE } from '../../dev/sample-practice/sampleCredentials';
import { findAccessibilityViolations } from './accessibility';

type AccessibleName = string | RegExp;
type ColorScheme = 'light' | 'dark';
type Role = Parameters<Page['getByRole']>[0];

export interface CaptureOptions {
    includesDarkTheme?: boolean;
    /** Runs axe-core on each captured state. */
    checksAccessibility?: boolean;
}

/** Tuesday 12 January 2027, twelve minutes before Maya Okafor's appointment. */
const START_TIME = '2027-01-12T10:18:00';
const LOAD_TIMEOUT_MS = 180_000;
const RENDER_DELAY_MS = 250;
const HIDDEN_TOAST_STYLE = '[data-testid=toast] { display: none !important; }';

/** Drives the preview by role and accessible name, as a screen reader user would. */
export class AppPage {
    constructor(
        readonly page: Page,
        private readonly captureOptions: CaptureOptions = {},
    ) {}

    /** `query` holds the preview's URL parameters, such as "data=empty". */
    async openPreview(query: string) {
        await this.page.goto(`/?${query}&startTime=${START_TIME}`);
        await this.page.getByRole('button').first().waitFor({ timeout: LOAD_TIMEOUT_MS });
    }

    async openSamplePractice(extraQuery = '') {
        await this.openPreview(`data=sample&${extraQuery}`);
        await this.enterPasscode();
        await this.getControl('tab', 'Clients').waitFor();
    }

    getControl(role: Role, name: AccessibleName) {
        return this.page.getByRole(role, { name, exact: true });
    }

    /** Ignores the screens that are mounted beneath the current one. */
    getText(text: AccessibleName) {
        return this.page.getByText(text).filter({ visible: true });
    }

    /** If several controls match, presses the last, which is the one in the topmost overlay. */
    async pressControl(role: Role, name: AccessibleName) {
        await this.getControl(role, name).last().click();
    }

    async pressButton(name: AccessibleName) {
        await this.pressControl('button', name);
    }

    async fillField(label: AccessibleName, text: string) {
        await this.getControl('textbox', label).or(this.getControl('searchbox', label)).fill(text);
    }

    async enterPasscode(passcode = SAMPLE_PASSCODE) {
        for (const digit of passcode) {
            await this.pressButton(digit);
        }
    }

    async tapSlider(name: AccessibleName, value: number, maxValue = 10) {
        const slider = this.getControl('slider', name);
        const { width, height } = (await slider.boundingBox())!;
        const thumbWidth = 18;
        const x = thumbWidth / 2 + ((width - thumbWidth) * value) / maxValue;
        await slider.click({ position: { x, y: height / 2 } });
    }

    async openClientFile(clientName: string, tabLabel?: string) {
        await this.pressControl('tab', 'Clients');
        await this.fillField('Search name, phone or email', clientName);
        await this.pressButton(new RegExp(`^${clientName},`));
        if (tabLabel !== undefined) {
            await this.pressControl('tab', new RegExp(`^${tabLabel}`));
        }
    }

    async openSettingsPage(title: string) {
        await this.pressControl('tab', 'Settings');
        await this.pressButton(title);
    }

    /** Presses Back until the main tabs are visible. On a tablet they always are. */
    async returnToMainTabs() {
        while (!(await this.getControl('tab', 'Settings').isVisible())) {
            await this.pressButton('Back');
        }
    }

    async resizeWindow(viewport: ViewportSize) {
        await this.page.setViewportSize(viewport);
        await this.page.waitForTimeout(RENDER_DELAY_MS);
    }

    /**
     * Saves `<name>-<theme>-<project>.png`. `name` is "<screen>-<state>". A toast
     * outlasts several test steps, so it is hidden unless `showsToast` is set.
     */
    async captureScreenshots(name: string, { showsToast = false } = {}) {
        const { includesDarkTheme, checksAccessibility } = this.captureOptions;
        const style = showsToast ? undefined : HIDDEN_TOAST_STYLE;
        const colorSchemes: ColorScheme[] = includesDarkTheme ? ['dark', 'light'] : ['light'];
        for (const colorScheme of colorSchemes) {
            await this.page.emulateMedia({ colorScheme });
            await this.page.waitForTimeout(RENDER_DELAY_MS);
            const fileName = `${name}-${colorScheme}-${test.info().project.name}.png`;
            await this.page.screenshot({ path: `artifacts/screenshots/${fileName}`, style });
        }
        if (checksAccessibility) {
            const violations = await findAccessibilityViolations(this.page);
            expect.soft(violations, `Accessibility violations in ${name}`).toEqual([]);
        }
    }
}
