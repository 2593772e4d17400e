import { COMMON_ABBREVIATIONS, type PhraseSet } from './phraseSet';

export const CHIRO_PHRASES: PhraseSet = {
    quickPhrases: [
        'Client reports',
        'No new injury or symptoms.',
        'Segmental restriction at',
        'Paraspinal tenderness at',
        'Verbal consent given.',
        'Adjustment tolerated well.',
        'Motion improved on recheck.',
        'Continue current care plan.',
    ],
    abbreviations: {
        ...COMMON_ABBREVIATIONS,
        'C/S': 'cervical spine',
        'L/S': 'lumbar spine',
        'T/S': 'thoracic spine',
        CMT: 'chiropractic manipulative treatment',
        HVLA: 'high-velocity, low-amplitude',
        SIJ: 'sacroiliac joint',
        SLR: 'straight leg raise',
    },
    chips: {
        technique: ['Diversified adjustment', 'Drop table', 'Instrument adjustment', 'Flexion-distraction', 'Gonstead', 'Mobilisation', 'Extremity adjustment', 'Pelvic blocking', 'Soft tissue therapy', 'Traction'],
        area: ['Cervical spine', 'Thoracic spine', 'Lumbar spine', 'Sacrum', 'Pelvis', 'Head', 'Jaw', 'Rib cage', 'Upper extremity', 'Lower extremity'],
        homeCare: ['Ice', 'Heat', 'Chin tucks', 'Cat-cow', 'Core exercises', 'Daily walk', 'Lifting technique', 'Sleep position', 'Workstation changes'],
    },
};
