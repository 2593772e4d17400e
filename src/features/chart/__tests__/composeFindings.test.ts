import {
    buildImageMark,
    buildLabelMark,
    buildStrokeMark,
    buildSymbolMark,
    buildTestChart,
} from '../../../../test/factories/chart';
import type { ChartMark } from '../chartMark';
import { composeFindings } from '../composeFindings';

const HORSE_IMAGE = { id: 'horse', fileId: 'file', name: 'Horse', width: 4, height: 3 };

function composeMarks(marks: ChartMark[]) {
    return composeFindings({
        chart: buildTestChart(marks, [HORSE_IMAGE]),
        areas: [],
        techniques: [],
    }).findings;
}

it('writes areas, marks grouped by symbol in palette order, and techniques', () => {
    const chart = buildTestChart([
        buildSymbolMark('back', 'right-infraspinatus', { symbolIndex: 2 }),
        buildSymbolMark('back', 'left-upper-trapezius'),
        buildSymbolMark('back', 'left-rhomboids', { symbolIndex: 1 }),
    ]);

    const text = composeFindings({
        chart,
        areas: ['Neck', 'Upper back'],
        techniques: ['Deep tissue', 'Myofascial release'],
    });

    expect(text).toEqual({
        findings: [
            'Areas: neck, upper back.',
            'Trigger point: left upper trapezius.',
            'Tension: left rhomboids.',
            'Adhesion: right infraspinatus.',
        ].join('\n'),
        techniques: 'Techniques: deep tissue, myofascial release.',
    });
});

it.each([
    ['back', ['right-rhomboids', 'left-rhomboids'], 'bilateral rhomboids'],
    ['back', ['left-soleus', 'left-soleus'], 'left soleus'],
    ['back', ['sacrum'], 'sacrum'],
    ['back', ['left-heel', 'right-piriformis', 'occiput'], 'occiput, right piriformis, left heel'],
    [
        'spine',
        ['coccyx', 'l5', 't10', 'sacrum', 't2', 'c7', 't9'],
        'C7, T2, T9, T10, L5, sacrum, coccyx',
    ],
    ['spine', ['right-l5', 'right-l4', 'left-l4'], 'bilateral L4, right L5'],
] as const)('writes the %s regions %j as "%s"', (view, regionIds, expectedText) => {
    const marks = regionIds.map((regionId) => buildSymbolMark(view, regionId));

    expect(composeMarks(marks)).toBe(`Trigger point: ${expectedText}.`);
});

it('combines the sides of a muscle that is marked on different views', () => {
    const marks = [
        buildSymbolMark('front', 'left-upper-trapezius'),
        buildSymbolMark('back', 'right-upper-trapezius'),
    ];

    expect(composeMarks(marks)).toBe('Trigger point: bilateral upper trapezius.');
});

it('does not combine sides that have different symbols', () => {
    const marks = [
        buildSymbolMark('back', 'left-soleus'),
        buildSymbolMark('back', 'right-soleus', { symbolIndex: 3 }),
    ];

    expect(composeMarks(marks)).toBe('Trigger point: left soleus.\nPain: right soleus.');
});

it('groups labels that differ only in letter case and final punctuation', () => {
    const marks = [
        buildLabelMark('front', 'left-patella', 'old scar.'),
        buildLabelMark('front', 'right-patella', 'Old Scar'),
    ];

    expect(composeMarks(marks)).toBe('Old scar: bilateral patella.');
});

it.each([
    ['Scar (2019).', 'Scar (2019): left patella.'],
    ['Flexion 90°.', 'Flexion 90°: left patella.'],
])('removes the final punctuation of the label "%s"', (text, expectedText) => {
    expect(composeMarks([buildLabelMark('front', 'left-patella', text)])).toBe(expectedText);
});

it('names the image of marks on a custom image once', () => {
    const marks = [buildImageMark('horse'), buildImageMark('horse')];

    expect(composeMarks(marks)).toBe('Trigger point: 2 sites on “Horse”.');
});

it('names the view of a mark outside the figure', () => {
    const marks = [
        buildSymbolMark('back', 'sacrum'),
        { ...buildSymbolMark('back', 'sacrum'), region: null },
    ];

    expect(composeMarks(marks)).toBe('Trigger point: sacrum, 1 site on the back view.');
});

it.each([
    ['Swedish massage', 'Swedish massage'],
    ['IASTM', 'IASTM'],
    ['SI joint mobilisation', 'SI joint mobilisation'],
    ['Active Release Technique', 'Active Release Technique'],
    ['Cross-fibre friction', 'cross-fibre friction'],
])('writes the technique "%s" as "%s"', (technique, expectedText) => {
    const text = composeFindings({ chart: buildTestChart([]), areas: [], techniques: [technique] });

    expect(text.techniques).toBe(`Techniques: ${expectedText}.`);
});

it('writes nothing for a chart that has only pen strokes', () => {
    const chart = buildTestChart([buildStrokeMark('back', [{ x: 0.5, y: 0.5 }])]);

    expect(composeFindings({ chart, areas: [], techniques: [] })).toEqual({
        findings: '',
        techniques: '',
    });
});
