import { ALLERGY_QUESTION } from '../../../../test/factories/forms';
import { getDateFormatter } from '../../../utils/dateFormatter';
import { formatAnswer, listFlaggedQuestions, normalizeAnswers } from '../answers';
import { buildAnswerSearchText } from '../answerSearchText';
import { validateAnswers } from '../answerValidation';
import type { Answer } from '../formResponse';
import { buildQuestion, type Question } from '../formTemplate';

const FORMATTER = getDateFormatter({
    languageTag: 'en-GB',
    regionCode: 'GB',
    currencyCode: 'GBP',
    uses24HourClock: true,
    firstWeekdayIndex: 1,
});

const QUESTIONS = {
    allergy: ALLERGY_QUESTION,
    clearance: buildQuestion({
        id: 'clearance',
        type: 'yesNo',
        text: 'Cleared?',
        contraFlagValues: ['no'],
    }),
    symptoms: buildQuestion({
        id: 'symptoms',
        type: 'multipleChoice',
        text: 'Symptoms?',
        choices: ['Ache', 'Fever', 'None of these'],
        contraFlagValues: ['Fever'],
    }),
    medication: buildQuestion({ id: 'medication', type: 'longText', text: 'Medication?' }),
    reason: buildQuestion({ id: 'reason', type: 'longText', text: 'Reason?', isRequired: true }),
    dob: buildQuestion({ id: 'dob', type: 'date', text: 'Born?', contactField: 'dob' }),
    email: buildQuestion({ id: 'email', type: 'shortText', text: 'Email', contactField: 'email' }),
    consent: buildQuestion({
        id: 'consent',
        type: 'statement',
        text: 'I agree.',
        isRequired: true,
    }),
} satisfies Record<string, Question>;

type TestCase<Expected> = [keyof typeof QUESTIONS, Partial<Answer>, Expected];

function buildAnswers(questionId: string, answer: Partial<Answer>) {
    return { [questionId]: { values: [], text: '', ...answer } };
}

describe('formatAnswer', () => {
    it.each<TestCase<string>>([
        ['allergy', { values: ['yes'], text: 'Almonds' }, 'Yes — Almonds'],
        ['allergy', { values: ['no'], text: 'Almonds' }, 'No'],
        ['symptoms', { values: ['Fever', 'Ache'] }, 'Ache, Fever'],
        ['dob', { text: '1985-04-03' }, '3 Apr 1985'],
        ['dob', { text: '03/0' }, '03/0'],
        ['medication', {}, 'Not answered'],
        ['consent', { values: ['accepted'] }, 'Agreed'],
        ['consent', {}, 'Not agreed'],
    ])('formats %s %j as %j', (id, answer, expected) => {
        expect(formatAnswer(QUESTIONS[id], buildAnswers(id, answer), FORMATTER)).toBe(expected);
    });
});

describe('listFlaggedQuestions', () => {
    it.each<TestCase<number>>([
        ['allergy', { values: ['yes'] }, 1],
        ['allergy', { values: ['no'] }, 0],
        ['clearance', { values: ['no'] }, 1],
        ['clearance', {}, 0],
        ['symptoms', { values: ['Ache', 'Fever'] }, 1],
        ['symptoms', { values: ['Ache'] }, 0],
    ])('finds in %s %j a flag count of %i', (id, answer, expected) => {
        expect(listFlaggedQuestions([QUESTIONS[id]], buildAnswers(id, answer))).toHaveLength(
            expected,
        );
    });
});

describe('validateAnswers', () => {
    it.each<TestCase<string | undefined>>([
        ['allergy', {}, 'Please answer this question.'],
        ['reason', { text: ' \n' }, 'Please answer this question.'],
        ['consent', {}, 'This needs your agreement before you can sign.'],
        ['dob', { text: '31/02/1985' }, 'Enter a real date as DD/MM/YYYY.'],
        ['dob', { text: '13/01/2027' }, 'Enter a date between 1900 and today.'],
        ['dob', { text: '3.4.1985' }, undefined],
        ['email', { text: 'maya@' }, 'Enter an address like name@example.com.'],
        ['email', { text: 'maya@example.com ' }, undefined],
        ['medication', {}, undefined],
    ])('reports for %s %j the error %j', (id, answer, expected) => {
        const errors = validateAnswers([QUESTIONS[id]], buildAnswers(id, answer), {
            dateFormat: 'DD/MM/YYYY',
            today: '2027-01-12',
        });

        expect(errors.get(id)).toBe(expected);
    });
});

describe('normalizeAnswers', () => {
    it.each<TestCase<string | undefined>>([
        ['dob', { text: '3/4/1985' }, '1985-04-03'],
        ['allergy', { values: ['no'], text: 'Almonds' }, ''],
        ['clearance', { values: ['no'], text: ' Next week ' }, 'Next week'],
        ['medication', { text: '  ' }, undefined],
    ])('stores the text of %s %j as %j', (id, answer, expected) => {
        const answers = normalizeAnswers([QUESTIONS[id]], buildAnswers(id, answer), 'DD/MM/YYYY');

        expect(answers[id]?.text).toBe(expected);
    });
});

describe('buildAnswerSearchText', () => {
    it.each<TestCase<string>>([
        ['allergy', { values: ['yes'] }, 'Any allergy to oils, nuts or latex? Yes'],
        ['allergy', { values: ['no'] }, ''],
        ['clearance', { values: ['no'], text: 'Next week' }, 'Next week'],
        ['symptoms', { values: ['Fever'] }, 'Symptoms? Fever'],
        ['symptoms', { values: ['None of these'] }, ''],
        ['medication', { text: 'Norvasc' }, 'Medication? Norvasc'],
        ['medication', { text: 'none.' }, ''],
        ['medication', {}, ''],
        ['consent', { values: ['accepted'] }, ''],
    ])('indexes %s %j as %j', (id, answer, expected) => {
        expect(buildAnswerSearchText([QUESTIONS[id]], buildAnswers(id, answer), FORMATTER)).toBe(
            expected,
        );
    });
});
