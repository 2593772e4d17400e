import {
    buildLefsContent,
    buildMmtContent,
    buildPsfsContent,
    buildRomContent,
    buildWeeklyMeasures,
} from '../../../../test/factories/measures';
import type { MeasureContent } from '../measure';
import { buildMeasureHistory, listEarlierData } from '../measureHistory';
import { buildTrendPlotData, describeReading } from '../measureTrends';

function buildCurrentTrends(...contents: MeasureContent[]) {
    return buildMeasureHistory(buildWeeklyMeasures(contents), contents[0]!.type)!.currentTrends;
}

/** The first reading of each trend in the latest measure. */
function describeLatestReadings(...contents: MeasureContent[]) {
    return buildCurrentTrends(...contents).map(({ type, entries }) =>
        describeReading(type, entries.at(-1)!.readings[0]!),
    );
}

describe('change over time', () => {
    it('compares a value with the previous and the first value of the same side', () => {
        const readings = describeLatestReadings(
            buildRomContent([{ degrees: 0 }, { side: 'right', degrees: 60 }]),
            buildRomContent([{ degrees: 50 }]),
            buildRomContent([{ side: 'right', degrees: 62 }]),
            buildRomContent([{ degrees: 48 }]),
        );

        expect(readings).toEqual([
            { side: 'Left', value: '48°', changeFromPrevious: '−2°', changeFromFirst: '+48°' },
        ]);
    });

    it('does not compare passive with active motion', () => {
        const readings = describeLatestReadings(
            buildRomContent(),
            buildRomContent([{ mode: 'passive' }]),
        );

        expect(readings).toMatchObject([{ changeFromPrevious: null, changeFromFirst: null }]);
    });

    it('names the earlier grade of a muscle, regardless of letter case', () => {
        const readings = describeLatestReadings(
            buildMmtContent([{ muscle: 'Popliteus', grade: 3, modifier: 'plus' }]),
            buildMmtContent([{ muscle: 'popliteus', grade: 4, modifier: 'minus' }]),
        );

        expect(readings).toMatchObject([{ value: '4−', changeFromFirst: 'up from 3+' }]);
    });

    it('compares PSFS means over the same activities in any order', () => {
        const [mean] = describeLatestReadings(
            buildPsfsContent({ Driving: 3, Reading: 4, Golf: 4 }),
            buildPsfsContent({ golf: 7, Driving: 6, Reading: 7 }),
        );

        expect(mean).toMatchObject({ value: '6.7', changeFromFirst: '+3.0' });
    });

    it('compares only the shared activity after a PSFS activity is replaced', () => {
        const readings = describeLatestReadings(
            buildPsfsContent({ Driving: 3, Reading: 4 }),
            buildPsfsContent({ Driving: 6, Golf: 9 }),
        );

        expect(readings.map((reading) => reading.changeFromFirst)).toEqual([null, '+3.0', null]);
    });

    it('skips a LEFS without a score', () => {
        const readings = describeLatestReadings(
            buildLefsContent({ answer: 2 }),
            buildLefsContent({ answerCount: 10 }),
            buildLefsContent({ answer: 3 }),
        );

        expect(readings).toMatchObject([{ value: '60', changeFromPrevious: '+20' }]);
    });
});

describe('buildTrendPlotData', () => {
    it('plots left and right as separate series', () => {
        const [trend] = buildCurrentTrends(
            buildRomContent([{ side: 'right', degrees: 60 }, { degrees: 40 }]),
            buildRomContent([{ degrees: 50 }]),
        );

        expect(buildTrendPlotData(trend!, String)).toMatchObject({
            xLabels: ['2026-12-01', '2026-12-08'],
            yAxisLabel: 'Degrees',
            series: [
                { label: 'Left', values: [40, 50] },
                { label: 'Right', values: [60, null] },
            ],
        });
    });
});

describe('listEarlierData', () => {
    const firstContent = buildRomContent([{ degrees: 40 }]);
    const measures = buildWeeklyMeasures([firstContent, buildPsfsContent(), buildRomContent()]);

    it('omits other types and later dates', () => {
        expect(listEarlierData(measures, 'ROM', '2026-12-10')).toEqual([firstContent.data]);
    });

    it('includes the measures that precede a corrected date', () => {
        expect(listEarlierData(measures, 'ROM', '2026-12-20', 'measure-0')).toEqual([
            buildRomContent().data,
        ]);
    });

    it('omits the measure that is being corrected', () => {
        expect(listEarlierData(measures, 'ROM', '2026-12-15', 'measure-2')).toEqual([
            firstContent.data,
        ]);
    });
});
