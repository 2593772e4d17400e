import type { NewClient } from '../../src/features/clients/clientRepository';
import { addDays } from '../../src/utils/dates';
import type { Random } from './random';

const FIRST_NAMES =
    'Aiko Amir Ana Björn Carlos Chloé Dara Emma Farah Hana Ivan James José Kofi Leila Liam Mei Nadia Olga Omar Priya Ruth Sam Søren Tariq Zoë'.split(
        ' ',
    );
const NAME_PREFIXES =
    "Ander Bar Cal Dun Eck Fair Gar Hol Ish Jør Kow Lind Mac Mül Nor O'Bri Pet Quin Ros Sán Thor Val Whit Yam".split(
        ' ',
    );
const NAME_SUFFIXES = 'son ton ley berg ez ski man ford ani ova sen wood elli ard ino ler'.split(
    ' ',
);
const ALERTS = ['Nut allergy', 'Takes warfarin: light pressure only', 'Cannot lie prone'];

const VOCABULARY: Record<string, string[]> = Object.fromEntries(
    Object.entries({
        side: 'left, right, bilateral',
        joint: 'neck, shoulder, elbow, wrist, hip, knee, ankle, jaw, low back, rib, heel, thumb',
        muscle: 'upper trapezius, levator scapulae, rhomboids, infraspinatus, scalenes, masseter, piriformis, psoas, gluteus medius, quadratus lumborum, hamstrings, soleus, pectoralis minor',
        symptom: 'ache, stiffness, sharp pain, tingling, numbness, burning, cramping, weakness',
        activity:
            'desk work, running, gardening, driving, lifting, cycling, swimming, tennis, climbing stairs, a long flight, yoga, painting, rowing, night shifts',
        finding: 'hypertonicity, a taut band, tenderness, adhesions, guarding, swelling, crepitus',
        technique:
            'effleurage, petrissage, cross-fibre friction, myofascial release, traction, joint mobilisation, cupping, sustained pressure',
        exercise: 'chin tucks, bridges, wall slides, calf raises, doorway stretches, clamshells',
        segment: 'C2-C3, C5/6, C6-C7, T4-T5, T12-L1, L3/4, L4-L5, L5-S1',
        severity: 'mild, moderate, marked, intermittent, constant',
        number: '2, 3, 4, 5, 6, 7, 8, 9',
    }).map(([name, terms]) => [name, terms.split(', ')]),
);

const SENTENCE_TEMPLATES = [
    'Reports {severity} {symptom} in the {side} {joint} after {activity}.',
    'Relief lasted {number} days; the {symptom} returned with {activity}.',
    'Says the {joint} "feels freer" and rates the pain {number}/10.',
    "Hasn't tried {activity} for {number} weeks.",
    'Palpation found {finding} in the {side} {muscle}.',
    'Restricted at {segment}, with {severity} {finding}.',
    'Range of the {side} {joint} improved by {number}° after {technique}.',
    'Applied {technique} to the {muscle} for {number} minutes.',
    'Tolerated {technique} well, with less {finding} afterwards.',
    'Continue {exercise}, {number} sets a day, and limit {activity}.',
    'Reassess the {joint} in {number} weeks.',
];

export function generateSentences(random: Random, sentenceCount: number): string {
    return Array.from({ length: sentenceCount }, () => random.selectItem(SENTENCE_TEMPLATES))
        .join(' ')
        .replace(/\{(\w+)\}/g, (_, name: string) => random.selectItem(VOCABULARY[name] ?? [name]));
}

function generateLastName({ selectItem }: Random): string {
    return selectItem(NAME_PREFIXES) + selectItem(NAME_SUFFIXES);
}

export function generateClient(random: Random): NewClient {
    const { generateBoolean, generateInteger, selectItem } = random;
    return {
        firstName: selectItem(FIRST_NAMES),
        lastName: generateLastName(random),
        dob: addDays('1940-01-01', generateInteger(0, 24_000)),
        phone: `(${generateInteger(201, 989)}) 555-0${generateInteger(100, 199)}`,
        email: `client${generateInteger(1, 999_999)}@example.com`,
        address: `${generateInteger(1, 999)} ${generateLastName(random)} Street, Portland, OR`,
        alert: generateBoolean(0.1) ? selectItem(ALERTS) : null,
        rebookDays: selectItem([null, null, 14, 28]),
    };
}
