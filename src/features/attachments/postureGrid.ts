import type { Rect } from '../../utils/geometry';

/** Along the longer side of the image. */
const CELL_COUNT = 20;

/** Positions of the lines along one axis, symmetric about its centre. */
function listLinePositions(start: number, length: number, cellSize: number): number[] {
    'worklet';
    const lineCountPerSide = Math.ceil(length / 2 / cellSize) - 1;
    const positions: number[] = [];
    for (let index = -lineCountPerSide; index <= lineCountPerSide; index += 1) {
        positions.push(start + length / 2 + index * cellSize);
    }
    return positions;
}

/** SVG path data for a grid of square cells that is centred on the image and scales with it. */
export function buildGridPath({ x, y, width, height }: Rect): string {
    'worklet';
    const cellSize = Math.max(width, height) / CELL_COUNT;
    const columns = listLinePositions(x, width, cellSize).map(
        (lineX) => `M${lineX} ${y}v${height}`,
    );
    const rows = listLinePositions(y, height, cellSize).map((lineY) => `M${x} ${lineY}h${width}`);
    return columns.join('') + rows.join('');
}
