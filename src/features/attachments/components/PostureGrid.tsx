import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { useTheme } from '../../../components/ui/useTheme';
import type { Rect } from '../../../utils/geometry';
import { buildGridPath } from '../postureGrid';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface PostureGridProps {
    /** The bounds of the image in the parent's coordinates. */
    imageRect: DerivedValue<Rect>;
}

function GridLines({ imageRect, ...pathProps }: PostureGridProps & PathProps): ReactNode {
    const animatedProps = useAnimatedProps(() => ({ d: buildGridPath(imageRect.get()) }));
    return <AnimatedPath {...pathProps} fill="none" animatedProps={animatedProps} />;
}

/**
 * Fills its parent and redraws as the image moves, because a scaled Svg blurs on Android.
 * Dark lines over wider light lines are visible on any image.
 */
export function PostureGrid({ imageRect }: PostureGridProps): ReactNode {
    const { colors } = useTheme();
    return (
        <View testID="posture-grid" style={styles.overlay}>
            <Svg width="100%" height="100%">
                <GridLines
                    imageRect={imageRect}
                    stroke={colors.paper}
                    strokeOpacity={0.35}
                    strokeWidth={2}
                />
                <GridLines
                    imageRect={imageRect}
                    stroke={colors.paperText}
                    strokeOpacity={0.4}
                    strokeWidth={0.75}
                />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
