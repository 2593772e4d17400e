import type { TrendPlotData } from '../../components/ui/trendPlotLayout';
import type { MeasureType } from '../../database/tables/measures';
import { i18n } from '../../i18n/i18n';
import type { CalendarDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { BOTH_SIDES, type Measure, type Side } from './measure';
import {
    describeMeasureScore,
    describePartRow,
    describePsfsScore,
    type ScoreDescription,
} from './measureDescription';
import { formatMeasureChange, formatMeasureValue, formatSide } from './measureFormatting';
import { listObservations, type Observation } from './observations';
import { LEFS_MAX_SCORE, MMT_MAX_GRADE, PSFS_MAX_RATING } from './scoring';

const MAX_PLOTTED_ENTRY_COUNT = 20;

/** The y axis extends beyond these to fit the values. */
const MIN_AXIS_MAXIMUMS: Record<MeasureType, number> = {
    ROM: 10,
    MMT: MMT_MAX_GRADE,
    PSFS: PSFS_MAX_RATING,
    LEFS: LEFS_MAX_SCORE,
    PART: 4,
};

export interface TrendReading {
    side: Side;
    value: number;
    /** Null in the first reading of a side, as is `previousValue`. */
    firstValue: number | null;
    previousValue: number | null;
}

export interface TrendEntry {
    measure: Measure;
    /** One for each side. Empty for a LEFS without a score. */
    readings: TrendReading[];
}

/** The history of one comparable quantity: a movement, a muscle, an activity or a total. */
export interface MeasureTrend {
    key: string;
    type: MeasureType;
    title: string;
    /** May be empty. */
    subtitle: string;
    /** Oldest first. */
    entries: TrendEntry[];
}

export interface ReadingDescription {
    /** Empty for a midline reading or a total. */
    side: string;
    value: string;
    /** Null in the first reading, as is `changeFromFirst`. */
    changeFromPrevious: string | null;
    changeFromFirst: string | null;
}

export function getTrendKey(type: MeasureType, observation: Observation): string {
    return `${type}:${observation.key}`;
}

function findLatestReading(trend: MeasureTrend, side: Side): TrendReading | undefined {
    const hasSide = (reading: TrendReading): boolean => reading.side === side;
    return trend.entries.findLast((entry) => entry.readings.some(hasSide))?.readings.find(hasSide);
}

function appendObservation(trend: MeasureTrend, measure: Measure, observation: Observation): void {
    const { side, value } = observation;
    if (trend.entries.at(-1)?.measure !== measure) {
        trend.entries.push({ measure, readings: [] });
    }
    if (value !== null) {
        const previousReading = findLatestReading(trend, side);
        const previousValue = previousReading?.value ?? null;
        const firstValue = previousReading?.firstValue ?? previousValue;
        trend.entries.at(-1)?.readings.push({ side, value, firstValue, previousValue });
    }
}

/** `measures` must be oldest first and may mix types. Trends are in order of first appearance. */
export function buildMeasureTrends(measures: readonly Measure[]): MeasureTrend[] {
    const trends = new Map<string, MeasureTrend>();
    for (const measure of measures) {
        const { type } = measure;
        for (const observation of listObservations(measure)) {
            const key = getTrendKey(type, observation);
            const trend = trends.get(key) ?? { key, type, ...observation.getLabels(), entries: [] };
            appendObservation(trend, measure, observation);
            trends.set(key, trend);
        }
    }
    return [...trends.values()];
}

export function describeReading(
    type: MeasureType,
    { side, value, firstValue, previousValue }: TrendReading,
): ReadingDescription {
    const formatChange = (earlierValue: number | null): string | null =>
        earlierValue === null ? null : formatMeasureChange(type, earlierValue, value);
    return {
        side: formatSide(side),
        value: formatMeasureValue(type, value),
        changeFromPrevious: formatChange(previousValue),
        changeFromFirst: formatChange(firstValue),
    };
}

/** Null for the types without a scale. A PSFS entry is either the mean or one activity. */
export function describeEntryScore({ measure, readings }: TrendEntry): ScoreDescription | null {
    return measure.type === 'PSFS'
        ? describePsfsScore(readings[0]?.value ?? null)
        : describeMeasureScore(measure);
}

/** What the readings omit: the regions of a PART grid, or why a score is prorated or missing. */
export function describeEntryDetail({ measure }: TrendEntry): string {
    if (measure.type === 'PART') {
        const rows = measure.data.rows.map(describePartRow);
        return joinDetails(rows.map(({ label, value }) => `${label} ${value}`));
    }
    return describeMeasureScore(measure)?.detail ?? '';
}

/** Plots the latest 20 entries that have a value, with one series for each side. */
export function buildTrendPlotData(
    trend: MeasureTrend,
    formatDate: (date: CalendarDate) => string,
): TrendPlotData {
    const entries = trend.entries
        .filter((entry) => entry.readings.length > 0)
        .slice(-MAX_PLOTTED_ENTRY_COUNT);
    const series = [...BOTH_SIDES, null].map((side) => ({
        label: formatSide(side),
        values: entries.map(
            (entry) => entry.readings.find((reading) => reading.side === side)?.value ?? null,
        ),
    }));
    return {
        xLabels: entries.map((entry) => formatDate(entry.measure.takenDate)),
        series: series.filter(({ values }) => values.some((value) => value !== null)),
        yDomain: [0, MIN_AXIS_MAXIMUMS[trend.type]],
        yAxisLabel: i18n.t(`measures:types.${trend.type}.axisLabel`),
    };
}
