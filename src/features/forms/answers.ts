import { i18n } from '../../i18n/i18n';
import type { DateFormatter } from '../../utils/dateFormatter';
import { parseNumericDate, type NumericDateFormat } from '../../utils/numericDate';
import type { Answer, Answers } from './formResponse';
import { isChoiceType, type Question } from './formTemplate';

const EMPTY_ANSWER: Answer = { values: [], text: '' };

export function getAnswer(answers: Answers, question: Question): Answer {
    return answers[question.id] ?? EMPTY_ANSWER;
}

export function isAnswerBlank({ values, text }: Answer): boolean {
    return values.length === 0 && text.trim() === '';
}

function isAnswerFlagged(question: Question, answer: Answer): boolean {
    return answer.values.some((value) => question.contraFlagValues.includes(value));
}

export function listFlaggedQuestions(questions: readonly Question[], answers: Answers): Question[] {
    return questions.filter((question) => isAnswerFlagged(question, getAnswer(answers, question)));
}

/** A yes/no question asks for details after "yes", and after a "no" that is flagged. */
export function acceptsDetails(question: Question, answer: Answer): boolean {
    return (
        question.type === 'yesNo' &&
        (answer.values.includes('yes') || isAnswerFlagged(question, answer))
    );
}

/** The values that a client can select. Empty for a typed answer. */
export function listAnswerOptions({
    type,
    choices,
}: Pick<Question, 'type' | 'choices'>): { value: string; label: string }[] {
    if (type === 'yesNo') {
        return [
            { value: 'yes', label: i18n.t('forms:answers.yes') },
            { value: 'no', label: i18n.t('forms:answers.no') },
        ];
    }
    if (type === 'statement') {
        return [{ value: 'accepted', label: i18n.t('forms:answers.accepted') }];
    }
    return isChoiceType(type) ? choices.map((choice) => ({ value: choice, label: choice })) : [];
}

/** Plain text, such as "Yes — Almonds and walnuts" or "Not answered". */
export function formatAnswer(
    question: Question,
    answers: Answers,
    formatter: DateFormatter,
): string {
    const answer = getAnswer(answers, question);
    if (isAnswerBlank(answer)) {
        return i18n.t(`forms:answers.${question.type === 'statement' ? 'notAccepted' : 'blank'}`);
    }
    if (question.type === 'date') {
        const date = parseNumericDate(answer.text, formatter.numericDateFormat);
        return date === null ? answer.text : formatter.formatDate(date);
    }
    const labels = listAnswerOptions(question)
        .filter((option) => answer.values.includes(option.value))
        .map((option) => option.label);
    return [labels.join(', '), getVisibleText(question, answer)].filter(Boolean).join(' — ');
}

/** A draft keeps the details of a "yes" that was changed to "no", in case it is changed back. */
function getVisibleText(question: Question, answer: Answer): string {
    const isHidden = question.type === 'yesNo' && !acceptsDetails(question, answer);
    return isHidden ? '' : answer.text.trim();
}

/** Returns what is signed: trimmed text, CalendarDates, and no hidden details or blank answers. */
export function normalizeAnswers(
    questions: readonly Question[],
    answers: Answers,
    dateFormat: NumericDateFormat,
): Answers {
    const normalizedAnswers: Answers = {};
    for (const question of questions) {
        const answer = getAnswer(answers, question);
        if (!isAnswerBlank(answer)) {
            const text = getVisibleText(question, answer);
            const date = question.type === 'date' ? parseNumericDate(text, dateFormat) : null;
            normalizedAnswers[question.id] = { values: answer.values, text: date ?? text };
        }
    }
    return normalizedAnswers;
}
