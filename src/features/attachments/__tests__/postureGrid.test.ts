import { buildGridPath } from '../postureGrid';

describe('buildGridPath', () => {
    it.each([
        {
            rect: { x: 0, y: 0, width: 30, height: 200 },
            expected: ['M5 0v200', 'M15 0v200', 'M25 0v200'],
        },
        {
            rect: { x: -7, y: -9, width: 60, height: 400 },
            expected: ['M3 -9v400', 'M23 -9v400', 'M43 -9v400'],
        },
    ])('centres the columns on $rect and scales them with it', ({ rect, expected }) => {
        expect(buildGridPath(rect).match(/M[^M]+v\d+/g)).toEqual(expected);
    });
});
