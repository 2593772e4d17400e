import {
    buildImageMark,
    buildLabelMark,
    buildSymbolMark,
    buildTestChart,
} from '../../../../test/factories/chart';
import type { ChartMark } from '../chartMark';
import { listMarkedSurfaces } from '../chartSurface';
import { renderFigureDefinitions, renderSurfaceSvg } from '../chartSvg';

const IMAGE = { id: 'ear', fileId: 'file', name: 'Ear', width: 2000, height: 1000 };

function renderMark(mark: ChartMark, maxSize = 300) {
    const [surface] = listMarkedSurfaces(buildTestChart([mark], [IMAGE]));
    return renderSurfaceSvg(surface, { maxSize, imageUri: 'data:image/png;base64,AA/+=' });
}

it.each([150, 900])('draws a symbol at its normalised position at size %i', (maxSize) => {
    const svg = renderMark(
        { ...buildSymbolMark('back', 'sacrum'), points: [{ x: 0.25, y: 0.5 }] },
        maxSize,
    );

    expect(svg).toContain('viewBox="0 0 520 1020"');
    expect(svg).toContain('translate(130.00 510.00)');
});

it('draws a custom image under its marks, with the image’s aspect ratio', () => {
    expect(renderMark(buildImageMark('ear'))).toMatch(
        /<image href="data:image\/png;base64,AA\/\+=" width="800" height="400">.*translate\(200.00 200.00\)/,
    );
});

it('escapes label text and attribute values', () => {
    const svg = renderMark({ ...buildLabelMark('back', 'sacrum', '<b>&'), color: '"><b>' });

    expect(svg).toContain('>&lt;b&gt;&amp;</text>');
    expect(svg).not.toContain('<b>');
});

it('wraps a long label without losing text', () => {
    const svg = renderMark(
        buildLabelMark('back', 'sacrum', 'Refers along the sternocleidomastoid 🙂'),
    );

    const lines = [...svg.matchAll(/>([^<]+)<\/text>/g)].map(([, line]) => line);
    expect(lines).toEqual(['Refers along the', 'sternocleidomast', 'oid 🙂']);
});

it('defines each used figure once for any number of charts', () => {
    const chart = buildTestChart([
        buildSymbolMark('back', 'sacrum'),
        buildSymbolMark('face', 'nose'),
    ]);

    const definitions = renderFigureDefinitions([chart, chart, chart]);

    expect(definitions.match(/id="[^"]+"/g)).toEqual([
        'id="chart-figure-back"',
        'id="chart-figure-face"',
    ]);
});

it('refers to the figure instead of repeating it', () => {
    const svg = renderMark(buildSymbolMark('back', 'sacrum'));

    expect(svg).toContain('<use href="#chart-figure-back">');
    expect(svg.length).toBeLessThan(600);
});
