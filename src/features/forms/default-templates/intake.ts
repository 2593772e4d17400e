import {
    buildQuestion,
    CONTACT_FIELD_TYPES,
    type ContactField,
    type Question,
    type TemplateContent,
} from '../formTemplate';

function buildContactQuestion(contactField: ContactField, text: string): Question {
    const type = CONTACT_FIELD_TYPES[contactField];
    return buildQuestion({ id: contactField, type, text, contactField });
}

export const INTAKE_TEMPLATE: TemplateContent = {
    kind: 'intake',
    title: 'Client intake',
    isPreselected: true,
    questions: [
        { ...buildContactQuestion('firstName', 'First name'), isRequired: true },
        buildContactQuestion('lastName', 'Last name'),
        buildContactQuestion('dob', 'Date of birth'),
        buildContactQuestion('phone', 'Phone'),
        buildContactQuestion('email', 'Email'),
        buildContactQuestion('address', 'Home address'),
        buildContactQuestion('emergencyContact', 'Emergency contact name and phone'),
        buildQuestion({
            id: 'visitReason',
            type: 'longText',
            text: 'What brings you in today?',
            isRequired: true,
        }),
        buildQuestion({
            id: 'duration',
            type: 'singleChoice',
            text: 'How long has it been going on?',
            choices: [
                'Less than a week',
                'One to six weeks',
                'Six weeks to three months',
                'More than three months',
            ],
        }),
        buildQuestion({
            id: 'goals',
            type: 'multipleChoice',
            text: 'What would you like from treatment?',
            choices: [
                'Less pain',
                'Easier movement',
                'A return to work or sport',
                'Less stress',
                'Better sleep',
            ],
        }),
        buildQuestion({
            id: 'accident',
            type: 'yesNo',
            text: 'Did it start with a road or work accident?',
            contraFlagValues: ['yes'],
        }),
        buildQuestion({
            id: 'restrictions',
            type: 'yesNo',
            text: 'Has a doctor told you to avoid any treatment or activity?',
            contraFlagValues: ['yes'],
        }),
        buildQuestion({
            id: 'otherCare',
            type: 'yesNo',
            text: 'Have you seen anyone else about it?',
        }),
        buildQuestion({
            id: 'occupation',
            type: 'shortText',
            text: 'Your work and regular activities',
        }),
        buildQuestion({ id: 'doctor', type: 'shortText', text: 'Your doctor’s name and clinic' }),
        buildQuestion({ id: 'referral', type: 'shortText', text: 'Who referred you, if anyone?' }),
    ],
};
