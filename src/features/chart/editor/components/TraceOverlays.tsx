import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
    useAnimatedProps,
    useAnimatedStyle,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { LINE_PROPS } from '../../components/lineProps';
import { getDisplacement, type PointerTrace } from '../pointerTrace';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface TraceProps {
    trace: SharedValue<PointerTrace>;
}

interface LiveStrokeProps extends TraceProps {
    color: string;
    width: number;
}

/** Draws the trace without rendering. It fades out while React renders the finished stroke. */
export function LiveStroke({ trace, color, width }: LiveStrokeProps): ReactNode {
    const pathProps = useAnimatedProps(() => {
        const coordinates = trace.get().points.map(({ x, y }) => `${x} ${y}`);
        return { d: [`M${coordinates[0] ?? '0 0'}`, ...coordinates].join('L') };
    });
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: trace.get().pointerId === null ? withTiming(0) : 1,
    }));
    return (
        <Animated.View style={[styles.overlay, fadeStyle]}>
            <Svg width="100%" height="100%">
                <AnimatedPath
                    {...LINE_PROPS}
                    animatedProps={pathProps}
                    stroke={color}
                    strokeWidth={width}
                />
            </Svg>
        </Animated.View>
    );
}

/** Moves `children` with the trace, without rendering. */
export function DragOverlay({ trace, children }: PropsWithChildren<TraceProps>): ReactNode {
    const offsetStyle = useAnimatedStyle(() => {
        const { x, y } = getDisplacement(trace.get().points);
        return { transform: [{ translateX: x }, { translateY: y }] };
    });
    return <Animated.View style={[styles.overlay, offsetStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
    overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
