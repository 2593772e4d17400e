import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';

import { radii } from '../../../designs/tokens';
import { useTheme } from './useTheme';

const TICK_COUNT = 31;

interface TickBarProps {
    /** From 0 to 1. Null fills no tick; 0 fills the first. */
    fraction: number | null;
    height?: number;
}

/** A decorative tick meter that fills the width of its parent. */
export const TickBar = memo(function TickBar({ fraction, height = 14 }: TickBarProps): ReactNode {
    const { colors, gradients } = useTheme();
    const lastFilledIndex = fraction === null ? -1 : Math.round(fraction * (TICK_COUNT - 1));

    function getTickColor(index: number): string {
        return index > lastFilledIndex
            ? colors.track
            : interpolateColor(index, [0, TICK_COUNT / 2], [...gradients.meter]);
    }

    return (
        <View aria-hidden style={[styles.bar, { height }]}>
            {Array.from({ length: TICK_COUNT }, (_, index) => (
                <View key={index} style={[styles.tick, { backgroundColor: getTickColor(index) }]} />
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    bar: { width: '100%', flexShrink: 1, flexDirection: 'row', justifyContent: 'space-between' },
    tick: { width: 3, borderRadius: radii.full },
});
