import {
    containsPoint,
    getBounds,
    getDistance,
    getPolylineDistance,
    type Point,
    type Rect,
    type Size,
} from '../../../utils/geometry';
import type { ChartMark } from '../chartMark';
import { toSurfacePoint } from '../chartSurface';
import { GLYPH_SIZE } from '../chartSymbol';
import { getMarkBounds } from '../markGeometry';

/** A symbol or label, in surface units. Small enough to copy to the UI runtime. */
interface MarkTarget {
    markId: string;
    center: Point;
    bounds: Rect;
}

export function listMarkTargets(
    marks: readonly ChartMark[],
    surface: Size,
    markScale: number,
): MarkTarget[] {
    return marks
        .filter((mark) => mark.kind !== 'stroke')
        .map((mark) => ({
            markId: mark.id,
            center: toSurfacePoint(mark.points[0], surface),
            bounds: getMarkBounds(mark, surface, markScale),
        }));
}

/** The nearest target that contains `point` or is centred within `radius` of it. */
export function findTargetMarkId(
    targets: readonly MarkTarget[],
    point: Point,
    radius: number,
): string | null {
    'worklet';
    let nearestMarkId = null;
    let minDistance = Infinity;
    for (const { markId, center, bounds } of targets) {
        const distance = getDistance(center, point);
        if (distance <= minDistance && (distance <= radius || containsPoint(bounds, point))) {
            nearestMarkId = markId;
            minDistance = distance;
        }
    }
    return nearestMarkId;
}

/** `eraserPoints` are in surface units. A single point, which is a tap, erases at most one mark. */
export function listErasedMarkIds(
    marks: readonly ChartMark[],
    surface: Size,
    markScale: number,
    eraserPoints: readonly Point[],
): string[] {
    const radius = GLYPH_SIZE * markScale * 0.75;
    const eraserBounds = getBounds(eraserPoints, radius);

    function isTouched(mark: ChartMark): boolean {
        const markPoints = mark.points.map((point) => toSurfacePoint(point, surface));
        const markBounds = getMarkBounds(mark, surface, markScale);
        // Either path can have long segments, so the vertices of each are tested against the other.
        return (
            markPoints.some(
                (point) =>
                    containsPoint(eraserBounds, point) &&
                    getPolylineDistance(point, eraserPoints) <= radius,
            ) ||
            eraserPoints.some(
                (point) =>
                    containsPoint(markBounds, point) &&
                    (mark.kind !== 'stroke' || getPolylineDistance(point, markPoints) <= radius),
            )
        );
    }

    const touchedMarks = marks.filter(isTouched);
    const touchedIds = touchedMarks.map((mark) => mark.id);
    const [tapPoint, secondPoint] = eraserPoints;
    if (tapPoint === undefined || secondPoint !== undefined) {
        return touchedIds;
    }
    const targets = listMarkTargets(touchedMarks, surface, markScale);
    const nearestMarkId = findTargetMarkId(targets, tapPoint, radius);
    return nearestMarkId === null ? touchedIds.slice(-1) : [nearestMarkId];
}
