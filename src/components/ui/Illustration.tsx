import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import type { ColorName } from '../../../designs/theme';
import { Icon, type IconName } from './Icon';
import { RaisedSurface } from './RaisedSurface';
import { useTheme } from './useTheme';

const SIZE = 124;
const CENTER = SIZE / 2;
const TICK_COUNT = 40;
const ACCENT_TICK_COUNT = 15;

/** An icon on a raised disc, inside a circular tick meter. */
export function Illustration({
    icon,
    color = 'accent',
}: {
    icon: IconName;
    color?: ColorName;
}): ReactNode {
    const { colors } = useTheme();
    return (
        <View aria-hidden style={styles.container}>
            <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
                {Array.from({ length: TICK_COUNT }, (_, index) => (
                    <Line
                        key={index}
                        x1={CENTER}
                        x2={CENTER}
                        y1={2}
                        y2={11}
                        stroke={index < ACCENT_TICK_COUNT ? colors[color] : colors.track}
                        strokeWidth={2.5}
                        strokeLinecap="round"
                        transform={`rotate(${(index * 360) / TICK_COUNT} ${CENTER} ${CENTER})`}
                    />
                ))}
            </Svg>
            <View style={styles.disc}>
                <RaisedSurface />
                <Icon name={icon} size="xl" />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    disc: { width: 76, height: 76, alignItems: 'center', justifyContent: 'center' },
});
