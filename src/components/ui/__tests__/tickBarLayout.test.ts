import { layoutTickBar } from '../tickBarLayout';

function countTicks(path: string) {
    return path.split('M').length - 1;
}

it.each([
    [30, 11],
    [240, 31],
    [640, 81],
])('draws a bar of width %i with %i ticks', (width, expectedCount) => {
    const { emptyPath } = layoutTickBar(null, { width, height: 14 });

    expect(countTicks(emptyPath)).toBe(expectedCount);
});

it.each([
    [null, 0],
    [0, 1],
    [0.7, 22],
    [1, 31],
])('for fraction %s, fills %i of 31 ticks', (fraction, expectedCount) => {
    const { filledPath } = layoutTickBar(fraction, { width: 240, height: 14 });

    expect(countTicks(filledPath)).toBe(expectedCount);
});
