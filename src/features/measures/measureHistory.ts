import type { MeasureType } from '../../database/tables/measures';
import type { CalendarDate } from '../../utils/dates';
import type { Measure, MeasureDataByType } from './measure';
import { buildMeasureTrends, getTrendKey, type MeasureTrend } from './measureTrends';
import { listObservations } from './observations';

/** A client's measures of one type. */
export interface MeasureHistory {
    type: MeasureType;
    latestMeasure: Measure;
    measureCount: number;
    /** The trends that `latestMeasure` contributes to, in the order of its rows. */
    currentTrends: MeasureTrend[];
    earlierTrends: MeasureTrend[];
}

/** `clientMeasures` must be oldest first. Returns null if none has `type`. */
export function buildMeasureHistory(
    clientMeasures: readonly Measure[],
    type: MeasureType,
): MeasureHistory | null {
    const measures = clientMeasures.filter((measure) => measure.type === type);
    const latestMeasure = measures.at(-1);
    if (latestMeasure === undefined) {
        return null;
    }
    const trends = buildMeasureTrends(measures);
    const currentKeys = new Set(
        listObservations(latestMeasure).map((observation) => getTrendKey(type, observation)),
    );
    return {
        type,
        latestMeasure,
        measureCount: measures.length,
        currentTrends: [...currentKeys].flatMap((key) =>
            trends.filter((trend) => trend.key === key),
        ),
        earlierTrends: trends.filter((trend) => !currentKeys.has(trend.key)),
    };
}

/** The data of the measures that precede the one being entered or corrected, oldest first. */
export function listEarlierData<Type extends MeasureType>(
    clientMeasures: readonly Measure[],
    type: Type,
    takenDate: CalendarDate,
    correctedMeasureId?: string,
): MeasureDataByType[Type][] {
    const correctedIndex = clientMeasures.findIndex(({ id }) => id === correctedMeasureId);

    function isEarlier(measure: Measure, index: number): boolean {
        if (measure.takenDate === takenDate) {
            return correctedIndex === -1 || index < correctedIndex;
        }
        return measure.takenDate < takenDate;
    }

    return clientMeasures
        .filter(isEarlier)
        .filter((measure) => measure.type === type && measure.id !== correctedMeasureId)
        .map((measure) => measure.data as MeasureDataByType[Type]);
}
