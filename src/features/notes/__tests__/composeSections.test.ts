import { buildSymbolMark, buildTestChart } from '../../../../test/factories/chart';
import { appendSections, composeSections } from '../composeSections';

const FINDINGS = 'Trigger point: left upper trapezius.';
const TECHNIQUES = 'Techniques: cupping.';

describe('composeSections', () => {
    it.each([
        ['SOAP', { objective: `${FINDINGS}\n${TECHNIQUES}` }],
        ['SOAP_GOALS', { objective: `${FINDINGS}\n${TECHNIQUES}` }],
        ['DAP', { data: `${FINDINGS}\n${TECHNIQUES}` }],
        ['CARE', { condition: FINDINGS, action: TECHNIQUES }],
        ['NARRATIVE', { narrative: `${FINDINGS}\n${TECHNIQUES}` }],
    ] as const)('writes to the target sections of %s', (format, expectedSections) => {
        const chart = buildTestChart([buildSymbolMark('back', 'left-upper-trapezius')]);

        expect(composeSections({ format, areas: [], techniques: ['Cupping'] }, chart)).toEqual(
            expectedSections,
        );
    });

    it('returns no section without marks or chips', () => {
        const chart = buildTestChart([]);

        expect(composeSections({ format: 'CARE', areas: [], techniques: [] }, chart)).toStrictEqual(
            {},
        );
    });
});

describe('appendSections', () => {
    it('keeps the existing text above the addition', () => {
        expect(
            appendSections({ objective: 'Guarded. ', plan: 'Rest.' }, { objective: FINDINGS }),
        ).toEqual({
            objective: `Guarded.\n${FINDINGS}`,
            plan: 'Rest.',
        });
    });
});
