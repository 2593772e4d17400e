import { COMMON_ABBREVIATIONS, type PhraseSet } from './phraseSet';

export const ACUPUNCTURE_PHRASES: PhraseSet = {
    quickPhrases: [
        'Client reports',
        'Tongue:',
        'Pulse:',
        'Points:',
        'Verbal consent given.',
        'De qi obtained.',
        'Needles retained for 20 minutes.',
        'All needles removed and counted.',
        'No adverse reaction.',
    ],
    abbreviations: {
        ...COMMON_ABBREVIATIONS,
        CNT: 'clean needle technique',
        EA: 'electroacupuncture',
        TCM: 'traditional Chinese medicine',
        defic: 'deficiency',
        stagn: 'stagnation',
    },
    chips: {
        technique: ['Body acupuncture', 'Electroacupuncture', 'Ear acupuncture', 'Scalp acupuncture', 'Moxibustion', 'Cupping', 'Gua sha', 'Tui na', 'Acupressure', 'Ear seeds', 'Heat lamp'],
        area: ['Head', 'Ears', 'Neck', 'Shoulders', 'Upper back', 'Low back', 'Abdomen', 'Arms', 'Hands', 'Hips', 'Legs', 'Feet'],
        homeCare: ['Rest today', 'Keep the area warm', 'Self-acupressure', 'Press ear seeds', 'Breathing exercises', 'Qigong', 'Regular meals', 'Sleep routine', 'Symptom diary'],
    },
};
