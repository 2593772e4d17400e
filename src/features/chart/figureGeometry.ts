import type { ColorName } from '../../../designs/theme';
import type { BodyView } from '../../database/tables/chart';
import { clampValue } from '../../utils/geometry';
import { getArtwork } from './artwork';

export const FIGURE_LABEL_FONT_SIZE = 13;

interface FigureLayer {
    colorName: ColorName;
    d: string;
    strokeWidth: number;
    strokeDasharray?: string;
}

/** The figure's lines in drawing order. `displayScale` is points per surface unit. */
export function listFigureLayers(view: BodyView, displayScale: number): FigureLayer[] {
    const { regions, detailPaths, outline } = getArtwork(view);
    // Lines scale more slowly than the figure: visible in a thumbnail, thin at full zoom.
    const unitWidth = clampValue(Math.sqrt(displayScale), 0.4, 1.4) / displayScale;

    function joinBorders(isDeep: boolean): string {
        return regions
            .filter((region) => Boolean(region.isDeep) === isDeep)
            .map((region) => region.path)
            .join('');
    }

    const border = { colorName: 'chartRegion', strokeWidth: 0.8 * unitWidth } as const;
    return [
        { ...border, d: joinBorders(false) },
        { ...border, d: joinBorders(true), strokeDasharray: '3 3' },
        { colorName: 'chartOutline', d: detailPaths.join(''), strokeWidth: 0.7 * unitWidth },
        { colorName: 'chartOutline', d: outline, strokeWidth: 1.5 * unitWidth },
    ];
}
