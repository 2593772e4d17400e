// Gesture callbacks call these functions on the UI runtime. Each is therefore a worklet, and is
// declared before its callers, because worklets are not hoisted.
import { clampValue, type Point, type Rect, type Size } from './geometry';

/** Independent of the container's size, so it remains valid after a rotation. */
export interface Viewport {
    /** At 1 the whole content fits the container. */
    zoom: number;
    /** The normalised content point at the centre of the container. */
    center: Point;
}

export interface ViewportLayout {
    containerSize: Size;
    /** Only its aspect ratio matters. */
    contentSize: Size;
}

export const MAX_ZOOM = 6;
export const FITTED_VIEWPORT: Viewport = { zoom: 1, center: { x: 0.5, y: 0.5 } };

/** Maps `point` to 0–1 of `rect`. A point outside `rect` maps outside that range. */
export function normalizePoint(point: Point, rect: Rect): Point {
    'worklet';
    return { x: (point.x - rect.x) / rect.width, y: (point.y - rect.y) / rect.height };
}

export function denormalizePoint(point: Point, rect: Rect): Point {
    'worklet';
    return { x: rect.x + point.x * rect.width, y: rect.y + point.y * rect.height };
}

/** Centres content that is shorter than the container; longer content leaves no gap at an edge. */
function getAxisOffset(center: number, contentLength: number, containerLength: number): number {
    'worklet';
    const freeLength = containerLength - contentLength;
    return freeLength >= 0
        ? freeLength / 2
        : clampValue(containerLength / 2 - center * contentLength, freeLength, 0);
}

/** The bounds of the content in container coordinates. */
export function getContentRect(
    { zoom, center }: Viewport,
    { containerSize, contentSize }: ViewportLayout,
): Rect {
    'worklet';
    const fitScale = Math.min(
        containerSize.width / contentSize.width,
        containerSize.height / contentSize.height,
    );
    const width = contentSize.width * fitScale * zoom;
    const height = contentSize.height * fitScale * zoom;
    return {
        x: getAxisOffset(center.x, width, containerSize.width),
        y: getAxisOffset(center.y, height, containerSize.height),
        width,
        height,
    };
}

export function getCenterPoint({ width, height }: Size): Point {
    'worklet';
    return { x: width / 2, y: height / 2 };
}

/** `offset` is in container coordinates. */
export function panViewport(viewport: Viewport, layout: ViewportLayout, offset: Point): Viewport {
    'worklet';
    const { x, y } = getCenterPoint(layout.containerSize);
    const rect = getContentRect(viewport, layout);
    return {
        zoom: viewport.zoom,
        center: normalizePoint({ x: x - offset.x, y: y - offset.y }, rect),
    };
}

/** Multiplies the zoom by `factor`, about `focalPoint` in container coordinates. */
export function zoomViewport(
    viewport: Viewport,
    layout: ViewportLayout,
    factor: number,
    focalPoint: Point,
): Viewport {
    'worklet';
    const zoom = clampValue(viewport.zoom * factor, 1, MAX_ZOOM);
    const ratio = viewport.zoom / zoom;
    const { x, y } = getCenterPoint(layout.containerSize);
    const nextCenter = {
        x: focalPoint.x + (x - focalPoint.x) * ratio,
        y: focalPoint.y + (y - focalPoint.y) * ratio,
    };
    return { zoom, center: normalizePoint(nextCenter, getContentRect(viewport, layout)) };
}

/** The transform of a container-sized view that moves `sourceRect` onto `targetRect`. */
export function getRectTransform(
    sourceRect: Rect,
    targetRect: Rect,
    containerSize: Size,
): [{ translateX: number }, { translateY: number }, { scale: number }] {
    'worklet';
    const origin = getCenterPoint(containerSize);
    const movedOrigin = denormalizePoint(normalizePoint(origin, sourceRect), targetRect);
    return [
        { translateX: movedOrigin.x - origin.x },
        { translateY: movedOrigin.y - origin.y },
        { scale: targetRect.width / sourceRect.width },
    ];
}
