import { formatNumericDate, type NumericDateFormat } from '../../utils/numericDate';
import { extractDigits } from '../../utils/searchText';
import type { Client } from '../clients/client';
import { getAnswer } from './answers';
import type { Answers, FormResponse } from './formResponse';
import type { ContactField, Question } from './formTemplate';

type ContactDetails = Pick<Client, ContactField>;

interface ContactDifference {
    field: ContactField;
    recordValue: string | null;
    formValue: string;
}

/** Answers the contact questions from the client record, so that the client only checks them. */
export function prefillContactAnswers(
    questions: readonly Question[],
    details: ContactDetails,
    dateFormat: NumericDateFormat,
): Answers {
    const answers: Answers = {};
    for (const { id, contactField } of questions) {
        const value = contactField && details[contactField];
        if (value) {
            const text = contactField === 'dob' ? formatNumericDate(value, dateFormat) : value;
            answers[id] = { values: [], text };
        }
    }
    return answers;
}

function toComparableValue(field: ContactField, value: string): string {
    return field === 'phone' ? extractDigits(value) : value.toLowerCase().replace(/\s+/g, ' ');
}

/** A blank answer is not a difference, nor is a change of case, spacing or phone punctuation. */
export function listContactDifferences(
    { questions, answers }: Pick<FormResponse, 'questions' | 'answers'>,
    details: ContactDetails,
): ContactDifference[] {
    const differences = new Map<ContactField, ContactDifference>();
    for (const question of questions) {
        const field = question.contactField;
        const formValue = getAnswer(answers, question).text;
        if (field === null || formValue === '') {
            continue;
        }
        const recordValue = details[field] || null;
        if (toComparableValue(field, formValue) !== toComparableValue(field, recordValue ?? '')) {
            differences.set(field, { field, recordValue, formValue });
        }
    }
    return [...differences.values()];
}
