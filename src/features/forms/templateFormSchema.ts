import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { FORM_KINDS } from '../../database/tables/forms';
import { i18n } from '../../i18n/i18n';
import {
    CONTACT_FIELD_TYPES,
    isChoiceType,
    QUESTION_TYPES,
    type ContactField,
    type Question,
    type QuestionType,
    type TemplateContent,
} from './formTemplate';

const MIN_CHOICE_COUNT = 2;

export const FLAGGED_ANSWERS = ['none', 'yes', 'no'] as const;

/** Holds the settings of every question type, so that a change of type loses no input. */
const questionValuesSchema = z.object({
    // useFieldArray reserves the name `id`.
    questionId: z.string(),
    text: z.string().trim().min(1, i18n.t('forms:editor.errors.text')),
    type: z.enum(QUESTION_TYPES),
    isRequired: z.boolean(),
    choices: z.array(z.object({ label: z.string().trim(), isFlagged: z.boolean() })),
    flaggedAnswer: z.enum(FLAGGED_ANSWERS),
    contactField: z.custom<ContactField | null>(),
});

export type QuestionValues = z.infer<typeof questionValuesSchema>;

export interface TemplateFormValues extends Omit<TemplateContent, 'questions'> {
    questions: QuestionValues[];
}

export type TemplateForm = UseFormReturn<TemplateFormValues, unknown, TemplateContent>;

export function listContactFields(type: QuestionType): ContactField[] {
    const fields = Object.keys(CONTACT_FIELD_TYPES) as ContactField[];
    return fields.filter((field) => CONTACT_FIELD_TYPES[field] === type);
}

function validateChoices({ type, choices }: QuestionValues, context: z.RefinementCtx): void {
    if (!isChoiceType(type)) {
        return;
    }
    function addChoiceIssue(index: number, message: string): void {
        context.addIssue({ code: 'custom', path: ['choices', index, 'label'], message });
    }

    const labels = choices.map((choice) => choice.label.toLowerCase());
    if (labels.filter(Boolean).length < MIN_CHOICE_COUNT) {
        addChoiceIssue(Math.max(0, labels.indexOf('')), i18n.t('forms:editor.errors.choiceCount'));
    }
    labels.forEach((label, index) => {
        if (label !== '' && labels.indexOf(label) < index) {
            addChoiceIssue(index, i18n.t('forms:editor.errors.duplicateChoice'));
        }
    });
}

/** Drops blank choices and the settings that do not apply to the question's type. */
export function toQuestion(values: QuestionValues): Question {
    const { questionId, text, type, isRequired, flaggedAnswer } = values;
    const choices = isChoiceType(type) ? values.choices.filter(({ label }) => label !== '') : [];
    const flaggedChoices = choices.filter((choice) => choice.isFlagged).map(({ label }) => label);
    return {
        id: questionId,
        text,
        type,
        isRequired,
        choices: choices.map(({ label }) => label),
        contraFlagValues:
            type === 'yesNo' && flaggedAnswer !== 'none' ? [flaggedAnswer] : flaggedChoices,
        contactField:
            listContactFields(type).find((field) => field === values.contactField) ?? null,
    };
}

export const templateFormSchema: z.ZodType<TemplateContent, TemplateFormValues> = z.object({
    title: z.string().trim().min(1, i18n.t('forms:editor.errors.title')),
    kind: z.enum(FORM_KINDS),
    isPreselected: z.boolean(),
    questions: z
        .array(questionValuesSchema.superRefine(validateChoices).transform(toQuestion))
        .min(1, i18n.t('forms:editor.errors.questionCount')),
});

export function toQuestionValues({
    id,
    choices,
    contraFlagValues,
    ...fields
}: Question): QuestionValues {
    const labels = isChoiceType(fields.type) ? choices : Array<string>(MIN_CHOICE_COUNT).fill('');
    return {
        ...fields,
        questionId: id,
        choices: labels.map((label) => ({ label, isFlagged: contraFlagValues.includes(label) })),
        flaggedAnswer: FLAGGED_ANSWERS.find((value) => contraFlagValues.includes(value)) ?? 'none',
    };
}

export function toTemplateFormValues({
    title,
    kind,
    isPreselected,
    questions,
}: TemplateContent): TemplateFormValues {
    return { title, kind, isPreselected, questions: questions.map(toQuestionValues) };
}
