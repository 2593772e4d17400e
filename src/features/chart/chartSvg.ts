import { lightTheme } from '../../../designs/lightTheme';
import { BODY_VIEWS, type BodyView } from '../../database/tables/chart';
import { escapeMarkup } from '../../utils/escapeMarkup';
import { getArtwork } from './artwork';
import type { ChartMark } from './chartMark';
import type { ChartSnapshot } from './chartSnapshot';
import type { MarkedSurface } from './chartSurface';
import { getGlyphPath, GLYPH_STROKE_WIDTH, GLYPH_VIEW_BOX, type ChartSymbol } from './chartSymbol';
import { FIGURE_LABEL_FONT_SIZE, listFigureLayers } from './figureGeometry';
import { getMarkGeometry, getMarkScale } from './markGeometry';

const { colors } = lightTheme;

/** The approximate CSS pixels per surface unit of a printed figure. It sets the line widths. */
const PRINTED_FIGURE_SCALE = 0.3;
const LINE_ATTRIBUTES = { fill: 'none', 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };

type Attributes = Record<string, string | number | undefined>;

/** Escapes the values of `attributes`. `children` are markup. */
function renderElement(tagName: string, attributes: Attributes, children: string[] = []): string {
    const attributeText = Object.entries(attributes)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => ` ${name}="${escapeMarkup(value)}"`)
        .join('');
    return `<${tagName}${attributeText}>${children.join('')}</${tagName}>`;
}

function renderText(text: string, attributes: Attributes): string {
    return renderElement('text', { 'text-anchor': 'middle', ...attributes }, [escapeMarkup(text)]);
}

function getFigureId(view: BodyView): string {
    return `chart-figure-${view}`;
}

function renderFigure(view: BodyView): string {
    const { labels = [] } = getArtwork(view);
    return renderElement('g', { id: getFigureId(view) }, [
        ...listFigureLayers(view, PRINTED_FIGURE_SCALE).map((layer) =>
            renderElement('path', {
                d: layer.d,
                stroke: colors[layer.colorName],
                'stroke-width': layer.strokeWidth,
                'stroke-dasharray': layer.strokeDasharray,
            }),
        ),
        ...labels.map(({ text, x, y }) =>
            renderText(text, { x, y, 'font-size': FIGURE_LABEL_FONT_SIZE, fill: colors.paperText }),
        ),
    ]);
}

function renderMark(mark: ChartMark, surface: MarkedSurface, markScale: number): string[] {
    const { path, textLines } = getMarkGeometry(mark, surface, markScale);
    const { d, transform, strokeWidth } = path;
    return [
        renderElement('path', { d, transform, stroke: mark.color, 'stroke-width': strokeWidth }),
        ...textLines.map(({ text, x, y, fontSize, outlineWidth }) =>
            renderText(text, {
                x,
                y,
                'font-size': fontSize,
                'font-weight': 600,
                fill: colors.paperText,
                stroke: colors.paper,
                'stroke-width': outlineWidth,
                'paint-order': 'stroke',
            }),
        ),
    ];
}

/** An invisible SVG that defines the figures of `charts`. Include it once in each HTML document. */
export function renderFigureDefinitions(charts: readonly ChartSnapshot[]): string {
    const views = BODY_VIEWS.filter((view) =>
        charts.some(({ marks }) => marks.some((mark) => mark.view === view)),
    );
    return renderElement('svg', { width: 0, height: 0, style: 'position:absolute' }, [
        renderElement('defs', {}, views.map(renderFigure)),
    ]);
}

interface SurfaceSvgOptions {
    /** The length of the longer side, in CSS pixels. */
    maxSize: number;
    /** The data URI of the surface's `imageFileId`. */
    imageUri?: string;
}

/** A body view refers to a figure from `renderFigureDefinitions`. Text inherits its font. */
export function renderSurfaceSvg(
    surface: MarkedSurface,
    { maxSize, imageUri }: SurfaceSvgOptions,
): string {
    const { view, width, height } = surface;
    const displayScale = maxSize / Math.max(width, height);
    const markScale = getMarkScale(displayScale, 'preview');
    const attributes = {
        width: (width * displayScale).toFixed(2),
        height: (height * displayScale).toFixed(2),
        viewBox: `0 0 ${width} ${height}`,
        overflow: 'visible',
        ...LINE_ATTRIBUTES,
    };
    return renderElement('svg', attributes, [
        view === 'custom'
            ? renderElement('image', { href: imageUri, width, height })
            : renderElement('use', { href: `#${getFigureId(view)}` }),
        ...surface.marks.flatMap((mark) => renderMark(mark, surface, markScale)),
    ]);
}

/** `size` is in CSS pixels. */
export function renderSymbolSvg({ symbolIndex, color }: ChartSymbol, size: number): string {
    const attributes = { width: size, height: size, viewBox: GLYPH_VIEW_BOX, ...LINE_ATTRIBUTES };
    const d = getGlyphPath(symbolIndex);
    return renderElement('svg', attributes, [
        renderElement('path', { d, stroke: color, 'stroke-width': GLYPH_STROKE_WIDTH }),
    ]);
}
