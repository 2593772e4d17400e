import fc from 'fast-check';

import { BODY_VIEWS } from '../../../database/tables/chart';
import { getContentRect, normalizePoint } from '../../../utils/viewport';
import { getArtwork } from '../artwork';
import { formatViewBox } from '../chartViewport';
import { locatePoint } from '../editor/markEditing';
import { findRegion } from '../findRegion';

it.each(BODY_VIEWS)('resolves the anchor of every %s region to that region', (view) => {
    const { width, height, regions } = getArtwork(view);

    const regionIds = regions.map(
        ({ anchor: [x, y] }) => findRegion(view, { x: x / width, y: y / height })?.id,
    );

    expect(regionIds).toEqual(regions.map(({ id }) => id));
});

it.each([
    ['front', { x: 0.56, y: 0.26 }, 'left'],
    ['face', { x: 0.65, y: 0.5 }, 'left'],
    ['back', { x: 0.56, y: 0.26 }, 'right'],
    ['spine', { x: 0.65, y: 0.45 }, 'right'],
] as const)(
    'names the viewer’s right on the %s view, at %j, as the client’s %s',
    (view, point, side) => {
        expect(findRegion(view, point)?.side).toBe(side);
    },
);

it('resolves a near miss above the shoulder to the nearest region', () => {
    expect(findRegion('back', { x: 0.37, y: 0.17 })).toMatchObject({
        name: 'upper trapezius',
        side: 'left',
        area: 'shoulder',
    });
});

it.each([
    { x: 0.05, y: 0.05 },
    { x: -1, y: 2 },
    { x: NaN, y: NaN },
])('returns null for %j, which is outside the figure', (point) => {
    expect(findRegion('back', point)).toBeNull();
});

it('names the region that is drawn under a touch, at any zoom, pan and canvas size', () => {
    const artwork = getArtwork('back');
    const lengths = fc.integer({ min: 200, max: 1400 });
    const fractions = fc.integer({ min: 0, max: 100 }).map((percentage) => percentage / 100);
    const property = fc.property(
        fc.constantFrom(...artwork.regions),
        fc.record({ width: lengths, height: lengths }),
        fc.record({
            zoom: fractions.map((fraction) => 1 + 5 * fraction),
            center: fc.record({ x: fractions, y: fractions }),
        }),
        ({ anchor, name, side }, containerSize, viewport) => {
            const contentRect = getContentRect(viewport, { containerSize, contentSize: artwork });
            const [minX, minY, width, height] = formatViewBox(contentRect, artwork, containerSize)
                .split(' ')
                .map(Number);
            const touch = {
                x: ((anchor[0] - minX) / width) * containerSize.width,
                y: ((anchor[1] - minY) / height) * containerSize.height,
            };

            const { region } = locatePoint(
                { view: 'back', customImageId: null },
                normalizePoint(touch, contentRect),
            );

            expect(region).toMatchObject({ name, side });
        },
    );
    fc.assert(property, { seed: 20270112, numRuns: 300 });
});
