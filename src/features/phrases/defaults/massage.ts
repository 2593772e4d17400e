import { COMMON_ABBREVIATIONS, type PhraseSet } from './phraseSet';

export const MASSAGE_PHRASES: PhraseSet = {
    quickPhrases: [
        'Client reports',
        'No health changes.',
        'Tender on palpation',
        'Verbal consent given.',
        'Tolerated pressure well.',
        'Tissue softened with treatment.',
        'Moves more freely afterwards.',
        'Reassess at next visit.',
    ],
    abbreviations: {
        ...COMMON_ABBREVIATIONS,
        ITB: 'iliotibial band',
        MFR: 'myofascial release',
        QL: 'quadratus lumborum',
        SCM: 'sternocleidomastoid',
        TrP: 'trigger point',
        UT: 'upper trapezius',
    },
    chips: {
        technique: ['Deep tissue', 'Myofascial release', 'Cupping', 'Stretching', 'Swedish', 'Trigger point therapy', 'Cross-fibre friction', 'Muscle energy', 'Lymphatic drainage', 'Prenatal massage', 'Hot stone'],
        area: ['Neck', 'Shoulders', 'Upper back', 'Low back', 'Hips', 'Legs', 'Feet', 'Arms', 'Hands', 'Head', 'Jaw', 'Full body'],
        homeCare: ['Heat', 'Ice', 'Neck stretches', 'Doorway stretch', 'Hip stretches', 'Self-massage', 'Foam rolling', 'Movement breaks', 'Daily walk', 'Breathing exercises'],
    },
};
