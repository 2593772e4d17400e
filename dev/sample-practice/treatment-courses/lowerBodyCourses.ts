import type { TreatmentCourses } from './treatmentCourse';

export const LOWER_BODY_COURSES: TreatmentCourses = {
    tom: {
        format: 'SOAP',
        areas: ['Low back', 'Hips'],
        techniques: ['Deep tissue', 'Muscle energy'],
        homeCare: ['Hip stretches', 'Daily walk'],
        notes: [
            {
                pain: [7, 5],
                sectionTexts: [
                    'Right low back pain since lifting paving stones ten days ago. No leg pain or numbness.',
                    'Leans to the left in standing. Forward bend reaches the knees.',
                    'Spasm eased with slow, moderate pressure.',
                    'Short walks twice a day. No heavy lifting this week.',
                ],
            },
            {
                pain: [5, 3],
                sectionTexts: [
                    'Can put on socks again. Stiff after driving for 30 minutes.',
                    'Stands level. Forward bend reaches mid-shin.',
                    'Right hip moves more freely after muscle energy work.',
                    'Add knee-to-chest and hip flexor stretches.',
                ],
            },
            {
                pain: [4, 2],
                sectionTexts: [
                    'Back to light gardening. Dull ache by evening.',
                    'Side bending is nearly equal.',
                    'No spasm today. Tolerated firm pressure.',
                    'Review lifting technique at the next visit.',
                ],
            },
            {
                pain: [3, null],
                sectionTexts: [
                    'Carried groceries upstairs without pain. Slight stiffness on waking.',
                    'Forward bend reaches the ankles.',
                ],
            },
        ],
    },
    jonas: {
        format: 'SOAP_GOALS',
        areas: ['Hips', 'Legs'],
        techniques: ['Deep tissue', 'Stretching'],
        homeCare: ['Foam rolling', 'Hip stretches'],
        notes: [
            {
                pain: [6, 4],
                sectionTexts: [
                    'Sharp pain at the outer right knee after 3 km of running, worse downhill.',
                    'Right hip and outer thigh tight. No swelling.',
                    'Hip eased with treatment. Knee still tender.',
                    'Run 5 km without pain in six weeks.',
                    'Flat routes only. Return in three weeks.',
                ],
            },
            {
                pain: [5, 3],
                sectionTexts: [
                    'Ran 4 km before the pain started. Stairs are fine.',
                    'Right knee drifts inward in a single-leg squat.',
                    'Outer thigh less tender.',
                    'Run 5 km without pain in three weeks.',
                    'Add side-lying leg raises.',
                ],
            },
            {
                pain: [3, 1],
                sectionTexts: [
                    'Two 5 km runs without pain. Mild ache the next morning.',
                    'Better control in a single-leg squat.',
                    'First goal met.',
                    'Run 10 km by the spring race.',
                    'Add 1 km a week.',
                ],
            },
            {
                pain: [2, 1],
                sectionTexts: [
                    'Up to 8 km, with some hills.',
                    'Slight tightness at the right hip only.',
                    'Gains are holding with higher mileage.',
                    'Run 10 km by the spring race.',
                    'Maintenance visit in three weeks.',
                ],
            },
        ],
    },
    siobhan: {
        format: 'SOAP',
        areas: ['Low back', 'Hips'],
        techniques: ['Prenatal massage'],
        homeCare: ['Daily walk', 'Breathing exercises'],
        notes: [
            {
                pain: [5, 2],
                sectionTexts: [
                    '22 weeks pregnant. Left hip and sacral ache when turning in bed. Midwife agrees to massage.',
                    'Treated side-lying with bolsters. No ankle swelling.',
                    'Comfortable throughout with light pressure.',
                    'Pillow between the knees at night.',
                ],
            },
            {
                pain: [4, 2],
                sectionTexts: [
                    '25 weeks. The pillow helps. Aches after standing at work.',
                    'Treated side-lying. Left buttock tighter than the right.',
                    'Walks more evenly afterwards.',
                    'Return in three weeks. Ask about her next check-up.',
                ],
            },
        ],
    },
    harold: {
        format: 'DAP',
        areas: ['Low back'],
        techniques: ['Swedish'],
        homeCare: ['Heat', 'Daily walk'],
        notes: [
            {
                pain: [5, 3],
                sectionTexts: [
                    'Low back stiff for an hour each morning. No bruising seen. Light pressure only.',
                    'Stood up from the table more easily.',
                    'Monthly visits. Check the skin each time.',
                ],
            },
            {
                pain: [5, 3],
                sectionTexts: [
                    'No bruising after the last visit. Stiffness lasts 45 minutes.',
                    'Relaxed well with slow strokes.',
                    'Knee rolls before getting out of bed.',
                ],
            },
            {
                pain: [4, 2],
                sectionTexts: [
                    'Walks to the shop daily. Warfarin dose unchanged.',
                    'Turns over without help.',
                    'Continue knee rolls and walking.',
                ],
            },
            {
                pain: [5, 3],
                sectionTexts: [
                    'Stiffer in the cold weather. Avoided a small bruise on the left shin.',
                    'Eased to his usual level.',
                    'Warm pack at breakfast.',
                ],
            },
            {
                pain: [3, 2],
                sectionTexts: [
                    'Stiffness clears in 20 minutes. Shin bruise has healed.',
                    'Best morning movement so far.',
                    'Continue monthly with light pressure.',
                ],
            },
        ],
    },
    lukasz: {
        format: 'SOAP',
        areas: ['Legs', 'Feet'],
        techniques: ['Deep tissue', 'Cross-fibre friction'],
        homeCare: ['Ice', 'Self-massage'],
        notes: [
            {
                pain: [7, 4],
                sectionTexts: [
                    'Left calf and heel sore since a long hike. First steps of the day are the worst.',
                    'No heat, redness or swelling in the calf.',
                    'Ankle bends further after treatment.',
                    'Weekly for four weeks. Roll the foot on a cold bottle.',
                ],
            },
            {
                pain: [5, 3],
                sectionTexts: [
                    'Morning pain fades after ten minutes.',
                    'Walks without a limp.',
                    'Calf softer. Heel still tender.',
                    'Add calf stretches on a step.',
                ],
            },
            {
                pain: [4, 2],
                sectionTexts: [
                    'Walked 5 km on the flat with only a mild ache.',
                    'Ten heel raises without pain.',
                    'Steady improvement.',
                    'Try a short hill walk before the next visit.',
                ],
            },
        ],
    },
    noah: {
        format: 'SOAP',
        areas: ['Legs'],
        techniques: ['Swedish', 'Stretching'],
        homeCare: ['Foam rolling'],
        notes: [
            {
                pain: [4, 1],
                sectionTexts: [
                    'Both hamstrings tight after soccer practice. No sudden injury. Mother present throughout.',
                    'Fingertips reach mid-shin.',
                    'Reaches his ankles after treatment.',
                    'Stretch after each practice. Review in two weeks.',
                ],
            },
        ],
    },
};
