import { buildStrokePath } from '../strokePath';

it('draws a single point as a line of zero length', () => {
    expect(buildStrokePath([{ x: 3, y: 4 }])).toBe('M3,4L3,4');
});
