import { Gesture, PointerType, type ManualGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { applyTouchDown, applyTouchMove, IDLE_TRACE, type PointerTrace } from './pointerTrace';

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
    return Gesture.Manual()
        .withTestId('chart-pointer')
        .onTouchesDown(({ changedTouches: [touch], numberOfTouches, pointerType }) => {
            if (touch === undefined) {
                return;
            }
            const trace = sharedTrace.get();
            const nextTrace = applyTouchDown(trace, touch, {
                touchCount: numberOfTouches,
                isStylus: pointerType === PointerType.STYLUS,
            });
            sharedTrace.set(nextTrace);
            if (nextTrace !== trace && trace.pointerId !== null) {
                onCancel();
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
            const trace = sharedTrace.get();
            if (changedTouches.some(({ id }) => id === trace.pointerId)) {
                sharedTrace.set({ ...trace, pointerId: null });
                onComplete(trace);
            }
            if (numberOfTouches === 0) {
                stateManager.end();
            }
        })
        .onTouchesCancelled(({ changedTouches, numberOfTouches }, stateManager) => {
            if (changedTouches.some(({ id }) => id === sharedTrace.get().pointerId)) {
                sharedTrace.set(IDLE_TRACE);
                onCancel();
            }
            if (numberOfTouches === 0) {
                stateManager.fail();
            }
        });
}
