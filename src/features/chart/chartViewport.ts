import { clampValue, getBounds, type Rect, type Size } from '../../utils/geometry';
import {
    FITTED_VIEWPORT,
    getContentRect,
    type Viewport,
    type ViewportLayout,
} from '../../utils/viewport';
import type { ChartMark } from './chartMark';

/** A fraction of the surface's size. */
const MARK_MARGIN = 0.08;

/** Zooms towards `marks`, at most until the surface covers the container. All remain visible. */
export function getInitialViewport(marks: readonly ChartMark[], layout: ViewportLayout): Viewport {
    if (marks.length === 0) {
        return FITTED_VIEWPORT;
    }
    const fittedRect = getContentRect(FITTED_VIEWPORT, layout);
    const widthZoom = layout.containerSize.width / fittedRect.width;
    const heightZoom = layout.containerSize.height / fittedRect.height;
    const points = marks.flatMap((mark) => mark.points);
    const { x, y, width, height } = getBounds(points, MARK_MARGIN);
    const boundsZoom = Math.min(widthZoom / width, heightZoom / height);
    return {
        zoom: clampValue(boundsZoom, 1, Math.max(widthZoom, heightZoom, 1)),
        center: { x: x + width / 2, y: y + height / 2 },
    };
}

/** The viewBox with which an SVG of `svgSize` shows the surface at `contentRect`. */
export function formatViewBox(contentRect: Rect, surface: Size, svgSize: Size): string {
    const displayScale = contentRect.width / surface.width;
    return [-contentRect.x, -contentRect.y, svgSize.width, svgSize.height]
        .map((length) => length / displayScale)
        .join(' ');
}
