import { i18n } from '../../i18n/i18n';
import { BLANK_VALUE, joinDetails } from '../../utils/text';
import type { MeasureContent, MeasureSnapshot, PartRow } from './measure';
import {
    formatGrade,
    formatMeasureValue,
    formatMovementName,
    formatReference,
    formatSidedName,
} from './measureFormatting';
import {
    countLefsAnswers,
    LEFS_ITEM_COUNT,
    LEFS_MAX_SCORE,
    LEFS_MIN_ANSWER_COUNT,
    PSFS_MAX_RATING,
} from './scoring';

interface MeasureDisplayRow {
    label: string;
    value: string;
    /** A second line. It may be empty. */
    detail: string;
}

export interface ScoreDescription {
    /** "52", or "No score". */
    value: string;
    /** "out of 80". Empty where there is no score. */
    scale: string;
    /** Why the score is prorated or missing. Otherwise empty. */
    detail: string;
    /** From 0 to 1. */
    fraction: number | null;
}

interface MeasureDescription {
    title: string;
    /** Null for the types that have no total. */
    score: ScoreDescription | null;
    rows: MeasureDisplayRow[];
}

export function describePartRow(row: PartRow): MeasureDisplayRow {
    return {
        label: i18n.t(`measures:part.regions.${row.region}`),
        value: row.criteria.join(' ') || BLANK_VALUE,
        detail: joinDetails([row.levels.join(', '), row.findings]),
    };
}

export function listLefsItemLabels(): string[] {
    return i18n
        .t('measures:lefs.items', { returnObjects: true })
        .map((topic, index) => `${index + 1}. ${topic}`);
}

function describeScore(score: number | null, text: string, maxScore: number): ScoreDescription {
    if (score === null) {
        return { value: i18n.t('measures:noScore'), scale: '', detail: '', fraction: null };
    }
    const scale = i18n.t('measures:scale', { maxScore });
    return { value: text, scale, detail: '', fraction: score / maxScore };
}

export function describePsfsScore(score: number | null): ScoreDescription {
    return describeScore(score, formatMeasureValue('PSFS', score ?? 0), PSFS_MAX_RATING);
}

export function describeLefsScore(
    score: number | null,
    answers: readonly (number | null)[],
): ScoreDescription {
    const description = describeScore(score, String(score), LEFS_MAX_SCORE);
    const answerCount = countLefsAnswers(answers);
    if (answerCount === LEFS_ITEM_COUNT) {
        return description;
    }
    const detail = i18n.t(
        score === null ? 'measures:lefs.tooFewAnswers' : 'measures:lefs.prorated',
        {
            answerCount,
            itemCount: LEFS_ITEM_COUNT,
            minAnswerCount: LEFS_MIN_ANSWER_COUNT,
        },
    );
    return { ...description, detail };
}

/** Uses the stored score, so that a signed note shows the score that was signed. */
export function describeMeasureScore(measure: MeasureSnapshot): ScoreDescription | null {
    switch (measure.type) {
        case 'LEFS':
            return describeLefsScore(measure.score, measure.data.answers);
        case 'PSFS':
            return describePsfsScore(measure.score);
        default:
            return null;
    }
}

function buildDisplayRows({ type, data }: MeasureContent): MeasureDisplayRow[] {
    switch (type) {
        case 'ROM':
            return data.rows.map((row) => ({
                label: formatSidedName(formatMovementName(row), row.side),
                value: formatMeasureValue(type, row.degrees),
                detail: joinDetails([
                    i18n.t(`measures:rom.modes.${row.mode}`),
                    formatReference(row),
                ]),
            }));
        case 'MMT':
            return data.rows.map((row) => ({
                label: formatSidedName(row.muscle, row.side),
                value: `${formatGrade(row)}/5`,
                detail: '',
            }));
        case 'PSFS':
            return data.rows.map((row) => ({
                label: row.activity,
                value: String(row.rating),
                detail: '',
            }));
        case 'LEFS':
            return listLefsItemLabels().map((label, index) => ({
                label,
                value: String(data.answers[index] ?? BLANK_VALUE),
                detail: '',
            }));
        case 'PART':
            if (data.rows.length === 0) {
                return [{ label: i18n.t('measures:part.noFindings'), value: '', detail: '' }];
            }
            return data.rows.map(describePartRow);
    }
}

/** The text of a measure, for screens and PDFs. It contains user text and is not escaped. */
export function describeMeasure(measure: MeasureSnapshot): MeasureDescription {
    return {
        title: i18n.t(`measures:types.${measure.type}.title`),
        score: describeMeasureScore(measure),
        rows: buildDisplayRows(measure),
    };
}
