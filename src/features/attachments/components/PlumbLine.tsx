import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { layout, spacing } from '../../../../designs/tokens';
import { Icon } from '../../../components/ui/Icon';
import { RaisedSurface } from '../../../components/ui/RaisedSurface';
import { createStyleHook } from '../../../components/ui/useTheme';
import { clampValue, type Rect } from '../../../utils/geometry';

/** In points. Below the threshold of the image's pan gesture, so that the drag activates first. */
const DRAG_THRESHOLD = 2;
const ACCESSIBILITY_STEP = 0.01;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PlumbLineProps {
    /** The bounds of the image in the parent's coordinates. */
    imageRect: DerivedValue<Rect>;
    /** A fraction of the image's width. */
    initialPosition: number;
}

/** A draggable vertical line that keeps its position on the image at every zoom. */
export function PlumbLine({ imageRect, initialPosition }: PlumbLineProps): ReactNode {
    const { t } = useTranslation('attachments');
    const styles = useStyles();
    const [position, setPosition] = useState(initialPosition);
    const livePosition = useSharedValue(initialPosition);

    const dragGesture = Gesture.Pan()
        .maxPointers(1)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate(({ translationX }) => {
            livePosition.set(clampValue(position + translationX / imageRect.get().width, 0, 1));
        })
        .onEnd(() => scheduleOnRN(setPosition, livePosition.get()));

    const animatedStyle = useAnimatedStyle(() => {
        const { x, width } = imageRect.get();
        return { transform: [{ translateX: x + livePosition.get() * width }] };
    });

    function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        const nextPosition = clampValue(position + direction * ACCESSIBILITY_STEP, 0, 1);
        livePosition.set(nextPosition);
        setPosition(nextPosition);
    }

    return (
        <GestureDetector gesture={dragGesture}>
            <Animated.View
                accessible
                accessibilityRole="adjustable"
                aria-label={t('viewer.plumbLine')}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round(position * 100)}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={handleAccessibilityAction}
                style={[styles.target, animatedStyle]}
            >
                <View style={styles.line} />
                <View style={styles.handle}>
                    <RaisedSurface />
                    <Icon name="code-outline" size="sm" />
                </View>
            </Animated.View>
        </GestureDetector>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    target: {
        position: 'absolute',
        top: 0,
        bottom: spacing.xs,
        left: -layout.touchTarget / 2,
        width: layout.touchTarget,
        alignItems: 'center',
    },
    line: { flex: 1, width: 2, backgroundColor: colors.accent },
    handle: {
        width: spacing.xxl,
        height: spacing.xxl,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));
