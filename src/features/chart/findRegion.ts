import { polygonContains } from 'd3-polygon';
import { pointsOnPath } from 'points-on-path';

import type { BodyView } from '../../database/tables/chart';
import {
    containsPoint,
    getBounds,
    getPolylineDistance,
    type Point,
    type Rect,
} from '../../utils/geometry';
import { getArtwork, type Region } from './artwork';
import { toSurfacePoint } from './chartSurface';

/** In artwork units: about 8 pt on an unzoomed phone. */
export const NEAR_MISS_DISTANCE = 18;

interface RegionPolygon {
    region: Region;
    polygon: [number, number][];
    vertices: Point[];
    nearMissBounds: Rect;
}

const polygonCache = new Map<BodyView, RegionPolygon[]>();

function flattenRegion(region: Region): RegionPolygon {
    const polygon = pointsOnPath(region.path).flat();
    const vertices = polygon.map(([x, y]) => ({ x, y }));
    return { region, polygon, vertices, nearMissBounds: getBounds(vertices, NEAR_MISS_DISTANCE) };
}

/** The first call for a view flattens its curves, which takes longer than one frame. */
export function loadRegionPolygons(view: BodyView): RegionPolygon[] {
    const polygons = polygonCache.get(view) ?? getArtwork(view).regions.map(flattenRegion);
    polygonCache.set(view, polygons);
    return polygons;
}

interface RegionDistance {
    region: Region;
    /** In artwork units; 0 inside the region. */
    distance: number;
}

function sortByDistance(polygons: readonly RegionPolygon[], point: Point): RegionDistance[] {
    return polygons
        .map(({ region, polygon, vertices }) => {
            const isInside = polygonContains(polygon, [point.x, point.y]);
            return { region, distance: isInside ? 0 : getPolylineDistance(point, vertices) };
        })
        .reverse()
        .sort((first, second) => first.distance - second.distance);
}

/** Every region of `view`, nearest to the normalised `point` first. */
export function listRegionsByDistance(view: BodyView, point: Point): RegionDistance[] {
    return sortByDistance(loadRegionPolygons(view), toSurfacePoint(point, getArtwork(view)));
}

/** Returns the region at the normalised `point`, the nearest one for a near miss, or null. */
export function findRegion(view: BodyView, point: Point): Region | null {
    const artworkPoint = toSurfacePoint(point, getArtwork(view));
    const candidates = loadRegionPolygons(view).filter(({ nearMissBounds }) =>
        containsPoint(nearMissBounds, artworkPoint),
    );
    const exactMatch = candidates.findLast(({ polygon }) =>
        polygonContains(polygon, [artworkPoint.x, artworkPoint.y]),
    );
    if (exactMatch) {
        return exactMatch.region;
    }
    const [nearest] = sortByDistance(candidates, artworkPoint);
    return nearest && nearest.distance <= NEAR_MISS_DISTANCE ? nearest.region : null;
}
