import { encodeSignature, isValidSignature } from '../signature';

const LINE = [
    { x: 100, y: 100 },
    { x: 300, y: 150 },
];

describe('isValidSignature', () => {
    it.each([
        ['a blank pad', []],
        ['a dot', [[{ x: 100, y: 100 }]]],
        [
            'a tap with slight movement',
            [
                [
                    { x: 100, y: 100 },
                    { x: 106, y: 104 },
                ],
            ],
        ],
        ['two distant dots', LINE.map((point) => [point])],
    ])('rejects %s', (_description, strokes) => {
        expect(isValidSignature(strokes)).toBe(false);
    });

    it('accepts a line beside a dot', () => {
        expect(isValidSignature([[{ x: 10, y: 10 }], LINE])).toBe(true);
    });
});

describe('encodeSignature', () => {
    it('crops the image to the strokes', () => {
        const svg = Buffer.from(encodeSignature([LINE]).bytes).toString();

        expect(svg).toContain('viewBox="92 92 216 66"><path d="M100,100L300,150"');
    });

    it('throws for a blank pad', () => {
        expect(() => encodeSignature([])).toThrow(RangeError);
    });
});
