import { useTheme as useElementsTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';

import type { Theme } from '../../../designs/theme';

export function useTheme(): Theme {
    return useElementsTheme().theme.design;
}

/** Returns a hook that creates the style sheet once per theme, not once per component instance. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
    createStyles: (theme: Theme) => Styles,
): () => Styles {
    const cache = new Map<Theme, Styles>();
    return function useStyles() {
        const theme = useTheme();
        const styles = cache.get(theme) ?? StyleSheet.create(createStyles(theme));
        cache.set(theme, styles);
        return styles;
    };
}
