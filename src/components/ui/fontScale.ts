import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '../../../designs/typography';

const LARGE_TEXT_MIN_SCALE = 1.4;

export const MaxFontScaleContext = createContext<number>(maxFontScales.content);

/** The system font scale, limited by the nearest MaxFontScaleContext. */
export function useFontScale(): number {
    return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}

/** True if text that shares a row with a control needs a row of its own. */
export function useIsLargeText(): boolean {
    return useFontScale() >= LARGE_TEXT_MIN_SCALE;
}
