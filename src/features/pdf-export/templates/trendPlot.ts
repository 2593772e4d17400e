import { documentColors } from '../../../../designs/documentTheme';
import {
    layoutTrendPlot,
    PLOT_FONT_SIZE,
    type TrendPlotData,
} from '../../../components/ui/trendPlotLayout';
import type { Size } from '../../../utils/geometry';
import { renderTemplate } from './renderTemplate';

const TEMPLATE = `
<svg class="plot" width="{{width}}" height="{{height}}" viewBox="0 0 {{width}} {{height}}">
    <path d="{{gridPath}}" stroke="${documentColors.rule}" stroke-dasharray="1 3"/>
    <path d="{{stemPath}}" stroke="${documentColors.rule}" stroke-width="2"/>
    <g font-size="${PLOT_FONT_SIZE}" fill="${documentColors.textSecondary}">
        {{#tickLabels}}
        <text x="{{x}}" y="{{y}}" text-anchor="{{anchor}}">{{text}}</text>
        {{/tickLabels}}
    </g>
    {{#series}}
    <g stroke="{{stroke}}" stroke-width="1.75" fill="{{fill}}">
        <path d="{{linePath}}" fill="none" {{#dashArray}}stroke-dasharray="{{.}}"{{/dashArray}}/>
        {{#points}}<path transform="translate({{x}} {{y}})" d="{{markerPath}}"/>{{/points}}
    </g>
    {{/series}}
</svg>
<ul class="legend plot-legend">
    {{#series}}{{#label}}
    <li>
        <svg width="9pt" height="9pt" viewBox="-7 -7 14 14">
            <path d="{{markerPath}}" stroke="{{stroke}}" stroke-width="1.75" fill="{{fill}}"/>
        </svg>
        {{.}}
    </li>
    {{/label}}{{/series}}
</ul>`;

/** `size` is in viewBox units. The plot scales to the width of its container. */
export function renderTrendPlot(data: TrendPlotData, size: Size): string {
    const layout = layoutTrendPlot(data, size);
    const series = layout.series.map((seriesLayout) => ({
        ...seriesLayout,
        stroke: documentColors[seriesLayout.color],
        fill: documentColors[seriesLayout.isMarkerFilled ? seriesLayout.color : 'paper'],
    }));
    return renderTemplate(TEMPLATE, { ...layout, ...size, series });
}
