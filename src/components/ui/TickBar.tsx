import { memo, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Size } from '../../utils/geometry';
import { MeasuredView } from './MeasuredView';
import { layoutTickBar, TICK_WIDTH } from './tickBarLayout';
import { useTheme } from './useTheme';

interface TickBarProps {
    /** From 0 to 1. Null fills no tick; 0 fills the first. */
    fraction: number | null;
    height?: number;
}

function Ticks({ fraction, size }: { fraction: number | null; size: Size }): ReactNode {
    const { colors, gradients } = useTheme();
    const gradientId = useId();
    const { filledPath, emptyPath } = layoutTickBar(fraction, size);
    return (
        <Svg {...size} strokeWidth={TICK_WIDTH} strokeLinecap="round">
            <Defs>
                <LinearGradient
                    id={gradientId}
                    gradientUnits="userSpaceOnUse"
                    x1={0}
                    x2={size.width / 2}
                >
                    <Stop offset={0} stopColor={gradients.meter[0]} />
                    <Stop offset={1} stopColor={gradients.meter[1]} />
                </LinearGradient>
            </Defs>
            <Path d={filledPath} stroke={`url(#${gradientId})`} />
            <Path d={emptyPath} stroke={colors.track} />
        </Svg>
    );
}

/** A decorative tick meter that fills the width of its parent. */
export const TickBar = memo(function TickBar({ fraction, height = 14 }: TickBarProps): ReactNode {
    return (
        <MeasuredView aria-hidden style={[styles.bar, { height }]}>
            {(size) => <Ticks fraction={fraction} size={size} />}
        </MeasuredView>
    );
});

const styles = StyleSheet.create({
    bar: { width: '100%', flexShrink: 1, pointerEvents: 'none' },
});
