import type { BodyView } from '../../../database/tables/chart';
import { clampValue, getDistance, type Point } from '../../../utils/geometry';
import { getArtwork, type Region } from '../artwork';
import type { ChartMark, RegionName, SurfaceKey } from '../chartMark';
import { toSurfacePoint } from '../chartSurface';
import { findRegion, listRegionsByDistance, NEAR_MISS_DISTANCE } from '../findRegion';

const COORDINATE_DECIMAL_COUNT = 4;

/** In artwork units. */
const MARK_SPACING = 26;
const ANCHOR_OFFSETS = [
    { x: 0, y: 0 },
    { x: 0, y: MARK_SPACING },
    { x: 0, y: -MARK_SPACING },
    { x: MARK_SPACING, y: 0 },
    { x: -MARK_SPACING, y: 0 },
];

export type MarkLocation = Pick<ChartMark, 'view' | 'customImageId' | 'points' | 'region'>;

function toStoredCoordinate(value: number): number {
    return Number(clampValue(value, 0, 1).toFixed(COORDINATE_DECIMAL_COUNT));
}

function toStoredPoint({ x, y }: Point): Point {
    return { x: toStoredCoordinate(x), y: toStoredCoordinate(y) };
}

function toRegionName({ name, side, area }: Region): RegionName {
    return { name, side, area };
}

export function isOnSurface({ x, y }: Point): boolean {
    return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** The location of a symbol or label at the normalised `point`, clamped to the surface. */
export function locatePoint({ view, customImageId }: SurfaceKey, point: Point): MarkLocation {
    const storedPoint = toStoredPoint(point);
    const region = view === 'custom' ? null : findRegion(view, storedPoint);
    return { view, customImageId, points: [storedPoint], region: region && toRegionName(region) };
}

/** Omits the start and end of a stroke that lie off the surface. Null if all of it does. */
export function locateStroke(
    { view, customImageId }: SurfaceKey,
    points: readonly Point[],
): MarkLocation | null {
    const [firstPoint, ...otherPoints] = points
        .slice(points.findIndex(isOnSurface), points.findLastIndex(isOnSurface) + 1)
        .map(toStoredPoint);
    return firstPoint
        ? { view, customImageId, points: [firstPoint, ...otherPoints], region: null }
        : null;
}

/** A location inside `region`, clear of `existingMarks` if the region is large enough. */
export function locateRegion(
    view: BodyView,
    region: Region,
    existingMarks: readonly ChartMark[] = [],
): MarkLocation {
    const artwork = getArtwork(view);
    const anchor = { x: region.anchor[0], y: region.anchor[1] };
    const occupiedPoints = existingMarks
        .filter((mark) => mark.view === view && mark.kind !== 'stroke')
        .map((mark) => toSurfacePoint(mark.points[0], artwork));

    function normalizeArtworkPoint({ x, y }: Point): Point {
        return toStoredPoint({ x: x / artwork.width, y: y / artwork.height });
    }

    const freePoint = ANCHOR_OFFSETS.map(({ x, y }) => ({ x: anchor.x + x, y: anchor.y + y })).find(
        (point) =>
            occupiedPoints.every((other) => getDistance(other, point) > MARK_SPACING / 2) &&
            findRegion(view, normalizeArtworkPoint(point)) === region,
    );
    return {
        view,
        customImageId: null,
        points: [normalizeArtworkPoint(freePoint ?? anchor)],
        region: toRegionName(region),
    };
}

/** Renames the mark's region. A distant mark also moves there, so that chart and text agree. */
export function changeMarkRegion(mark: ChartMark, view: BodyView, region: Region): ChartMark {
    const isNearby =
        mark.view === view &&
        listRegionsByDistance(view, mark.points[0]).some(
            (entry) => entry.region === region && entry.distance <= NEAR_MISS_DISTANCE,
        );
    return isNearby
        ? { ...mark, region: toRegionName(region) }
        : { ...mark, ...locateRegion(view, region) };
}

/** A mark that `nextMarks` adds or replaces, or else one that it removes. */
export function findChangedMark(
    marks: readonly ChartMark[],
    nextMarks: readonly ChartMark[],
): ChartMark | undefined {
    return (
        nextMarks.findLast((mark) => !marks.includes(mark)) ??
        marks.findLast((mark) => !nextMarks.includes(mark))
    );
}
