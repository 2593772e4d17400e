import fc from 'fast-check';

import type { Point } from '../geometry';
import {
    denormalizePoint,
    FITTED_VIEWPORT,
    getContentRect,
    getRectTransform,
    normalizePoint,
    panViewport,
    zoomViewport,
    type ViewportLayout,
} from '../viewport';

const PARAMETERS = { seed: 20270112, numRuns: 200 };
const SQUARE_LAYOUT = {
    containerSize: { width: 400, height: 400 },
    contentSize: { width: 100, height: 100 },
};

function createNumberArbitrary(min: number, max: number) {
    return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

function createPointArbitrary(min: number, max: number) {
    return fc.record({ x: createNumberArbitrary(min, max), y: createNumberArbitrary(min, max) });
}

const sizes = fc.record({
    width: createNumberArbitrary(200, 1400),
    height: createNumberArbitrary(200, 1400),
});
const layouts = fc.record({ containerSize: sizes, contentSize: sizes });
const normalizedPoints = createPointArbitrary(0, 1);
const gestureSequences = fc.array(
    fc.record({
        factor: createNumberArbitrary(0.25, 4),
        focalPoint: createPointArbitrary(0, 1400),
        offset: createPointArbitrary(-900, 900),
    }),
);

function applyGestures(
    layout: ViewportLayout,
    gestures: { factor: number; focalPoint: Point; offset: Point }[],
) {
    return gestures.reduce(
        (viewport, { factor, focalPoint, offset }) =>
            panViewport(zoomViewport(viewport, layout, factor, focalPoint), layout, offset),
        FITTED_VIEWPORT,
    );
}

function matchPoint({ x, y }: Point) {
    return { x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) };
}

describe('under any zoom and pan', () => {
    it('maps a touch on a displayed point back to that point', () => {
        const property = fc.property(
            layouts,
            gestureSequences,
            normalizedPoints,
            (layout, gestures, point) => {
                const contentRect = getContentRect(applyGestures(layout, gestures), layout);
                const fittedRect = getContentRect(FITTED_VIEWPORT, layout);
                const { width, height } = layout.containerSize;
                const [{ translateX }, { translateY }, { scale }] = getRectTransform(
                    fittedRect,
                    contentRect,
                    layout.containerSize,
                );
                const { x, y } = denormalizePoint(point, fittedRect);
                const displayedPoint = {
                    x: width / 2 + translateX + (x - width / 2) * scale,
                    y: height / 2 + translateY + (y - height / 2) * scale,
                };

                expect(normalizePoint(displayedPoint, contentRect)).toEqual(matchPoint(point));
            },
        );
        fc.assert(property, PARAMETERS);
    });

    it('keeps the zoom between 1 and 6', () => {
        const property = fc.property(layouts, gestureSequences, (layout, gestures) => {
            const { zoom } = applyGestures(layout, gestures);

            expect(zoom).toBeGreaterThanOrEqual(1);
            expect(zoom).toBeLessThanOrEqual(6);
        });
        fc.assert(property, PARAMETERS);
    });

    it('keeps the content over the centre of the container, also after a rotation', () => {
        const property = fc.property(
            layouts,
            gestureSequences,
            sizes,
            (layout, gestures, containerSize) => {
                const rect = getContentRect(applyGestures(layout, gestures), {
                    ...layout,
                    containerSize,
                });
                const { x, y } = normalizePoint(
                    { x: containerSize.width / 2, y: containerSize.height / 2 },
                    rect,
                );

                expect(Math.min(x, y)).toBeGreaterThan(0);
                expect(Math.max(x, y)).toBeLessThan(1);
            },
        );
        fc.assert(property, PARAMETERS);
    });
});

it('fits and centres the content at zoom 1', () => {
    const layout = { ...SQUARE_LAYOUT, contentSize: { width: 50, height: 100 } };

    expect(getContentRect(FITTED_VIEWPORT, layout)).toEqual({
        x: 100,
        y: 0,
        width: 200,
        height: 400,
    });
});

it('keeps the content under the focal point fixed while zooming', () => {
    const focalPoint = { x: 100, y: 300 };

    const viewport = zoomViewport(FITTED_VIEWPORT, SQUARE_LAYOUT, 3, focalPoint);

    expect(normalizePoint(focalPoint, getContentRect(viewport, SQUARE_LAYOUT))).toEqual(
        matchPoint({ x: 0.25, y: 0.75 }),
    );
});

it('pans by the offset, up to the edge of the content', () => {
    const viewport = panViewport({ ...FITTED_VIEWPORT, zoom: 2 }, SQUARE_LAYOUT, { x: 50, y: 900 });

    expect(getContentRect(viewport, SQUARE_LAYOUT)).toMatchObject({ x: -150, y: 0 });
});
