import type { Size } from '../../utils/geometry';

export const TICK_WIDTH = 3;

const TARGET_TICK_SPACING = 8;
/** The gap count is a multiple of this, so that each score from 0 to 10 falls on a tick. */
const STEP_COUNT = 10;

/** Both values are SVG path data. */
interface TickBarLayout {
    filledPath: string;
    emptyPath: string;
}

/** Spaces the ticks about equally at every width. */
export function layoutTickBar(fraction: number | null, { width, height }: Size): TickBarLayout {
    const gapsPerStep = Math.max(1, Math.round(width / TARGET_TICK_SPACING / STEP_COUNT));
    const gapCount = gapsPerStep * STEP_COUNT;
    const inset = TICK_WIDTH / 2;
    const tickPaths = Array.from({ length: gapCount + 1 }, (_, index) => {
        const x = inset + ((width - TICK_WIDTH) * index) / gapCount;
        return `M${x},${inset}V${height - inset}`;
    });
    const filledCount = fraction === null ? 0 : Math.round(fraction * gapCount) + 1;
    return {
        filledPath: tickPaths.slice(0, filledCount).join(''),
        emptyPath: tickPaths.slice(filledCount).join(''),
    };
}
