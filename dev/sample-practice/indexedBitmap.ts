export type Vertex = readonly [x: number, y: number];
export type RgbColor = readonly [red: number, green: number, blue: number];

/** One palette index for each pixel, top row first. `width` must be a multiple of 4. */
interface IndexedBitmap {
    width: number;
    height: number;
    pixels: Uint8Array;
}

const BMP_HEADER_BYTE_COUNT = 54;

/** The ascending x coordinates at which the edges of `polygon` cross the scanline at `y`. */
function listCrossings(polygon: readonly Vertex[], y: number): number[] {
    const crossings: number[] = [];
    polygon.forEach((end, index) => {
        const start = polygon.at(index - 1) ?? end;
        if (start[1] <= y !== end[1] <= y) {
            crossings.push(start[0] + ((y - start[1]) / (end[1] - start[1])) * (end[0] - start[0]));
        }
    });
    return crossings.sort((first, second) => first - second);
}

/** Antialiases by interpolating palette indexes, so the palette must be a gradient. */
export function fillPolygon(
    { width, height, pixels }: IndexedBitmap,
    polygon: readonly Vertex[],
    colorIndex: number,
): void {
    for (let y = 0; y < height; y += 1) {
        const row = pixels.subarray(y * width, (y + 1) * width);
        const blendPixel = (x: number, coverage: number): void => {
            row[x] = (row[x] ?? 0) * (1 - coverage) + colorIndex * coverage;
        };
        const crossings = listCrossings(polygon, y + 0.5);
        for (let index = 0; index < crossings.length; index += 2) {
            const [left = 0, right = 0] = crossings.slice(index);
            blendPixel(Math.floor(left), 1 - (left % 1));
            blendPixel(Math.floor(right), right % 1);
            row.fill(colorIndex, Math.floor(left) + 1, Math.floor(right));
        }
    }
}

/** An uncompressed 8-bit BMP file. `palette` has 256 colours. */
export function encodeBmp(
    { width, height, pixels }: IndexedBitmap,
    palette: readonly RgbColor[],
): Uint8Array {
    const paletteBytes = palette.flatMap(([red, green, blue]) => [blue, green, red, 0]);
    const pixelOffset = BMP_HEADER_BYTE_COUNT + paletteBytes.length;
    const bytes = new Uint8Array(pixelOffset + pixels.length);
    const header = new DataView(bytes.buffer);
    bytes.set(new TextEncoder().encode('BM'));
    header.setUint32(2, bytes.length, true);
    header.setUint32(10, pixelOffset, true);
    header.setUint32(14, 40, true); // Size of BITMAPINFOHEADER.
    header.setInt32(18, width, true);
    header.setInt32(22, -height, true); // Negative for top-down rows.
    header.setUint16(26, 1, true); // Plane count.
    header.setUint16(28, 8, true); // Bits per pixel.
    bytes.set(paletteBytes, BMP_HEADER_BYTE_COUNT);
    bytes.set(pixels, pixelOffset);
    return bytes;
}
