import type { ChartView } from '../../database/tables/chart';
import type { Services } from '../../services/services';
import type { Point } from '../../utils/geometry';

export interface RegionName {
    name: string;
    /** The client's side, not the viewer's. */
    side: 'left' | 'right' | 'midline';
    area: string;
}

/** Identifies what a mark is drawn on: a body view or one custom image. */
export interface SurfaceKey {
    view: ChartView;
    /** Null unless `view` is 'custom'. */
    customImageId: string | null;
}

interface MarkBase extends SurfaceKey {
    id: string;
    /** Normalised to 0–1 of the surface's size. Only a stroke has more than one. */
    points: [Point, ...Point[]];
    color: string;
    /** Null for a stroke, on a custom image and outside the figure. */
    region: RegionName | null;
}

export type MarkContent =
    { kind: 'symbol'; symbolIndex: number } | { kind: 'label'; text: string } | { kind: 'stroke' };

export type ChartMark = MarkBase & MarkContent;

export function filterSurfaceMarks(marks: readonly ChartMark[], surface: SurfaceKey): ChartMark[] {
    return marks.filter(
        (mark) => mark.view === surface.view && mark.customImageId === surface.customImageId,
    );
}

/** Returns the marks with new ids, for another note. */
export function copyChartMarks(
    { cryptography }: Services,
    marks: readonly ChartMark[],
): ChartMark[] {
    return marks.map((mark) => ({ ...mark, id: cryptography.createUuid() }));
}
