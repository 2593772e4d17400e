import { COMMON_ABBREVIATIONS, type PhraseSet } from './phraseSet';

export const PHYSIO_PHRASES: PhraseSet = {
    quickPhrases: [
        'Client reports',
        'No new symptoms.',
        'Doing home exercises as prescribed.',
        'Verbal consent given.',
        'Pain at end of range',
        'Needed verbal cues for form.',
        'Tolerated progression well.',
        'Progressing towards goals.',
        'Continue plan of care.',
    ],
    abbreviations: {
        ...COMMON_ABBREVIATIONS,
        AROM: 'active range of motion',
        HEP: 'home exercise programme',
        LTG: 'long-term goal',
        PROM: 'passive range of motion',
        SLR: 'straight leg raise',
        STG: 'short-term goal',
        WBAT: 'weight bearing as tolerated',
    },
    chips: {
        technique: ['Therapeutic exercise', 'Joint mobilisation', 'Soft tissue mobilisation', 'Neuromuscular re-education', 'Gait training', 'Balance training', 'Stretching', 'Taping', 'Dry needling', 'Electrical stimulation', 'Education'],
        area: ['Cervical spine', 'Thoracic spine', 'Lumbar spine', 'Shoulder', 'Elbow', 'Wrist', 'Hand', 'Pelvis', 'Hip', 'Knee', 'Ankle', 'Foot'],
        homeCare: ['Strength exercises', 'Mobility exercises', 'Balance practice', 'Walking programme', 'Activity pacing', 'Graded return to sport', 'Workstation changes', 'Ice', 'Heat'],
    },
};
