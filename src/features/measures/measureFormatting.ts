import type { MeasureType } from '../../database/tables/measures';
import { i18n } from '../../i18n/i18n';
import type { MmtRow, RomMovement, Side } from './measure';
import { toGradeValue } from './scoring';

function formatSign(value: number): string {
    if (value === 0) {
        return '';
    }
    return value > 0 ? '+' : '−';
}

/** For MMT, `value` is the result of `toGradeValue`. */
export function formatMeasureValue(type: MeasureType, value: number): string {
    switch (type) {
        case 'ROM':
            return `${String(value).replace('-', '−')}°`;
        case 'MMT':
            return `${Math.round(value)}${formatSign(value - Math.round(value))}`;
        case 'PSFS':
            return value.toFixed(1);
        default:
            return String(value);
    }
}

export function formatGrade(row: Pick<MmtRow, 'grade' | 'modifier'>): string {
    return formatMeasureValue('MMT', toGradeValue(row));
}

/** Muscle grades are ordinal, so their change names the earlier grade and not a difference. */
export function formatMeasureChange(
    type: MeasureType,
    earlierValue: number,
    value: number,
): string {
    const difference = Math.round((value - earlierValue) * 10) / 10;
    if (difference === 0) {
        return i18n.t('measures:change.none');
    }
    if (type === 'MMT') {
        const grade = formatMeasureValue(type, earlierValue);
        return i18n.t(difference > 0 ? 'measures:change.up' : 'measures:change.down', { grade });
    }
    return `${formatSign(difference)}${formatMeasureValue(type, Math.abs(difference))}`;
}

/** Empty if `side` is null. */
export function formatSide(side: Side): string {
    return side === null ? '' : i18n.t(`measures:sides.${side}`);
}

/** "Shoulder flexion" */
export function formatMovementName({ joint, movement }: RomMovement): string {
    return `${joint} ${movement}`;
}

/** "Shoulder flexion, active" */
export function formatMovementTitle(movement: RomMovement): string {
    const mode = i18n.t(`measures:rom.modes.${movement.mode}`);
    return `${formatMovementName(movement)}, ${mode.toLowerCase()}`;
}

/** Empty for a typed movement, which has no reference value. */
export function formatReference({ referenceDegrees }: RomMovement): string {
    return referenceDegrees === null ? '' : i18n.t('measures:rom.reference', { referenceDegrees });
}

/** "Shoulder flexion, left". A midline name is returned unchanged. */
export function formatSidedName(name: string, side: Side): string {
    return side === null ? name : `${name}, ${formatSide(side).toLowerCase()}`;
}
