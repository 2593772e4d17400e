import type { BodyView } from '../../database/tables/chart';
import type { Size } from '../../utils/geometry';
import type { RegionName } from './chartMark';

/** Stored marks depend on the geometry: a change to it needs a new version beside this one. */
export const ARTWORK_VERSION = 1;

export interface Region extends RegionName {
    id: string;
    path: string;
    /** A point inside the region, in artwork units. */
    anchor: [number, number];
    isDeep?: boolean;
}

interface Artwork extends Size {
    outline: string;
    detailPaths: string[];
    labels?: { text: string; x: number; y: number }[];
    /** Where regions overlap, the later one takes precedence. */
    regions: Region[];
}

// Inline require() defers the evaluation of each file until its view is first used.
const ARTWORK_LOADERS: Record<BodyView, () => Artwork> = {
    front: () => require('../../../assets/body-chart/front.json'),
    back: () => require('../../../assets/body-chart/back.json'),
    spine: () => require('../../../assets/body-chart/spine.json'),
    face: () => require('../../../assets/body-chart/face.json'),
};

export function getArtwork(view: BodyView): Artwork {
    return ARTWORK_LOADERS[view]();
}
