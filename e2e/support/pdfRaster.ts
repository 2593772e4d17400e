import { execFileSync } from 'node:child_process';

import { PNG } from 'pngjs';

import type { Rect } from '../../src/utils/geometry';

const DOTS_PER_INCH = 400;
const CHANNEL_TOLERANCE = 2;

/** Requires pdftoppm, from poppler-utils. */
export function rasterizeFirstPage(pdfBytes: Uint8Array) {
    const args = ['-png', '-singlefile', '-r', String(DOTS_PER_INCH), '-'];
    return PNG.sync.read(execFileSync('pdftoppm', args, { input: pdfBytes, maxBuffer: Infinity }));
}

/** The bounding box of the pixels in `searchArea` that have the colour `hexColor`. */
export function findColorBounds(image: PNG, hexColor: string, searchArea?: Rect): Rect {
    const channels = [...Buffer.from(hexColor.slice(1), 'hex')];
    const area = searchArea ?? { x: 0, y: 0, width: image.width, height: image.height };
    let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let y = area.y; y < area.y + area.height; y += 1) {
        for (let x = area.x; x < area.x + area.width; x += 1) {
            const offset = (y * image.width + x) * 4;
            const isMatch = channels.every(
                (value, index) =>
                    Math.abs(image.data[offset + index]! - value) <= CHANNEL_TOLERANCE,
            );
            if (isMatch) {
                [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
                [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
            }
        }
    }
    if (left === Infinity) {
        throw new Error(`No pixel in searchArea has hexColor ${hexColor}.`);
    }
    return { x: left, y: top, width: right - left, height: bottom - top };
}

/** The centre of the pixels of `hexColor`, from 0 to 1 of `frame` on each axis. */
export function findRelativeCenter(image: PNG, hexColor: string, frame: Rect) {
    const { x, y, width, height } = findColorBounds(image, hexColor, frame);
    return {
        x: (x + width / 2 - frame.x) / frame.width,
        y: (y + height / 2 - frame.y) / frame.height,
    };
}
