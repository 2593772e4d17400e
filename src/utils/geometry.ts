// Gesture callbacks call the functions that are marked as worklets on the UI runtime.

export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

export type Rect = Point & Size;

export function clampValue(value: number, minValue: number, maxValue: number): number {
    'worklet';
    return Math.min(maxValue, Math.max(minValue, value));
}

export function getDistance(first: Point, second: Point): number {
    'worklet';
    return Math.hypot(first.x - second.x, first.y - second.y);
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
    'worklet';
    return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

/** The bounding box of `points`, extended by `margin` on every side. */
export function getBounds(points: readonly Point[], margin = 0): Rect {
    const xValues = points.map((point) => point.x);
    const yValues = points.map((point) => point.y);
    const x = Math.min(...xValues) - margin;
    const y = Math.min(...yValues) - margin;
    return {
        x,
        y,
        width: Math.max(...xValues) + margin - x,
        height: Math.max(...yValues) + margin - y,
    };
}

function getSegmentDistance(point: Point, start: Point, end: Point): number {
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
    const fraction = squaredLength === 0 ? 0 : clampValue(dotProduct / squaredLength, 0, 1);
    return getDistance(point, { x: start.x + deltaX * fraction, y: start.y + deltaY * fraction });
}

export function getPolylineDistance(point: Point, vertices: readonly Point[]): number {
    return vertices.reduce(
        (minDistance, vertex, index) =>
            Math.min(minDistance, getSegmentDistance(point, vertex, vertices[index + 1] ?? vertex)),
        Infinity,
    );
}
