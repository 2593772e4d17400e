import { BODY_VIEWS } from '../../src/database/tables/chart';
import { getArtwork } from '../../src/features/chart/artwork';
import type { ChartMark } from '../../src/features/chart/chartMark';
import type { ChartSymbol } from '../../src/features/chart/chartSymbol';
import { BOTH_SIDES, type MeasureContent } from '../../src/features/measures/measure';
import { LEFS_ITEM_COUNT } from '../../src/features/measures/scoring';
import type { Random } from './random';

const MAX_VIEW_COUNT = 2;
const STROKE_POINT_COUNT = 16;
/** In artwork units. */
const MAX_ANCHOR_OFFSET = 8;
const LABEL_TEXTS = ['Scar', 'Bruise', 'Refers to temple'];
const MOVEMENTS = ['flexion', 'extension', 'abduction', 'external rotation'];
const MUSCLES = ['Deltoid', 'Gluteus medius', 'Quadriceps', 'Tibialis anterior'];
const ACTIVITIES = ['Driving', 'Sleeping', 'Lifting a child', 'Running'];

export function generateMarks(
    random: Random,
    symbols: readonly ChartSymbol[],
    markCount: number,
): ChartMark[] {
    const views = random.selectItems(BODY_VIEWS, MAX_VIEW_COUNT);

    function generateCoordinate(anchor: number, size: number): number {
        const offset = random.generateInteger(-MAX_ANCHOR_OFFSET, MAX_ANCHOR_OFFSET);
        return Number(((anchor + offset) / size).toFixed(4));
    }

    return Array.from({ length: markCount }, (): ChartMark => {
        const view = random.selectItem(views);
        const { regions, width, height } = getArtwork(view);
        const { name, side, area, anchor } = random.selectItem(regions);
        const { symbolIndex, color } = random.selectItem(symbols);
        const mark = { id: random.generateUuid(), view, customImageId: null, color };
        const generatePoint = (): ChartMark['points'][0] => ({
            x: generateCoordinate(anchor[0], width),
            y: generateCoordinate(anchor[1], height),
        });
        const points: ChartMark['points'] = [generatePoint()];
        if (random.generateBoolean(0.1)) {
            points.push(...Array.from({ length: STROKE_POINT_COUNT - 1 }, generatePoint));
            return { ...mark, points, region: null, kind: 'stroke' };
        }
        const region = { name, side, area };
        return random.generateBoolean(0.1)
            ? { ...mark, points, region, kind: 'label', text: random.selectItem(LABEL_TEXTS) }
            : { ...mark, points, region, kind: 'symbol', symbolIndex };
    });
}

export function generateMeasureContent(random: Random): MeasureContent {
    const { generateInteger, selectItem, selectItems } = random;
    const type = selectItem(['ROM', 'MMT', 'PSFS', 'LEFS'] as const);
    switch (type) {
        case 'ROM': {
            const joint = selectItem(['Shoulder', 'Hip']);
            const rows = selectItems(MOVEMENTS, 4).flatMap((movement) =>
                BOTH_SIDES.map((side) => ({
                    joint,
                    movement,
                    side,
                    mode: 'active' as const,
                    referenceDegrees: null,
                    degrees: generateInteger(20, 90),
                })),
            );
            return { type, data: { rows } };
        }
        case 'MMT': {
            const rows = selectItems(MUSCLES, 4).map((muscle) => ({
                muscle,
                side: selectItem(BOTH_SIDES),
                grade: generateInteger(2, 5),
                modifier: null,
            }));
            return { type, data: { rows } };
        }
        case 'PSFS': {
            const rows = selectItems(ACTIVITIES, 4).map((activity) => ({
                activity,
                rating: generateInteger(0, 10),
            }));
            return { type, data: { rows } };
        }
        case 'LEFS': {
            const answers = Array.from({ length: LEFS_ITEM_COUNT }, () => generateInteger(0, 4));
            return { type, data: { answers } };
        }
    }
}
