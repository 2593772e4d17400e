import type { Size } from '../../../utils/geometry';
import type { ChartSnapshot } from '../../chart/chartSnapshot';
import { listMarkedSurfaces, type MarkedSurface } from '../../chart/chartSurface';
import { renderSurfaceSvg, renderSymbolSvg } from '../../chart/chartSvg';
import { renderTemplate } from './renderTemplate';

const MAX_SIDEBAR_FIGURE_COUNT = 2;

// Lengths in CSS pixels.
const SIDEBAR_CHART_SIZE = { width: 246, height: 310 };
const FULL_WIDTH_FIGURE_SIZE = { width: 440, height: 270 };
const LEGEND_SYMBOL_SIZE = 14;

/** From stored file id to data URI. Null if the file could not be read. */
type ImageUris = ReadonlyMap<string, string | null>;

export interface NoteAssets {
    letterheadHtml: string;
    imageUris: ImageUris;
}

interface NoteBody {
    sectionsHtml: string;
    painHtml: string;
    chart: ChartSnapshot;
    imageUris: ImageUris;
}

// Whitespace between the figures would add to their width.
const CHART_TEMPLATE = `
<section class="unbroken clear">
    <h2>{{labels.note.chart}}</h2>
    <div class="surfaces">{{#figures}}<figure style="width: {{width}}px">
        {{{surfaceSvg}}}
        <figcaption class="caption">
            <span class="label">{{sideLabels.0}}</span>
            <strong>{{title}}</strong>
            <span class="label">{{sideLabels.1}}</span>
        </figcaption>
        {{#isImageMissing}}
        <p class="caption">{{labels.note.missingChartImage}}</p>
        {{/isImageMissing}}
    </figure>{{/figures}}</div>
    <ul class="legend">{{#legend}}<li>{{{symbolSvg}}}<bdi>{{name}}</bdi></li>{{/legend}}</ul>
</section>`;

const BODY_TEMPLATE = `
{{#sidebarHtml}}<aside>{{{sidebarHtml}}}</aside>{{/sidebarHtml}}
{{{sectionsHtml}}}
<div class="clear"></div>
{{{fullWidthChartHtml}}}`;

function buildFigureView(surface: MarkedSurface, bounds: Size, imageUris: ImageUris): object {
    const { imageFileId, sideLabels, title } = surface;
    const imageUri = imageFileId === null ? undefined : (imageUris.get(imageFileId) ?? undefined);
    const scale = Math.min(bounds.height / surface.height, bounds.width / surface.width);
    const maxSize = Math.max(surface.width, surface.height) * scale;
    return {
        title,
        sideLabels,
        width: surface.width * scale,
        surfaceSvg: renderSurfaceSvg(surface, { maxSize, imageUri }),
        isImageMissing: imageFileId !== null && imageUri === undefined,
    };
}

/** The chart is beside the text if its figures stay legible there, and otherwise below it. */
export function renderNoteBody({ sectionsHtml, painHtml, chart, imageUris }: NoteBody): string {
    const surfaces = listMarkedSurfaces(chart);
    if (surfaces.length === 0) {
        return renderTemplate(BODY_TEMPLATE, { sectionsHtml, sidebarHtml: painHtml });
    }
    const fitsSidebar = surfaces.length <= MAX_SIDEBAR_FIGURE_COUNT && chart.images.length === 0;
    const bounds = fitsSidebar
        ? { ...SIDEBAR_CHART_SIZE, width: SIDEBAR_CHART_SIZE.width / surfaces.length }
        : FULL_WIDTH_FIGURE_SIZE;
    const chartHtml = renderTemplate(CHART_TEMPLATE, {
        figures: surfaces.map((surface) => buildFigureView(surface, bounds, imageUris)),
        legend: chart.legend.map((symbol) => ({
            name: symbol.name,
            symbolSvg: renderSymbolSvg(symbol, LEGEND_SYMBOL_SIZE),
        })),
    });
    return renderTemplate(BODY_TEMPLATE, {
        sectionsHtml,
        sidebarHtml: fitsSidebar ? painHtml + chartHtml : painHtml,
        fullWidthChartHtml: fitsSidebar ? '' : chartHtml,
    });
}
