import { curveCatmullRom, line } from 'd3-shape';

import type { Point } from './geometry';

const generateCurve = line<Point>()
    .x((point) => point.x)
    .y((point) => point.y)
    .curve(curveCatmullRom);

/** Returns SVG path data for a smooth curve through `points`. One point gives a dot. */
export function buildStrokePath(points: readonly Point[]): string {
    // react-native-svg draws nothing for "Mx,yZ", so a dot is a line of zero length.
    return generateCurve(points.length === 1 ? [...points, ...points] : points) ?? '';
}
