export const documentFontFamilies = { sans: 'DM Sans', serif: 'Instrument Serif' } as const;
