import {
    buildLefsContent,
    buildMmtContent,
    buildPartContent,
    buildRomContent,
    buildWeeklyMeasures,
} from '../../../../test/factories/measures';
import type { MeasureContent } from '../measure';
import { describeMeasure } from '../measureDescription';

function describeContent(content: MeasureContent) {
    return describeMeasure(buildWeeklyMeasures([content])[0]!);
}

describe('describeMeasure', () => {
    it.each([
        [
            buildRomContent([{ degrees: -5 }]),
            'Cervical rotation, left',
            '−5°',
            'Active · Reference 60°',
        ],
        [
            buildRomContent([{ side: null, mode: 'passive', referenceDegrees: null }]),
            'Cervical rotation',
            '45°',
            'Passive',
        ],
        [buildMmtContent([{ modifier: 'minus' }]), 'Gluteus medius, right', '4−/5', ''],
        [buildPartContent([{ findings: 'Tender' }]), 'Lumbar', 'P R', 'L4 · Tender'],
        [buildPartContent([]), 'No findings in any region', '', ''],
        [buildLefsContent({ answer: 0 }), '1. Usual work', '0', ''],
    ])('formats the first row of measure %#', (content, label, value, detail) => {
        expect(describeContent(content).rows[0]).toEqual({ label, value, detail });
    });

    it.each([
        [20, '60', ''],
        [18, '60', 'Prorated from 18 of 20 items'],
        [15, 'No score', '15 of 20 items answered. A score needs at least 16.'],
    ])('explains the score of a LEFS with %i answers', (answerCount, value, detail) => {
        expect(describeContent(buildLefsContent({ answerCount })).score).toMatchObject({
            value,
            detail,
        });
    });
});
