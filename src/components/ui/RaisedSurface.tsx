import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../../designs/tokens';
import { createStyleHook, useTheme } from './useTheme';

interface RaisedSurfaceProps {
    /** Outlines a surface that shows a value by its position on a track. */
    isThumb?: boolean;
}

/** The background of pills and discs. It fills its parent, so render it as the first child. */
export function RaisedSurface({ isThumb = false }: RaisedSurfaceProps): ReactNode {
    const styles = useStyles();
    const { gradients } = useTheme();
    return (
        <View style={[styles.surface, isThumb && styles.thumb]}>
            <LinearGradient colors={gradients.raisedSurface} style={styles.gradient} />
        </View>
    );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
    surface: {
        ...StyleSheet.absoluteFill,
        borderRadius: radii.full,
        borderWidth: 1,
        borderColor: colors.raisedBorder,
        backgroundColor: colors.card,
        boxShadow: shadows.button,
        pointerEvents: 'none',
    },
    thumb: { borderColor: colors.thumbBorder },
    gradient: { flex: 1, borderRadius: radii.full },
}));
