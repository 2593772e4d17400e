import { utf8ToBytes } from '@noble/hashes/utils.js';

import { getBounds, type Point } from './geometry';
import { buildStrokePath } from './strokePath';

/** Points in the coordinate space of SIGNATURE_CANVAS, at any display size. */
export type SignatureStroke = readonly Point[];

export const SIGNATURE_CANVAS = { width: 600, height: 320, strokeWidth: 4 } as const;

/** The minimum diagonal of the largest stroke, in canvas units. Anything smaller is a dot. */
const MIN_STROKE_EXTENT = 30;

/** False for a blank pad and for any number of dots. */
export function isValidSignature(strokes: readonly SignatureStroke[]): boolean {
    return strokes
        .filter((stroke) => stroke.length > 1)
        .map((stroke) => getBounds(stroke))
        .some(({ width, height }) => Math.hypot(width, height) >= MIN_STROKE_EXTENT);
}

/** An SVG image cropped to `strokes`. Its colour is `currentColor`, which is black in an `img`. */
export function encodeSignature(strokes: readonly SignatureStroke[]): {
    bytes: Uint8Array;
    mimeType: string;
} {
    if (!isValidSignature(strokes)) {
        throw new RangeError(`strokes has no stroke of at least ${MIN_STROKE_EXTENT} units.`);
    }
    const { strokeWidth } = SIGNATURE_CANVAS;
    const margin = 2 * strokeWidth;
    const bounds = getBounds(strokes.flat());
    const width = Math.ceil(bounds.width + 2 * margin);
    const height = Math.ceil(bounds.height + 2 * margin);
    const viewBox = [Math.round(bounds.x - margin), Math.round(bounds.y - margin), width, height];
    const svg =
        `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
        `viewBox="${viewBox.join(' ')}"><path d="${strokes.map(buildStrokePath).join('')}" ` +
        `fill="none" stroke="currentColor" stroke-width="${strokeWidth}" ` +
        'stroke-linecap="round" stroke-linejoin="round"/></svg>';
    return { bytes: utf8ToBytes(svg), mimeType: 'image/svg+xml' };
}
