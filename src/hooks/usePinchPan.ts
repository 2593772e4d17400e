import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import {
    useAnimatedStyle,
    useSharedValue,
    type DerivedValue,
    type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Rect } from '../utils/geometry';
import {
    FITTED_VIEWPORT,
    getCenterPoint,
    getContentRect,
    getRectTransform,
    panViewport,
    zoomViewport,
    type Viewport,
    type ViewportLayout,
} from '../utils/viewport';

interface PinchPanOptions {
    /** Use 2 where one finger draws or drags. */
    minPanPointerCount?: 1 | 2;
    initialViewport?: Viewport;
    /** Gestures have no effect while it is true. */
    isSuspended?: DerivedValue<boolean>;
}

export interface PinchPan {
    /** Attach it to the container, which must not be transformed. */
    gesture: SimultaneousGesture;
    /** For a container-sized Animated.View in which the content is laid out at `fittedRect`. */
    animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
    fittedRect: Rect;
    /** Changes on the UI thread in every frame of a gesture. */
    liveViewport: SharedValue<Viewport>;
    /** Changes when a gesture ends. */
    viewport: Viewport;
    /** Ends a gesture of the caller's own that has changed `liveViewport`. */
    commitViewport: (viewport: Viewport) => void;
    setViewport: (viewport: Viewport) => void;
}

/** Pinch zoom and pan on the UI thread. Both sizes in `layout` must be positive. */
export function usePinchPan(
    layout: ViewportLayout,
    {
        minPanPointerCount = 1,
        initialViewport = FITTED_VIEWPORT,
        isSuspended,
    }: PinchPanOptions = {},
): PinchPan {
    const [viewport, commitViewport] = useState(initialViewport);
    const liveViewport = useSharedValue(initialViewport);
    const focalPoint = useSharedValue(getCenterPoint(layout.containerSize));
    const fittedRect = getContentRect(FITTED_VIEWPORT, layout);

    const pinchGesture = Gesture.Pinch()
        // The pinch event's own focal point is not relative to the view on every platform.
        .onTouchesMove(({ allTouches: [first, second] }) => {
            if (first && second) {
                focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
            }
        })
        .onChange(({ scaleChange }) => {
            if (!isSuspended?.get()) {
                liveViewport.set(
                    zoomViewport(liveViewport.get(), layout, scaleChange, focalPoint.get()),
                );
            }
        })
        .onEnd(() => scheduleOnRN(commitViewport, liveViewport.get()));

    const panGesture = Gesture.Pan()
        .minPointers(minPanPointerCount)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
            if (!isSuspended?.get()) {
                liveViewport.set(
                    panViewport(liveViewport.get(), layout, { x: changeX, y: changeY }),
                );
            }
        })
        .onEnd(() => scheduleOnRN(commitViewport, liveViewport.get()));

    const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
        const liveRect = getContentRect(liveViewport.get(), layout);
        return { transform: getRectTransform(fittedRect, liveRect, layout.containerSize) };
    });

    return {
        gesture: Gesture.Simultaneous(pinchGesture, panGesture),
        animatedStyle,
        fittedRect,
        liveViewport,
        viewport,
        commitViewport,
        setViewport(nextViewport) {
            liveViewport.set(nextViewport);
            commitViewport(nextViewport);
        },
    };
}
