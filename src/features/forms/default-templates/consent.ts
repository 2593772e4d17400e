import type { Profession } from '../../../database/tables/core';
import { buildQuestion, type Question, type TemplateContent } from '../formTemplate';

const TREATMENTS: Record<Profession, { title: string; treatment: string; risks: string }> = {
    massage: {
        title: 'Informed consent to massage',
        treatment:
            'Massage uses hands-on pressure and movement on muscles and other soft tissue, often with oil or lotion. It aims to ease pain and tension and to help me move, though no result is promised. I undress only as far as I am comfortable, and stay covered except for the area being treated.',
        risks: 'I may feel sore, tired or light-headed afterwards. Bruising, a skin reaction or a short flare-up of my symptoms can happen. More serious injury is rare.',
    },
    physio: {
        title: 'Informed consent to physiotherapy',
        treatment:
            'Physiotherapy includes a physical assessment and may use exercise, hands-on techniques, taping, heat, cold or electrical equipment. It aims to ease pain and to improve my strength and movement, though no result is promised.',
        risks: 'I may feel sore or tired afterwards, or have a short flare-up of my symptoms. Bruising, skin irritation, dizziness, a strain or a fall can happen. Burns and more serious injury are rare.',
    },
    chiro: {
        title: 'Informed consent to chiropractic',
        treatment:
            'Chiropractic care includes a physical examination and may use adjustments of the spine and other joints, soft tissue work and exercise. It aims to ease pain and to improve how I move, though no result is promised.',
        risks: 'I may feel sore or stiff afterwards, or have a headache or a short flare-up of my symptoms. A sprain, a rib fracture, or a disc or nerve injury is uncommon. Very rarely, injury to an artery in the neck and stroke, which can disable or kill, have been reported after neck adjustment.',
    },
    acupuncture: {
        title: 'Informed consent to acupuncture',
        treatment:
            'Acupuncture places fine, sterile, single-use needles through the skin, sometimes with heat, cupping or a mild electrical current. It aims to ease pain and other symptoms, though no result is promised.',
        risks: 'I may have soreness, bruising or slight bleeding, feel drowsy or faint, or have a short flare-up of my symptoms. Heat and cupping can mark or burn the skin. Infection, a broken needle, nerve injury and the puncture of a lung or another organ are rare.',
    },
};

const COMMON_STATEMENTS = {
    alternatives:
        'I have other choices, including self-care, seeing a doctor or another practitioner, or having no treatment. Without treatment, my symptoms may improve, stay the same or get worse.',
    rights: 'I can ask questions at any time. I can ask to change or stop treatment, or withdraw this consent, without giving a reason.',
    records:
        'My practitioner keeps a confidential record of my care, and shares it only with my permission or when the law requires. I will tell them about any change in my health.',
    consent:
        'I have read this form and had the chance to ask questions. I consent to assessment and treatment.',
};

function buildStatements(textById: Record<string, string>): Question[] {
    return Object.entries(textById).map(([id, text]) =>
        buildQuestion({ id, type: 'statement', text, isRequired: true }),
    );
}

export function buildInformedConsentTemplate(profession: Profession): TemplateContent {
    const { title, treatment, risks } = TREATMENTS[profession];
    const questions = buildStatements({ treatment, risks, ...COMMON_STATEMENTS });
    return { kind: 'consent', title, isPreselected: true, questions };
}

export const SENSITIVE_AREA_CONSENT_TEMPLATE: TemplateContent = {
    kind: 'consent',
    title: 'Sensitive-area consent',
    isPreselected: false,
    questions: [
        buildQuestion({
            id: 'areas',
            type: 'multipleChoice',
            text: 'Which areas may be assessed and treated?',
            isRequired: true,
            choices: ['Buttocks', 'Upper inner thigh', 'Chest wall', 'Breast', 'Abdomen'],
        }),
        buildQuestion({
            id: 'scope',
            type: 'singleChoice',
            text: 'What does this consent cover?',
            isRequired: true,
            choices: ['Today’s visit only', 'My current treatment plan'],
        }),
        ...buildStatements({
            explanation:
                'My practitioner has explained why they suggest treating these areas, what they will do, the expected benefits, the risks, my other choices, and what may happen if I decline.',
            draping:
                'We have agreed how I will be covered. I can stay clothed, and I can bring someone to be in the room with me.',
            rights: COMMON_STATEMENTS.rights,
            consent: 'I consent to assessment and treatment of the areas I chose above.',
        }),
    ],
};
