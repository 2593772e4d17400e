import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../../designs/tokens';
import { createStyleHook, useTheme } from './useTheme';

/** The background of pills and discs. It fills its parent, so render it as the first child. */
export function RaisedSurface(): ReactNode {
    const styles = useStyles();
    const { gradients } = useTheme();
    return (
        <View style={styles.surface}>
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
    gradient: { flex: 1, borderRadius: radii.full },
}));
