import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface Fiber {
    type: unknown;
    return: Fiber | null;
    memoizedProps: TextProps | null;
}

/** Runs in the page. Scales each Text and TextInput up to its `maxFontSizeMultiplier`. */
function observeTextElements(fontScale: number) {
    const selector = '[class*="css-text"]';

    // react-native-web omits the scaling props from the DOM, so they are read from React's tree.
    function getTextProps(element: HTMLElement) {
        const [, hostFiber] = Object.entries(element).find(([key]) => key.includes('reactFiber'))!;
        let props: TextProps = {};
        let fiber = (hostFiber as Fiber).return;
        while (fiber !== null && typeof fiber.type !== 'string') {
            props = { ...fiber.memoizedProps, ...props };
            fiber = fiber.return;
        }
        return props;
    }

    function scaleElements(elements: HTMLElement[]) {
        // Nested text inherits its sizes, so all sizes are read before any is written.
        const measurements = elements.map((element) => {
            const { fontSize, lineHeight } = getComputedStyle(element);
            return { element, fontSize, lineHeight };
        });
        for (const { element, fontSize, lineHeight } of measurements) {
            const { allowFontScaling = true, maxFontSizeMultiplier } = getTextProps(element);
            const scale = allowFontScaling
                ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale)
                : 1;
            element.dataset.fontScale = String(scale);
            element.style.fontSize = `calc(${fontSize} * ${scale})`;
            element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
        }
    }

    new MutationObserver(() => {
        const elements = document.querySelectorAll<HTMLElement>(
            `${selector}:not([data-font-scale])`,
        );
        scaleElements([...elements]);
    }).observe(document, { childList: true, subtree: true });
}

/** Emulates the system text size, which react-native-web ignores. Call it before navigating. */
export async function emulateFontScale(page: Page, fontScale: number) {
    await page.addInitScript(observeTextElements, fontScale);
    // The `fontScale` of `useWindowDimensions` is a constant in react-native-web.
    await page.route(/\.bundle\?/, async (route) => {
        const response = await route.fetch({ timeout: 0 });
        const body = (await response.text()).replaceAll(
            'fontScale: 1,',
            `fontScale: ${fontScale},`,
        );
        await route.fulfill({ response, body });
    });
}
