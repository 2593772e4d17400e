import { BODY_VIEWS, type BodyView } from '../../database/tables/chart';
import { i18n } from '../../i18n/i18n';
import type { Point, Size } from '../../utils/geometry';
import { getArtwork } from './artwork';
import { filterSurfaceMarks, type ChartMark, type SurfaceKey } from './chartMark';
import type { ChartSnapshot, SnapshotImage } from './chartSnapshot';

/** The longer side of a custom image, so that marks have the same proportions on any image. */
const IMAGE_SURFACE_LENGTH = 800;

/** A body view or a custom image. Its size is in surface units, the units of its SVG viewBox. */
export interface ChartSurface extends SurfaceKey, Size {
    key: string;
    title: string;
    /** The client's side at the viewer's left and right. Null for a custom image. */
    sideLabels: [string, string] | null;
    imageFileId: string | null;
}

export interface MarkedSurface extends ChartSurface {
    marks: ChartMark[];
}

export function getBodySurface(view: BodyView): ChartSurface {
    const { width, height } = getArtwork(view);
    const left = i18n.t('chart:sides.left');
    const right = i18n.t('chart:sides.right');
    return {
        view,
        customImageId: null,
        width,
        height,
        key: view,
        title: i18n.t(`chart:views.${view}`),
        sideLabels: view === 'front' || view === 'face' ? [right, left] : [left, right],
        imageFileId: null,
    };
}

export function getImageSurface({ id, fileId, name, width, height }: SnapshotImage): ChartSurface {
    const scale = IMAGE_SURFACE_LENGTH / Math.max(width, height);
    return {
        view: 'custom',
        customImageId: id,
        width: width * scale,
        height: height * scale,
        key: id,
        title: name,
        sideLabels: null,
        imageFileId: fileId,
    };
}

/** The surfaces that have marks, in the order of the view switcher. */
export function listMarkedSurfaces({ marks, images }: ChartSnapshot): MarkedSurface[] {
    const markedViews = BODY_VIEWS.filter((view) => marks.some((mark) => mark.view === view));
    return [...markedViews.map(getBodySurface), ...images.map(getImageSurface)].map((surface) => ({
        ...surface,
        marks: filterSurfaceMarks(marks, surface),
    }));
}

/** Converts a normalised point to surface units. */
export function toSurfacePoint({ x, y }: Point, { width, height }: Size): Point {
    'worklet';
    return { x: x * width, y: y * height };
}
