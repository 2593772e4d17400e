import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from './useTheme';

const CORNER_RADIUS = 440;

export type ScreenGradientName = 'top' | 'corner';

export function ScreenGradient({ name }: { name: ScreenGradientName }): ReactNode {
    const { top, corner } = useTheme().gradients;
    const gradientId = useId();
    if (name === 'top') {
        return <LinearGradient colors={top} style={styles.top} />;
    }
    return (
        <Svg width={CORNER_RADIUS} height={CORNER_RADIUS} style={styles.corner}>
            <Defs>
                <RadialGradient id={gradientId} cx="100%" cy="100%" fx="100%" fy="100%" r="100%">
                    <Stop offset={0} stopColor={corner.color} stopOpacity={corner.opacity} />
                    <Stop offset={1} stopColor={corner.color} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
    );
}

const styles = StyleSheet.create({
    top: { position: 'absolute', top: 0, left: 0, right: 0, height: 320 },
    corner: { position: 'absolute', right: 0, bottom: 0 },
});
