import { clampValue, getBounds, type Point, type Rect, type Size } from '../../utils/geometry';
import { buildStrokePath } from '../../utils/strokePath';
import type { ChartMark } from './chartMark';
import { toSurfacePoint } from './chartSurface';
import { getGlyphPath, GLYPH_SIZE, GLYPH_STROKE_WIDTH } from './chartSymbol';

/** In surface units. */
export const PEN_STROKE_WIDTH = 3.5;
const NOMINAL_SYMBOL_SIZE = 30;

/** In points. */
const MAX_SYMBOL_SIZE = 30;
const MIN_SYMBOL_SIZES = { editor: 18, preview: 14, thumbnail: 9 };

/** In glyph units. */
const LABEL_FONT_SIZE = 14;
const LABEL_LINE_HEIGHT = 16;
const LABEL_CHARACTER_WIDTH = 7.5;
const LABEL_POINTER = { d: 'M0-1.5L2 2H-2Z', strokeWidth: 2.5 };

/** Matches up to 16 characters that end at a word boundary, or 16 characters of a longer word. */
const LABEL_LINE_PATTERN = /\S.{0,15}(?=\s|$)|\S{16}/gu;

export type ChartDisplay = keyof typeof MIN_SYMBOL_SIZES;

/** SVG attributes in surface units, shared by the screen and the PDF. */
interface MarkGeometry {
    path: { d: string; strokeWidth: number; transform?: string };
    /** Each is centred on `x`, with its baseline at `y`. */
    textLines: (Point & { text: string; fontSize: number; outlineWidth: number })[];
}

/** Surface units per glyph unit. It keeps symbols legible when small and compact when zoomed. */
export function getMarkScale(displayScale: number, display: ChartDisplay): number {
    const nominalSize = NOMINAL_SYMBOL_SIZE * displayScale;
    const symbolSize = clampValue(nominalSize, MIN_SYMBOL_SIZES[display], MAX_SYMBOL_SIZE);
    return symbolSize / GLYPH_SIZE / displayScale;
}

function layoutLabel(text: string, { x, y }: Point, markScale: number): MarkGeometry['textLines'] {
    const fontSize = LABEL_FONT_SIZE * markScale;
    return (text.match(LABEL_LINE_PATTERN) ?? []).map((lineText, lineIndex) => ({
        text: lineText,
        x,
        y: y + (lineIndex + 1.1) * LABEL_LINE_HEIGHT * markScale,
        fontSize,
        outlineWidth: fontSize / 4,
    }));
}

export function getMarkGeometry(mark: ChartMark, surface: Size, markScale: number): MarkGeometry {
    if (mark.kind === 'stroke') {
        const d = buildStrokePath(mark.points.map((point) => toSurfacePoint(point, surface)));
        return { path: { d, strokeWidth: PEN_STROKE_WIDTH }, textLines: [] };
    }
    const center = toSurfacePoint(mark.points[0], surface);
    const translation = `translate(${center.x.toFixed(2)} ${center.y.toFixed(2)})`;
    const transform = `${translation} scale(${markScale.toFixed(3)})`;
    if (mark.kind === 'label') {
        const textLines = layoutLabel(mark.text, center, markScale);
        return { path: { ...LABEL_POINTER, transform }, textLines };
    }
    const d = getGlyphPath(mark.symbolIndex);
    return { path: { d, strokeWidth: GLYPH_STROKE_WIDTH, transform }, textLines: [] };
}

/** In surface units. The width of a label's text is an estimate. */
export function getMarkBounds(mark: ChartMark, surface: Size, markScale: number): Rect {
    const points = mark.points.map((point) => toSurfacePoint(point, surface));
    if (mark.kind === 'label') {
        for (const { text, x, y } of getMarkGeometry(mark, surface, markScale).textLines) {
            const halfWidth = (text.length * LABEL_CHARACTER_WIDTH * markScale) / 2;
            points.push({ x: x - halfWidth, y }, { x: x + halfWidth, y });
        }
    }
    const margin = mark.kind === 'label' ? LABEL_FONT_SIZE / 2 : GLYPH_SIZE / 2;
    return getBounds(points, margin * markScale);
}
