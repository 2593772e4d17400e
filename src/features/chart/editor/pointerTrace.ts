// Gesture callbacks call these functions on the UI runtime, so each is a worklet.
import { getDistance, type Point } from '../../../utils/geometry';

/** In points. */
const TAP_SLOP = 8;
const MIN_SAMPLE_DISTANCE = 2;

interface Touch extends Point {
    id: number;
}

/** The path of the one pointer that is drawing, tapping or dragging. */
export interface PointerTrace {
    /** Null when no pointer is tracked. */
    pointerId: number | null;
    points: Point[];
    /** True once the pointer has moved too far for a tap. */
    isDrag: boolean;
    /** True from the first stylus contact until every pointer, including a palm, has lifted. */
    isStylusInUse: boolean;
}

export const IDLE_TRACE: PointerTrace = {
    pointerId: null,
    points: [],
    isDrag: false,
    isStylusInUse: false,
};

/** A second finger discards the trace, because it starts a pinch. A stylus ignores the palm. */
export function applyTouchDown(
    trace: PointerTrace,
    { id, x, y }: Touch,
    { touchCount, isStylus }: { touchCount: number; isStylus: boolean },
): PointerTrace {
    'worklet';
    if (trace.isStylusInUse && trace.pointerId !== null) {
        return trace;
    }
    // A gesture keeps one pointer type, so while the palm rests any new touch may be the stylus.
    const isStylusInUse = isStylus || trace.isStylusInUse;
    return touchCount === 1 || isStylusInUse
        ? { pointerId: id, points: [{ x, y }], isDrag: false, isStylusInUse }
        : IDLE_TRACE;
}

/** Returns `trace` itself unless the tracked pointer has moved. */
export function applyTouchMove(trace: PointerTrace, touches: readonly Touch[]): PointerTrace {
    'worklet';
    const touch = touches.find(({ id }) => id === trace.pointerId);
    const firstPoint = trace.points[0];
    const lastPoint = trace.points[trace.points.length - 1];
    if (
        !touch ||
        !firstPoint ||
        !lastPoint ||
        getDistance(touch, lastPoint) < MIN_SAMPLE_DISTANCE
    ) {
        return trace;
    }
    return {
        ...trace,
        points: [...trace.points, { x: touch.x, y: touch.y }],
        isDrag: trace.isDrag || getDistance(touch, firstPoint) > TAP_SLOP,
    };
}

/** The points remain, so that a finished stroke stays visible until React has rendered it. */
export function applyTouchUp(
    trace: PointerTrace,
    touches: readonly Touch[],
    remainingTouchCount: number,
): PointerTrace {
    'worklet';
    return {
        ...trace,
        pointerId: touches.some(({ id }) => id === trace.pointerId) ? null : trace.pointerId,
        isStylusInUse: trace.isStylusInUse && remainingTouchCount > 0,
    };
}

/** The vector from the first to the last of `points`. */
export function getDisplacement(points: readonly Point[]): Point {
    'worklet';
    const firstPoint = points[0];
    const lastPoint = points[points.length - 1];
    return firstPoint && lastPoint
        ? { x: lastPoint.x - firstPoint.x, y: lastPoint.y - firstPoint.y }
        : { x: 0, y: 0 };
}
