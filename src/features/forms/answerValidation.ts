import { i18n } from '../../i18n/i18n';
import type { CalendarDate } from '../../utils/dates';
import { parseNumericDate, type NumericDateFormat } from '../../utils/numericDate';
import {
    isValidBirthDate,
    isValidEmailAddress,
    isValidPhoneNumber,
} from '../clients/clientFormSchema';
import { getAnswer, isAnswerBlank } from './answers';
import type { Answer, Answers } from './formResponse';
import type { Question } from './formTemplate';

interface ValidationOptions {
    dateFormat: NumericDateFormat;
    today: CalendarDate;
}

function findDateError(
    question: Question,
    text: string,
    { dateFormat, today }: ValidationOptions,
): string | null {
    const date = parseNumericDate(text, dateFormat);
    if (date === null) {
        return i18n.t('clients:errors.dobFormat', { dateFormat });
    }
    const isOutOfRange = question.contactField === 'dob' && !isValidBirthDate(date, today);
    return isOutOfRange ? i18n.t('clients:errors.dobRange') : null;
}

function findAnswerError(
    question: Question,
    answer: Answer,
    options: ValidationOptions,
): string | null {
    if (isAnswerBlank(answer)) {
        const errorKey = question.type === 'statement' ? 'acceptanceRequired' : 'answerRequired';
        return question.isRequired ? i18n.t(`forms:answers.${errorKey}`) : null;
    }
    const text = answer.text.trim();
    if (question.type === 'date') {
        return findDateError(question, text, options);
    }
    if (question.contactField === 'phone' && !isValidPhoneNumber(text)) {
        return i18n.t('clients:errors.phone');
    }
    if (question.contactField === 'email' && !isValidEmailAddress(text)) {
        return i18n.t('clients:errors.email');
    }
    return null;
}

/** Returns a message for each missing or invalid answer, by question id, in question order. */
export function validateAnswers(
    questions: readonly Question[],
    answers: Answers,
    options: ValidationOptions,
): Map<string, string> {
    const errors = new Map<string, string>();
    for (const question of questions) {
        const error = findAnswerError(question, getAnswer(answers, question), options);
        if (error !== null) {
            errors.set(question.id, error);
        }
    }
    return errors;
}
