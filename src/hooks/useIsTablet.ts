import { useWindowDimensions } from 'react-native';

import { layout } from '../../designs/tokens';

/** A phone in landscape is wide enough for two panes, but not tall enough. */
const MIN_TABLET_HEIGHT = 500;

export function useIsTablet(): boolean {
    const { width, height } = useWindowDimensions();
    return width >= layout.tabletBreakpoint && height >= MIN_TABLET_HEIGHT;
}
