import { i18n } from '../../i18n/i18n';
import { normalizeSearchText } from '../../utils/searchText';
import { joinDetails } from '../../utils/text';
import type { Measure, PsfsRow, RomMovement, Side } from './measure';
import { formatMovementName, formatMovementTitle, formatReference } from './measureFormatting';
import { toGradeValue } from './scoring';

/** One number of a measure. Numbers with the same `key` and `side` are comparable. */
export interface Observation {
    key: string;
    side: Side;
    /** Null for a LEFS without a score. */
    value: number | null;
    /** Deferred, because a trend needs it once and a catalogue lookup is slow. */
    getLabels: () => { title: string; subtitle: string };
}

export function getMovementKey(movement: RomMovement): string {
    return `${movement.mode}:${normalizeSearchText(formatMovementName(movement))}`;
}

/** Independent of order, case and spacing. */
export function getActivitySetKey(rows: readonly Pick<PsfsRow, 'activity'>[]): string {
    return rows
        .map((row) => normalizeSearchText(row.activity))
        .sort()
        .join();
}

function createTotalObservation(type: 'LEFS' | 'PART', value: number | null): Observation {
    return {
        key: 'total',
        side: null,
        value,
        getLabels: () => ({ title: i18n.t(`measures:trend.totals.${type}`), subtitle: '' }),
    };
}

/** The key of the mean is its set of activities, so means of different sets are not compared. */
function listPsfsObservations(rows: readonly PsfsRow[], score: number | null): Observation[] {
    const activityObservations = rows.map((row) => ({
        key: `activity:${normalizeSearchText(row.activity)}`,
        side: null,
        value: row.rating,
        getLabels: () => ({ title: row.activity, subtitle: '' }),
    }));
    const meanObservation = {
        key: `mean:${getActivitySetKey(rows)}`,
        side: null,
        value: score,
        getLabels: () => ({
            title: i18n.t('measures:psfs.meanTitle', { count: rows.length }),
            subtitle: joinDetails(rows.map((row) => row.activity)),
        }),
    };
    return rows.length === 1 ? activityObservations : [meanObservation, ...activityObservations];
}

export function listObservations({ type, data, score }: Measure): Observation[] {
    switch (type) {
        case 'ROM':
            return data.rows.map((row) => ({
                key: getMovementKey(row),
                side: row.side,
                value: row.degrees,
                getLabels: () => ({
                    title: formatMovementTitle(row),
                    subtitle: formatReference(row),
                }),
            }));
        case 'MMT':
            return data.rows.map((row) => ({
                key: normalizeSearchText(row.muscle),
                side: row.side,
                value: toGradeValue(row),
                getLabels: () => ({ title: row.muscle, subtitle: '' }),
            }));
        case 'PSFS':
            return listPsfsObservations(data.rows, score);
        case 'LEFS':
            return [createTotalObservation(type, score)];
        case 'PART':
            return [createTotalObservation(type, data.rows.flatMap((row) => row.criteria).length)];
    }
}
