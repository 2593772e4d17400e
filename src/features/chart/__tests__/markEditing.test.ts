import { buildStrokeMark, buildSymbolMark, getRegion } from '../../../../test/factories/chart';
import type { ChartMark } from '../chartMark';
import { changeMarkRegion, locateRegion, locateStroke } from '../editor/markEditing';
import { listErasedMarkIds } from '../editor/markHitTest';
import { findRegion } from '../findRegion';
import { filterRegionOptions, listRegionOptions } from '../regions/regionSearch';

const BACK_VIEW = { view: 'back', customImageId: null } as const;

describe('changeMarkRegion', () => {
    it('keeps the position for an adjacent region', () => {
        const mark = buildSymbolMark('back', 'left-teres-minor');

        const { points, region } = changeMarkRegion(
            mark,
            'back',
            getRegion('back', 'left-teres-major'),
        );

        expect(points).toEqual(mark.points);
        expect(region).toEqual({ name: 'teres major', side: 'left', area: 'shoulder' });
    });

    it('moves the mark into a distant region', () => {
        const mark = buildSymbolMark('back', 'left-teres-minor');

        const { points } = changeMarkRegion(mark, 'back', getRegion('back', 'right-soleus'));

        expect(findRegion('back', points[0])?.id).toBe('right-soleus');
    });
});

it('puts a second mark in a region beside the first', () => {
    const firstMark = buildSymbolMark('back', 'left-latissimus-dorsi');

    const { points } = locateRegion('back', getRegion('back', 'left-latissimus-dorsi'), [
        firstMark,
    ]);

    expect(points).not.toEqual(firstMark.points);
    expect(findRegion('back', points[0])?.id).toBe('left-latissimus-dorsi');
});

describe('locateStroke', () => {
    it('omits the ends that lie off the surface', () => {
        const points = [-0.2, 0.123456, 0.9, 1.2].map((x) => ({ x, y: 0.5 }));

        expect(locateStroke(BACK_VIEW, points)?.points.map(({ x }) => x)).toEqual([0.1235, 0.9]);
    });

    it('returns null for a stroke that is entirely off the surface', () => {
        expect(locateStroke(BACK_VIEW, [{ x: -0.2, y: 0.5 }])).toBeNull();
    });
});

describe('the eraser', () => {
    const marks: ChartMark[] = [
        { ...buildSymbolMark('back', 'sacrum'), id: 'first', points: [{ x: 0.1, y: 0.1 }] },
        { ...buildSymbolMark('back', 'sacrum'), id: 'second', points: [{ x: 0.11, y: 0.1 }] },
        {
            ...buildStrokeMark('back', [
                { x: 0.2, y: 0.5 },
                { x: 0.8, y: 0.5 },
            ]),
            id: 'stroke',
        },
    ];

    it.each([
        ['only the nearest mark for a tap', [{ x: 102, y: 100 }], ['first']],
        ['a stroke that is tapped between its points', [{ x: 500, y: 505 }], ['stroke']],
        [
            'every mark along a fast swipe',
            [
                { x: 0, y: 100 },
                { x: 400, y: 100 },
            ],
            ['first', 'second'],
        ],
        ['nothing for a tap away from the marks', [{ x: 500, y: 300 }], []],
    ])('erases %s', (_description, eraserPoints, expectedIds) => {
        expect(listErasedMarkIds(marks, { width: 1000, height: 1000 }, 1, eraserPoints)).toEqual(
            expectedIds,
        );
    });
});

describe('the region list', () => {
    it.each([
        ['  Lev SCAP left ', ['Left levator scapulae']],
        ['R. QL', ['Right quadratus lumborum']],
        ['masseter', ['Left masseter', 'Right masseter']],
        ['l4', ['Left L4', 'L4', 'Right L4']],
        ['(*', []],
    ])('finds "%s" from the back view', (searchText, expectedTitles) => {
        const options = filterRegionOptions(listRegionOptions('back'), searchText);

        expect(options.map(({ title }) => title)).toEqual(expectedTitles);
    });

    it('starts with the regions under the mark that is being corrected', () => {
        const { points } = buildSymbolMark('back', 'left-piriformis');

        const titles = listRegionOptions('back', points[0]).map(({ title }) => title);

        expect(titles.slice(0, 2)).toEqual(['Left piriformis', 'Left gluteus maximus']);
    });
});
