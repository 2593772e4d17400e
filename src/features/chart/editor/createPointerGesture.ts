import { Gesture, PointerType, type ManualGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import {
    applyTouchDown,
    applyTouchMove,
    applyTouchUp,
    IDLE_TRACE,
    type PointerTrace,
} from './pointerTrace';

/** Each must be a worklet. */
interface TraceCallbacks {
    onDragStart: (trace: PointerTrace) => void;
    onDragMove: (trace: PointerTrace) => void;
    onComplete: (trace: PointerTrace) => void;
    /** Called instead of `onComplete` when a pinch, a stylus or the system interrupts the trace. */
    onCancel: () => void;
}

/** Records the tracked pointer in `sharedTrace`. It never activates, so it blocks no pinch. */
export function createPointerGesture(
    sharedTrace: SharedValue<PointerTrace>,
    { onDragStart, onDragMove, onComplete, onCancel }: TraceCallbacks,
): ManualGesture {
    /** Calls `onEnd` if `nextTrace` no longer tracks the pointer that was being tracked. */
    function replaceTrace(nextTrace: PointerTrace, onEnd: (trace: PointerTrace) => void): void {
        'worklet';
        const trace = sharedTrace.get();
        sharedTrace.set(nextTrace);
        if (trace.pointerId !== null && trace.pointerId !== nextTrace.pointerId) {
            onEnd(trace);
        }
    }

    return Gesture.Manual()
        .withTestId('chart-pointer')
        .onTouchesDown(({ changedTouches: [touch], numberOfTouches, pointerType }) => {
            const contact = {
                touchCount: numberOfTouches,
                isStylus: pointerType === PointerType.STYLUS,
            };
            if (touch) {
                replaceTrace(applyTouchDown(sharedTrace.get(), touch, contact), onCancel);
            }
        })
        .onTouchesMove(({ changedTouches }) => {
            const trace = sharedTrace.get();
            const nextTrace = applyTouchMove(trace, changedTouches);
            if (nextTrace === trace) {
                return;
            }
            sharedTrace.set(nextTrace);
            if (trace.isDrag) {
                onDragMove(nextTrace);
            } else if (nextTrace.isDrag) {
                onDragStart(nextTrace);
            }
        })
        .onTouchesUp(({ changedTouches, numberOfTouches }, stateManager) => {
            replaceTrace(
                applyTouchUp(sharedTrace.get(), changedTouches, numberOfTouches),
                onComplete,
            );
            if (numberOfTouches === 0) {
                stateManager.end();
            }
        })
        .onTouchesCancelled(() => replaceTrace(IDLE_TRACE, onCancel));
}
