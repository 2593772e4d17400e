export const fontFamilies = {
    regular: 'DMSans_400Regular',
    medium: 'DMSans_500Medium',
    semibold: 'DMSans_600SemiBold',
    bold: 'DMSans_700Bold',
    serifItalic: 'InstrumentSerif_400Regular_Italic',
} as const;

const { regular, medium, semibold, bold, serifItalic } = fontFamilies;

export const textStyles = {
    headline: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
    headlineEmphasis: { fontFamily: serifItalic, fontSize: 34, letterSpacing: -0.2 },
    compactHeadline: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
    compactHeadlineEmphasis: { fontFamily: serifItalic, fontSize: 26, letterSpacing: -0.2 },
    number: { fontFamily: medium, fontSize: 30, lineHeight: 34, letterSpacing: -0.6 },
    heading: { fontFamily: semibold, fontSize: 20, lineHeight: 26 },
    title: {
        fontFamily: semibold,
        fontSize: 16,
        lineHeight: 22,
        letterSpacing: 0.4,
        textTransform: 'uppercase',
    },
    body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
    bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
    bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
    caption: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
    captionMedium: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
    captionStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
    footnote: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
    footnoteStrong: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
    label: {
        fontFamily: semibold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.2,
        textTransform: 'uppercase',
    },
} as const;

/** Headers, footers and toolbars do not scroll, so larger text there would displace the content. */
export const maxFontScales = { content: 2, plot: 1.5, pinned: 1.3 } as const;

export type TextVariant = keyof typeof textStyles;
