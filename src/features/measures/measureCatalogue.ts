import type { Profession } from '../../database/tables/core';
import type { MeasureType } from '../../database/tables/measures';
import type { measures } from '../../i18n/en/measures';
import { i18n } from '../../i18n/i18n';
import { normalizeSearchText } from '../../utils/searchText';
import type { PartRegion } from './measure';

/** The order in which each profession is offered the measures. */
export const MEASURE_TYPES_BY_PROFESSION: Record<Profession, readonly MeasureType[]> = {
    massage: ['ROM', 'PSFS', 'MMT', 'LEFS', 'PART'],
    physio: ['ROM', 'MMT', 'PSFS', 'LEFS', 'PART'],
    chiro: ['PART', 'ROM', 'MMT', 'PSFS', 'LEFS'],
    acupuncture: ['PSFS', 'ROM', 'LEFS', 'MMT', 'PART'],
};

export type JointKey = keyof typeof measures.rom.joints;
type MovementKey = keyof typeof measures.rom.movements;

/** AAOS averages, in degrees. */
const REFERENCE_DEGREES: Record<JointKey, Partial<Record<MovementKey, number>>> = {
    cervical: { flexion: 45, extension: 45, sideBend: 45, rotation: 60 },
    thoracolumbar: { flexion: 80, extension: 25, sideBend: 35, rotation: 45 },
    shoulder: {
        flexion: 180,
        extension: 60,
        abduction: 180,
        internalRotation: 70,
        externalRotation: 90,
    },
    elbow: { flexion: 150, extension: 0 },
    forearm: { pronation: 80, supination: 80 },
    wrist: { flexion: 80, extension: 70, radialDeviation: 20, ulnarDeviation: 30 },
    hip: {
        flexion: 120,
        extension: 30,
        abduction: 45,
        adduction: 30,
        internalRotation: 45,
        externalRotation: 45,
    },
    knee: { flexion: 135, extension: 0 },
    ankle: { dorsiflexion: 20, plantarFlexion: 50, inversion: 35, eversion: 15 },
};

export const JOINT_KEYS = Object.keys(REFERENCE_DEGREES) as JointKey[];

const SPINAL_JOINT_KEYS: readonly JointKey[] = ['cervical', 'thoracolumbar'];
const SAGITTAL_MOVEMENT_KEYS: readonly MovementKey[] = ['flexion', 'extension'];

export interface MovementOption {
    label: string;
    joint: string;
    movement: string;
    referenceDegrees: number | null;
    isMidline: boolean;
}

export function listMovementOptions(jointKey: JointKey): MovementOption[] {
    const references = REFERENCE_DEGREES[jointKey];
    return (Object.keys(references) as MovementKey[]).map((movementKey) => {
        const label = i18n.t(`measures:rom.movements.${movementKey}`);
        return {
            label,
            joint: i18n.t(`measures:rom.joints.${jointKey}`),
            movement: label.toLowerCase(),
            referenceDegrees: references[movementKey] ?? null,
            isMidline:
                SPINAL_JOINT_KEYS.includes(jointKey) &&
                SAGITTAL_MOVEMENT_KEYS.includes(movementKey),
        };
    });
}

interface MuscleOption {
    muscle: string;
    label: string;
    description: string;
    isMidline: boolean;
}

function listCatalogueMuscles(isMidline: boolean): MuscleOption[] {
    const catalogue: typeof measures = i18n.getResourceBundle(i18n.language, 'measures');
    return catalogue.mmt[isMidline ? 'midlineMuscles' : 'limbMuscles'].map(({ name, action }) => ({
        muscle: name,
        label: name,
        description: action,
        isMidline,
    }));
}

/** The muscles whose name or action contains every word of `searchText`, then the typed text. */
export function listMuscleOptions(searchText: string): MuscleOption[] {
    const normalizedText = normalizeSearchText(searchText);
    // Without its plural "s", "quads" or "glutes" is a prefix of the full name.
    const tokens = normalizedText.split(' ').map((token) => token.replace(/(...)s$/, '$1'));
    const matches = [false, true]
        .flatMap(listCatalogueMuscles)
        .filter(({ muscle, description }) => {
            const muscleText = normalizeSearchText(`${muscle} ${description}`);
            return tokens.every((token) => muscleText.includes(token));
        });
    const isListed = matches.some(({ muscle }) => normalizeSearchText(muscle) === normalizedText);
    if (normalizedText === '' || isListed) {
        return matches;
    }
    const muscle = searchText.trim();
    const typedOptions = [false, true].map((isMidline) => ({
        muscle,
        label: i18n.t('measures:mmt.addTyped', { muscle }),
        description: i18n.t(isMidline ? 'measures:mmt.noSide' : 'measures:mmt.bothSides'),
        isMidline,
    }));
    return [...matches, ...typedOptions];
}

function listNumberedLevels(prefix: string, levelCount: number): string[] {
    return Array.from({ length: levelCount }, (_, index) => `${prefix}${index + 1}`);
}

/** From head to foot. */
export const PART_LEVELS: Record<PartRegion, readonly string[]> = {
    cervical: [i18n.t('measures:part.levelNames.occiput'), ...listNumberedLevels('C', 7)],
    thoracic: listNumberedLevels('T', 12),
    lumbar: listNumberedLevels('L', 5),
    sacral: [i18n.t('measures:part.levelNames.sacrum'), i18n.t('measures:part.levelNames.coccyx')],
    pelvic: [
        i18n.t('measures:part.levelNames.leftIlium'),
        i18n.t('measures:part.levelNames.rightIlium'),
    ],
    head: [],
    upperExtremities: [],
    lowerExtremities: [],
    ribCage: listNumberedLevels('R', 12),
    abdomen: [],
};
