import { i18n } from '../../../i18n/i18n';
import type { RegionName } from '../chartMark';

const AREA_ORDER = [
    ...['head', 'face', 'jaw', 'neck', 'shoulder'],
    ...['upper arm', 'elbow', 'forearm', 'wrist', 'hand'],
    ...['chest', 'upper back', 'mid back', 'abdomen', 'low back'],
    ...['hip', 'thigh', 'knee', 'lower leg', 'ankle', 'foot'],
];

function listLevels(prefix: string, levelCount: number): string[] {
    return Array.from({ length: levelCount }, (_value, index) => `${prefix}${index + 1}`);
}

const SPINAL_ORDER = [
    'occiput',
    ...listLevels('C', 7),
    ...listLevels('T', 12),
    ...listLevels('L', 5),
    'sacrum',
    'sacroiliac joint',
    'coccyx',
];

/** Orders from head to foot. Within an area, spinal levels follow the other regions. */
export function compareRegions(first: RegionName, second: RegionName): number {
    return (
        AREA_ORDER.indexOf(first.area) - AREA_ORDER.indexOf(second.area) ||
        SPINAL_ORDER.indexOf(first.name) - SPINAL_ORDER.indexOf(second.name)
    );
}

export function isSameRegion(first: RegionName, second: RegionName | null): boolean {
    return first.name === second?.name && first.side === second.side;
}

/** For example "left upper trapezius". A midline region has no side. */
export function formatRegionName({ name, side }: RegionName): string {
    return i18n.t(`chart:regionName.${side}`, { name });
}

/** Names each distinct region in anatomical order. A left and right pair is one bilateral entry. */
export function summarizeRegions(regions: readonly RegionName[]): string[] {
    const phrases = [...regions].sort(compareRegions).map((region) => {
        const sides = regions.filter(({ name }) => name === region.name).map(({ side }) => side);
        const isBilateral =
            region.side !== 'midline' && sides.includes('left') && sides.includes('right');
        return isBilateral
            ? i18n.t('chart:regionName.bilateral', { name: region.name })
            : formatRegionName(region);
    });
    return [...new Set(phrases)];
}
