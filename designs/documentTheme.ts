import { lightTheme } from './lightTheme';

export const documentFontFamilies = { sans: 'DM Sans', serif: 'Instrument Serif' } as const;

/** PDFs use these in both themes. Text and rules stay legible in greyscale. */
export const documentColors = { ...lightTheme.colors, rule: '#C3CAD1', rowRule: '#E1E6EA' };
