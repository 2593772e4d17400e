import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { darkTheme } from '../darkTheme';
import { lightTheme } from '../lightTheme';
import type { ColorName } from '../theme';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TEXT_SURFACES = {
    text: [
        'background',
        'card',
        'chip',
        'chartFill',
        'accentSurface',
        'successSurface',
        'dangerSurface',
    ],
    textSecondary: ['background', 'card', 'chip', 'accentSurface'],
    placeholderText: ['card'],
    accentText: ['background', 'card', 'accentSurface', 'successSurface', 'dangerSurface'],
    dangerText: ['background', 'card', 'dangerSurface'],
    successText: ['background', 'card', 'successSurface'],
    warningText: ['card', 'warningSurface'],
    primaryButtonText: ['primaryButton', 'dangerButton'],
    paperText: ['paper'],
};

const TEXT_PAIRS = Object.entries(TEXT_SURFACES).flatMap(([foreground, surfaces]) =>
    surfaces.map((surface) => [foreground, surface] as [ColorName, ColorName]),
);

function compositeColor(color: string, backdrop: string) {
    const top = colord(color).toRgb();
    const bottom = colord(backdrop).toRgb();
    const [r, g, b] = (['r', 'g', 'b'] as const).map(
        (channel) => top[channel] * top.a + bottom[channel] * (1 - top.a),
    );
    return colord({ r, g, b });
}

describe.each([lightTheme, darkTheme])('$mode theme', ({ colors }) => {
    function getContrast(foreground: ColorName, surface: ColorName) {
        return compositeColor(colors[surface], colors.background).contrast(colors[foreground]);
    }

    it.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (foreground, surface) => {
        expect(getContrast(foreground, surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each([
        ['fieldBorder', 'card'],
        ['fieldBorder', 'background'],
        ['chartOutline', 'chartFill'],
        ['secondarySeries', 'card'],
    ] as const)('%s on %s meets the contrast for graphics', (foreground, surface) => {
        expect(getContrast(foreground, surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    });
});
