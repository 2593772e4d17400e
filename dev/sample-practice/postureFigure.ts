import { scaleLinear } from 'd3-scale';
import { pointsOnPath } from 'points-on-path';

import { encodeBmp, fillPolygon, type RgbColor, type Vertex } from './indexedBitmap';

const SIZE = { width: 600, height: 800 };
/** Moves the figure, which is drawn around x = 240, to the centre of the picture. */
const FIGURE_OFFSET_X = 60;
const CURVE_TOLERANCE = 1;

const COLOR_INDEXES = { wall: 0, floor: 36, skin: 128, arm: 140, clothing: 236, hair: 255 };
const interpolateColor = scaleLinear<RgbColor>(
    [COLOR_INDEXES.wall, COLOR_INDEXES.skin, COLOR_INDEXES.hair],
    [
        [230, 228, 222],
        [172, 122, 90],
        [36, 42, 56],
    ],
);

const FLOOR: Vertex[] = [
    [0, 704],
    [SIZE.width, 704],
    [SIZE.width, SIZE.height],
    [0, SIZE.height],
];

/** A standing person seen from the side, in drawing order. */
const FIGURE_PARTS = [
    {
        colorIndex: COLOR_INDEXES.skin,
        path: `M240 52 C262 52 278 66 279 88 L279 97 L287 111 L280 114 L281 122 L279 126
            C280 138 276 141 268 140 L258 139 C255 150 255 158 258 168 L268 186 L278 440
            C277 480 270 510 266 540 C267 556 262 568 259 582 C254 630 248 680 249 712
            C256 726 284 736 304 742 C310 746 308 751 302 751 L218 751 C208 749 210 736 215 720
            C218 690 204 640 205 610 C206 585 218 565 219 548 C218 510 208 480 206 440 L222 300
            L210 176 L219 156 C221 144 220 134 216 126 C204 116 198 102 200 86
            C202 66 218 52 240 52 Z`,
    },
    {
        colorIndex: COLOR_INDEXES.clothing,
        path: `M213 168 C230 166 252 174 267 182 C278 200 289 216 289 236 C289 254 280 262 279 280
            C278 310 283 335 280 365 C279 400 282 440 276 482 L210 482 L204 432
            C188 418 186 385 198 360 C208 340 214 322 212 300 C208 270 194 245 196 215
            C197 196 206 180 213 168 Z`,
    },
    {
        colorIndex: COLOR_INDEXES.arm,
        path: `M238 184 C256 184 260 202 258 222 L253 298 C258 330 262 365 262 396
            C270 415 268 440 260 452 C250 452 244 425 246 398 C236 365 226 330 225 302
            C220 270 215 230 217 208 C218 194 226 184 238 184 Z`,
    },
    {
        colorIndex: COLOR_INDEXES.hair,
        path: `M277 76 C270 52 248 45 230 49 C220 51 212 56 206 63 C194 50 174 58 175 74
            C176 88 188 93 197 90 C197 108 206 122 218 128 C228 118 226 100 240 94
            C250 80 262 76 277 76 Z`,
    },
];

/** Returns a BMP file of a figure whose head is `headOffsetX` pixels ahead of its hips. */
export function drawPostureFigure(headOffsetX: number): Uint8Array {
    // From the y of the head, shoulder, chest and waist to the fraction of the offset.
    const getOffsetFraction = scaleLinear([130, 200, 260, 330], [1, 0.4, 0.1, 0]).clamp(true);
    const bitmap = { ...SIZE, pixels: new Uint8Array(SIZE.width * SIZE.height) };
    fillPolygon(bitmap, FLOOR, COLOR_INDEXES.floor);
    for (const { path, colorIndex } of FIGURE_PARTS) {
        const polygon = pointsOnPath(path, CURVE_TOLERANCE)
            .flat()
            .map(([x, y]): Vertex => [x + FIGURE_OFFSET_X + headOffsetX * getOffsetFraction(y), y]);
        fillPolygon(bitmap, polygon, colorIndex);
    }
    // The scale reuses one array for its results.
    const palette = Array.from({ length: 256 }, (_, index): RgbColor => [
        ...interpolateColor(index),
    ]);
    return encodeBmp(bitmap, palette);
}
