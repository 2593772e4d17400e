import type { Profession } from '../../../database/tables/core';
import { buildQuestion, type TemplateContent } from '../formTemplate';

const SCREENING_QUESTIONS = {
    aneurysm: 'Have you been told you have an aneurysm or a torn artery?',
    bladderOrBowel: 'Any recent change in bladder or bowel control?',
    bleeding: 'Do you have a bleeding disorder or low platelets, or bruise easily?',
    bloodClot: 'Have you ever had a blood clot?',
    bloodThinners: 'Do you take blood thinners?',
    boneLoss: 'Do you have osteoporosis or thinning bones?',
    cancer: 'Do you have cancer, or have you had it?',
    chestPain: 'Do you get chest pain or unusual shortness of breath?',
    diabetes: 'Do you have diabetes?',
    dizziness: 'Any recent dizziness, blackouts or falls?',
    fainting: 'Have you ever felt faint around needles?',
    fever: 'Do you have a fever, an infection or a contagious illness?',
    headache: 'Any sudden, severe headache or neck pain unlike any before?',
    heart: 'Do you have a heart condition, or high or low blood pressure?',
    heartValve: 'Do you have a damaged or replacement heart valve?',
    immunity: 'Is your immune system weakened by illness or medication?',
    implant: 'Do you have a pacemaker, an artificial joint or another implant?',
    injury: 'Any broken bone or serious injury in the last six months?',
    joints: 'Do you have inflammatory arthritis, or very loose or unstable joints?',
    lymphoedema: 'Do you have lymphoedema, or have you had lymph nodes removed?',
    metalAllergy: 'Any allergy to metals, latex or adhesives?',
    nightPain: 'Any constant or unexplained pain, or pain that wakes you at night?',
    oilAllergy: 'Any allergy to oils, nuts or latex?',
    pregnancy: 'Are you pregnant, or could you be?',
    saddleNumbness: 'Any numbness around your groin or buttocks?',
    seizures: 'Have you ever had a seizure?',
    sensation: 'Any numbness or reduced feeling?',
    skin: 'Any wound, burn, rash or skin infection?',
    spine: 'Have you had surgery, an infection or a tumour in your spine?',
    steroids: 'Have you taken steroid medication for three months or more?',
    stroke: 'Have you ever had a stroke or mini-stroke (TIA)?',
    surgery: 'Surgery in the last six months?',
    swelling: 'Any varicose veins, swelling or unexplained lumps?',
    visionOrSpeech: 'Any double vision, slurred speech or trouble swallowing?',
    weakness: 'Any weakness, numbness or clumsiness that is getting worse?',
    weightLoss: 'Have you lost weight without trying?',
};

const HISTORIES: Record<
    Profession,
    { title: string; questionIds: (keyof typeof SCREENING_QUESTIONS)[] }
> = {
    massage: {
        title: 'Massage health history',
        questionIds: [
            'bloodThinners',
            'oilAllergy',
            'surgery',
            'injury',
            'bleeding',
            'bloodClot',
            'heart',
            'swelling',
            'fever',
            'skin',
            'pregnancy',
            'cancer',
            'boneLoss',
            'diabetes',
            'sensation',
            'seizures',
            'implant',
            'nightPain',
        ],
    },
    physio: {
        title: 'Physiotherapy health history',
        questionIds: [
            'surgery',
            'injury',
            'nightPain',
            'weightLoss',
            'fever',
            'cancer',
            'bladderOrBowel',
            'saddleNumbness',
            'weakness',
            'dizziness',
            'chestPain',
            'heart',
            'bloodClot',
            'bloodThinners',
            'steroids',
            'boneLoss',
            'diabetes',
            'implant',
            'pregnancy',
        ],
    },
    chiro: {
        title: 'Chiropractic health history',
        questionIds: [
            'spine',
            'injury',
            'boneLoss',
            'steroids',
            'joints',
            'cancer',
            'fever',
            'nightPain',
            'bladderOrBowel',
            'saddleNumbness',
            'weakness',
            'stroke',
            'aneurysm',
            'headache',
            'dizziness',
            'visionOrSpeech',
            'heart',
            'bloodThinners',
            'pregnancy',
        ],
    },
    acupuncture: {
        title: 'Acupuncture health history',
        questionIds: [
            'bloodThinners',
            'bleeding',
            'metalAllergy',
            'fainting',
            'pregnancy',
            'implant',
            'heartValve',
            'heart',
            'immunity',
            'fever',
            'skin',
            'lymphoedema',
            'cancer',
            'diabetes',
            'sensation',
            'seizures',
            'surgery',
        ],
    },
};

const PROFESSION_QUESTIONS: Record<Profession, Record<string, string>> = {
    massage: {
        pressure: 'Have you had massage before, and what pressure do you like?',
        avoidedAreas: 'Any areas you’d like left out, or positions you can’t lie in?',
    },
    physio: {
        limitedActivities: 'Which activities are hard for you now?',
        imaging: 'Any X-rays, scans or other tests for this problem?',
    },
    chiro: {
        previousCare: 'Have you been adjusted before, and how did you respond?',
        imaging: 'Any X-rays or scans of your spine?',
    },
    acupuncture: {
        previousCare: 'Have you had acupuncture or herbal medicine before?',
        generalHealth: 'How are your sleep, digestion, energy and mood?',
    },
};

const OPEN_QUESTIONS = {
    medications: 'Which medications and supplements do you take?',
    pastHistory: 'Any earlier operations, injuries or serious illnesses?',
    other: 'Anything else we should know, such as other allergies?',
};

export function buildHealthHistoryTemplate(profession: Profession): TemplateContent {
    const { title, questionIds } = HISTORIES[profession];
    const screeningQuestions = questionIds.map((id) =>
        buildQuestion({
            id,
            type: 'yesNo',
            text: SCREENING_QUESTIONS[id],
            isRequired: true,
            contraFlagValues: ['yes'],
        }),
    );
    const textById = { ...PROFESSION_QUESTIONS[profession], ...OPEN_QUESTIONS };
    const openQuestions = Object.entries(textById).map(([id, text]) =>
        buildQuestion({ id, type: 'longText', text }),
    );
    return {
        kind: 'history',
        title,
        isPreselected: true,
        questions: [...screeningQuestions, ...openQuestions],
    };
}
