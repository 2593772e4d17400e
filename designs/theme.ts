export type GradientColors = readonly [string, string];

export interface Theme {
    mode: 'light' | 'dark';
    statusBarStyle: 'light' | 'dark';
    colors: {
        background: string;
        card: string;
        cardBorder: string;
        text: string;
        textSecondary: string;
        placeholderText: string;
        /** For marks and borders. It has too little contrast for text. */
        accent: string;
        accentText: string;
        accentSurface: string;
        primaryButton: string;
        primaryButtonText: string;
        dangerButton: string;
        raisedBorder: string;
        thumbBorder: string;
        chip: string;
        track: string;
        switchThumb: string;
        fieldBorder: string;
        warningSurface: string;
        warningText: string;
        successSurface: string;
        successText: string;
        dangerSurface: string;
        dangerText: string;
        scrim: string;
        chartFill: string;
        chartOutline: string;
        chartRegion: string;
        secondarySeries: string;
        /** The same in both themes, for previews of printed output. */
        paper: string;
        paperText: string;
    };
    gradients: {
        raisedSurface: GradientColors;
        top: GradientColors;
        /** Radial, from `opacity` to transparent. */
        corner: { color: string; opacity: number };
        meter: GradientColors;
        footer: GradientColors;
    };
    shadows: {
        card: string;
        button: string;
    };
}

export type ColorName = keyof Theme['colors'];
