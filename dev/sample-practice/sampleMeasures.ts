import type {
    MeasureContent,
    MmtRow,
    PartRow,
    RomMovement,
    Side,
} from '../../src/features/measures/measure';
import { createMeasure } from '../../src/features/measures/measureRepository';
import type { SampleClientKey } from './sampleClients';
import { createBackdatedContext, type SamplePractice } from './samplePractice';

type DegreesBySide = { left: number; right: number } | number;

function buildRomContent(...results: [RomMovement, DegreesBySide][]): MeasureContent {
    const rows = results.flatMap(([movement, result]) => {
        const sides: [Side, number][] =
            typeof result === 'number'
                ? [[null, result]]
                : [
                      ['left', result.left],
                      ['right', result.right],
                  ];
        return sides.map(([side, degrees]) => ({ ...movement, side, degrees }));
    });
    return { type: 'ROM', data: { rows } };
}

function buildMovement(joint: string, movement: string, referenceDegrees: number): RomMovement {
    return { joint, movement, mode: 'active', referenceDegrees };
}

function buildNeckRom(
    leftRotation: number,
    rightRotation: number,
    flexion: number,
): MeasureContent {
    return buildRomContent(
        [buildMovement('Cervical', 'rotation', 60), { left: leftRotation, right: rightRotation }],
        [buildMovement('Cervical', 'flexion', 45), flexion],
    );
}

function buildRightShoulderRom(
    flexion: number,
    abduction: number,
    rotation: number,
): MeasureContent {
    return buildRomContent(
        [buildMovement('Shoulder', 'flexion', 180), { left: 172, right: flexion }],
        [buildMovement('Shoulder', 'abduction', 180), { left: 170, right: abduction }],
        [buildMovement('Shoulder', 'external rotation', 90), { left: 85, right: rotation }],
    );
}

type Grade = Pick<MmtRow, 'grade' | 'modifier'>;

function buildRightHipMmt(medius: Grade, maximus: Grade): MeasureContent {
    const buildRows = (muscle: string, rightGrade: Grade): MmtRow[] => [
        { muscle, side: 'left', grade: 5, modifier: null },
        { muscle, side: 'right', ...rightGrade },
    ];
    const rows = [...buildRows('Gluteus medius', medius), ...buildRows('Gluteus maximus', maximus)];
    return { type: 'MMT', data: { rows } };
}

function buildPsfsContent(
    activities: readonly string[],
    ratings: readonly number[],
): MeasureContent {
    const rows = activities.map((activity, index) => ({ activity, rating: ratings[index] ?? 0 }));
    return { type: 'PSFS', data: { rows } };
}

/** `answerDigits` has one character for each item. A hyphen is an unanswered item. */
function buildLefsContent(answerDigits: string): MeasureContent {
    const answers = [...answerDigits].map((digit) => (digit === '-' ? null : Number(digit)));
    return { type: 'LEFS', data: { answers } };
}

function buildPartContent(...rows: PartRow[]): MeasureContent {
    return { type: 'PART', data: { rows } };
}

const NECK_ACTIVITIES = ['Checking blind spot', 'Two hours at the desk', 'Reading in bed'];
const SHOULDER_ACTIVITIES = ['Reaching the top shelf', 'Putting on a coat'];

/** The measures of each client, by visit index. */
const SAMPLE_MEASURES: Partial<Record<SampleClientKey, MeasureContent[][]>> = {
    maya: [
        [buildNeckRom(40, 58, 32), buildPsfsContent(NECK_ACTIVITIES, [3, 4, 4])],
        [buildNeckRom(44, 58, 35)],
        [buildNeckRom(50, 60, 38), buildPsfsContent(NECK_ACTIVITIES, [5, 5, 6])],
        [buildNeckRom(48, 60, 38)],
        [buildNeckRom(55, 62, 42), buildPsfsContent(NECK_ACTIVITIES, [7, 6, 7])],
    ],
    elena: [
        [buildRightShoulderRom(125, 105, 45), buildPsfsContent(SHOULDER_ACTIVITIES, [2, 5])],
        [buildRightShoulderRom(134, 118, 52)],
        [buildRightShoulderRom(146, 130, 60)],
        [buildRightShoulderRom(155, 146, 68), buildPsfsContent(SHOULDER_ACTIVITIES, [6, 9])],
    ],
    jonas: [
        [
            buildLefsContent('31343234243122300004'),
            buildRightHipMmt({ grade: 3, modifier: 'plus' }, { grade: 4, modifier: null }),
        ],
        [
            buildLefsContent('32-44234-44223311114'),
            buildRightHipMmt({ grade: 4, modifier: 'minus' }, { grade: 4, modifier: null }),
        ],
        [
            buildLefsContent('42444344344334422124'),
            buildRightHipMmt({ grade: 4, modifier: null }, { grade: 4, modifier: 'plus' }),
        ],
        [
            buildLefsContent('43444444444444433234'),
            buildRightHipMmt({ grade: 4, modifier: 'plus' }, { grade: 5, modifier: null }),
        ],
    ],
    tom: [
        [
            buildPartContent(
                {
                    region: 'lumbar',
                    criteria: ['P', 'A', 'R', 'T'],
                    levels: ['L3', 'L4', 'L5'],
                    findings: 'Right paraspinals guarded and tender. Flexion limited to mid-thigh.',
                },
                {
                    region: 'pelvic',
                    criteria: ['P', 'A'],
                    levels: ['Right ilium'],
                    findings: 'Right iliac crest high in standing.',
                },
            ),
        ],
        [
            buildPartContent(
                {
                    region: 'lumbar',
                    criteria: ['P', 'R', 'T'],
                    levels: ['L4', 'L5'],
                    findings: 'Less guarding. Flexion to the knees.',
                },
                { region: 'pelvic', criteria: ['A'], levels: ['Right ilium'], findings: '' },
            ),
        ],
        [
            buildPartContent({
                region: 'lumbar',
                criteria: ['R', 'T'],
                levels: ['L5'],
                findings: 'Right quadratus lumborum still taut. Flexion to mid-shin.',
            }),
        ],
    ],
};

/** Runs before the notes are signed, which locks their measures. */
export async function addSampleMeasures({ context, visits }: SamplePractice): Promise<void> {
    for (const { clientKey, clientId, visitIndex, noteId, date, start } of visits) {
        const visitContext = createBackdatedContext(context, start);
        for (const content of SAMPLE_MEASURES[clientKey]?.[visitIndex] ?? []) {
            await createMeasure(visitContext, { clientId, noteId, content, takenDate: date });
        }
    }
}
