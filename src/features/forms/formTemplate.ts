import type { FormKind } from '../../database/tables/forms';

export const QUESTION_TYPES = [
    'yesNo',
    'singleChoice',
    'multipleChoice',
    'shortText',
    'longText',
    'date',
    'statement',
] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

/** The client fields that an answer can supply, with the question type that each requires. */
export const CONTACT_FIELD_TYPES = {
    firstName: 'shortText',
    lastName: 'shortText',
    dob: 'date',
    phone: 'shortText',
    email: 'shortText',
    address: 'longText',
    emergencyContact: 'shortText',
    insuranceMemberId: 'shortText',
} as const satisfies Record<string, QuestionType>;
export type ContactField = keyof typeof CONTACT_FIELD_TYPES;

export interface Question {
    /** Unique within its template. */
    id: string;
    text: string;
    type: QuestionType;
    isRequired: boolean;
    /** Empty unless `type` is a choice. */
    choices: string[];
    /** "yes", "no" or members of `choices`. */
    contraFlagValues: string[];
    contactField: ContactField | null;
}

export interface TemplateContent {
    kind: FormKind;
    title: string;
    /** Selected by default for a client who has not signed it. */
    isPreselected: boolean;
    questions: Question[];
}

export interface FormTemplate extends TemplateContent {
    id: string;
    isArchived: boolean;
}

export function isChoiceType(type: QuestionType): boolean {
    return type === 'singleChoice' || type === 'multipleChoice';
}

export function buildQuestion(
    fields: Pick<Question, 'id' | 'text' | 'type'> & Partial<Question>,
): Question {
    return { isRequired: false, choices: [], contraFlagValues: [], contactField: null, ...fields };
}
