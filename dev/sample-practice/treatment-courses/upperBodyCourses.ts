import type { TreatmentCourses } from './treatmentCourse';

export const UPPER_BODY_COURSES: TreatmentCourses = {
    maya: {
        format: 'SOAP',
        areas: ['Neck', 'Shoulders'],
        techniques: ['Deep tissue', 'Myofascial release'],
        homeCare: ['Doorway stretch', 'Heat'],
        notes: [
            {
                pain: [8, 6],
                sectionTexts: [
                    'Left-sided neck ache for two months, worst after desk work. Headaches most afternoons, starting at the base of the skull.',
                    'Forward head posture. Left neck rotation limited and painful.',
                    'Guarded at first, then accepted moderate pressure. Rotation a little freer.',
                    'Six visits, two weeks apart. Start doorway stretch twice a day.',
                ],
            },
            {
                pain: [8, 5],
                sectionTexts: [
                    'Relief lasted three days. Four headaches last week. Wakes when lying on the left side.',
                    'Pressure on the left upper trapezius refers to the temple.',
                    'Referral faded with sustained pressure. Tolerated deeper work.',
                    'Raise the monitor to eye level. Heat for 15 minutes each evening.',
                ],
            },
            {
                pain: [7, 5],
                sectionTexts: [
                    'Monitor raised. Mornings are easier, but the ache returns by mid-afternoon.',
                    'Left shoulder sits higher than the right.',
                    'Tissue softened sooner than at the last visit.',
                    'Add a two-minute movement break every hour.',
                ],
                addendum:
                    'Maya phoned: mild soreness over the left shoulder blade last night, gone by this morning. No bruising.',
            },
            {
                pain: [7, 4],
                sectionTexts: [
                    'Sleeping through most nights. Can check her blind spot when driving.',
                    'Rotation improving, with a pull at end of range.',
                    'Steady gains. No headache referral today.',
                    'Keep the same interval over the holidays. Continue heat and stretching.',
                ],
            },
            {
                pain: [7, 4],
                sectionTexts: [
                    'Left-sided neck ache after long desk days, with three headaches this week.',
                    '',
                    'Flare after a deadline week. Eased well with treatment and rotation gains held.',
                    'Recheck left neck rotation, continue doorway stretch.',
                ],
            },
        ],
    },
    elena: {
        format: 'SOAP',
        areas: ['Shoulders', 'Arms'],
        techniques: ['Myofascial release', 'Stretching'],
        homeCare: ['Heat', 'Doorway stretch'],
        notes: [
            {
                pain: [6, 5],
                sectionTexts: [
                    'Right shoulder stiff for four months. Cannot reach the top shelf or fasten a back zip.',
                    'Hitches the shoulder when lifting the arm.',
                    'Small gain in reach. Worked within comfort.',
                    'Every two weeks, alongside her doctor’s exercises.',
                ],
            },
            {
                pain: [6, 4],
                sectionTexts: [
                    'Less ache at night. Still avoids reaching overhead.',
                    'Chest muscles tight on the right.',
                    'Outward rotation easier after pectoral work.',
                    'Add wall walks after a warm shower.',
                ],
            },
            {
                pain: [5, 3],
                sectionTexts: [
                    'Washed her hair with both hands for the first time in months.',
                    'Less hitching above shoulder height.',
                    'Reach improving at each visit.',
                    'Add a towel stretch behind the back.',
                ],
            },
            {
                pain: [4, 2],
                sectionTexts: [
                    'Reaches the second shelf. Stiff only first thing in the morning.',
                    'Shoulder blade glides more freely.',
                    'Good progress. End of range is tight but not sharp.',
                    'Remeasure shoulder range in two weeks.',
                ],
            },
        ],
    },
    wei: {
        format: 'DAP',
        areas: ['Arms', 'Hands'],
        techniques: ['Cross-fibre friction', 'Stretching'],
        homeCare: ['Movement breaks', 'Self-massage'],
        notes: [
            {
                pain: [5, 3],
                sectionTexts: [
                    'Right forearm aches after two hours of mouse use. Gripping a kettle hurts. No tingling.',
                    'Wrist extensors eased with friction and stretching.',
                    'Stretch three times a day. Try a vertical mouse.',
                ],
            },
            {
                pain: [4, 2],
                sectionTexts: [
                    'New mouse helps. Ache now starts late in the afternoon.',
                    'Less tender near the elbow. Grip is comfortable afterwards.',
                    'Add forearm self-massage with a ball.',
                ],
            },
            {
                pain: [3, 1],
                sectionTexts: [
                    'One sore day this month, after a release deadline.',
                    'Mild tightness only. Responds quickly.',
                    'One more monthly visit, then as needed.',
                ],
            },
        ],
    },
    amara: {
        format: 'CARE',
        areas: ['Jaw', 'Neck'],
        techniques: ['Trigger point therapy'],
        homeCare: ['Heat', 'Breathing exercises'],
        notes: [
            {
                pain: [6, 3],
                sectionTexts: [
                    'Wakes with a tight jaw and temple ache. Her dentist has noted clenching.',
                    'External jaw work only, light to moderate pressure.',
                    'Opens the mouth wider, without the ache.',
                    'Warm compress at night. Review in three weeks.',
                ],
            },
            {
                pain: [4, 2],
                sectionTexts: [
                    'Night guard fitted last week. Two tight mornings since.',
                    'Added work at the base of the skull.',
                    'Deeply relaxed. Left side released first.',
                    'Improving. She will book when she needs to.',
                ],
            },
        ],
    },
    grace: {
        format: 'NARRATIVE',
        areas: ['Upper back'],
        techniques: ['Swedish', 'Cupping'],
        homeCare: ['Foam rolling'],
        notes: [
            {
                pain: [5, 2],
                sectionTexts: [
                    'Burning between the shoulder blades after marking papers. Eased well. Explained that cup marks can last a week.',
                ],
            },
            {
                pain: [3, 1],
                sectionTexts: [
                    'Foam rolling most evenings. Tension builds only at the end of the week. Marks faded in four days.',
                ],
            },
            {
                pain: [2, 0],
                sectionTexts: [
                    'Comfortable through a full teaching week. No tender points afterwards. She will call if it returns.',
                ],
            },
        ],
    },
};
