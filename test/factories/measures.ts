import type { DataContext } from '../../src/database/dataContext';
import type {
    Measure,
    MeasureContent,
    MmtRow,
    PartRow,
    RomRow,
} from '../../src/features/measures/measure';
import { createMeasure, type NewMeasure } from '../../src/features/measures/measureRepository';
import { calculateMeasureScore, LEFS_ITEM_COUNT } from '../../src/features/measures/scoring';
import { addDays, getToday } from '../../src/utils/dates';

export function buildRomRow(overrides: Partial<RomRow> = {}): RomRow {
    return {
        joint: 'Cervical',
        movement: 'rotation',
        mode: 'active',
        referenceDegrees: 60,
        side: 'left',
        degrees: 45,
        ...overrides,
    };
}

export function buildMmtRow(overrides: Partial<MmtRow> = {}): MmtRow {
    return { muscle: 'Gluteus medius', side: 'right', grade: 4, modifier: null, ...overrides };
}

export function buildPartRow(overrides: Partial<PartRow> = {}): PartRow {
    return { region: 'lumbar', criteria: ['P', 'R'], levels: ['L4'], findings: '', ...overrides };
}

export function buildRomContent(rows: Partial<RomRow>[] = [{}]): MeasureContent {
    return { type: 'ROM', data: { rows: rows.map(buildRomRow) } };
}

export function buildMmtContent(rows: Partial<MmtRow>[] = [{}]): MeasureContent {
    return { type: 'MMT', data: { rows: rows.map(buildMmtRow) } };
}

export function buildPsfsContent(ratings: Record<string, number> = { Driving: 4 }): MeasureContent {
    const rows = Object.entries(ratings).map(([activity, rating]) => ({ activity, rating }));
    return { type: 'PSFS', data: { rows } };
}

/** The first `answerCount` items have `answer`; the rest are unanswered. */
export function buildLefsContent({
    answer = 3,
    answerCount = LEFS_ITEM_COUNT,
} = {}): MeasureContent {
    const answers = Array.from({ length: LEFS_ITEM_COUNT }, (_, index) =>
        index < answerCount ? answer : null,
    );
    return { type: 'LEFS', data: { answers } };
}

export function buildPartContent(rows: Partial<PartRow>[] = [{}]): MeasureContent {
    return { type: 'PART', data: { rows: rows.map(buildPartRow) } };
}

/** Unstored measures, one week apart from 1 December 2026. */
export function buildWeeklyMeasures(contents: MeasureContent[]): Measure[] {
    return contents.map((content, index) => {
        const takenDate = addDays('2026-12-01', index * 7);
        return {
            ...content,
            id: `measure-${index}`,
            clientId: 'client-0',
            noteId: null,
            score: calculateMeasureScore(content),
            takenDate,
            takenAt: `${takenDate}T12:00:00.000Z`,
        };
    });
}

/** Defaults to 45° of left cervical rotation, taken today outside any note. */
export function createTestMeasure(
    context: DataContext,
    measure: Pick<NewMeasure, 'clientId'> & Partial<NewMeasure>,
) {
    return createMeasure(context, {
        content: buildRomContent(),
        takenDate: getToday(context.services.clock),
        ...measure,
    });
}
