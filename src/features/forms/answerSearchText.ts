import type { DateFormatter } from '../../utils/dateFormatter';
import { formatAnswer, getAnswer, isAnswerBlank } from './answers';
import type { Answers } from './formResponse';
import type { Question } from './formTemplate';

const NEGATIVE_ANSWER_PATTERN =
    /^(no|nope|none|none of (these|the above)|nothing|never|nil|n\/?a|-+)[.!]*$/i;

function buildSearchLine(question: Question, answers: Answers, formatter: DateFormatter): string {
    const answer = getAnswer(answers, question);
    // Every client accepts the same statements, so their wording identifies nobody.
    if (isAnswerBlank(answer) || question.type === 'statement') {
        return '';
    }
    if (question.type === 'yesNo' && answer.values.includes('no')) {
        return answer.text;
    }
    const answerText = formatAnswer(question, answers, formatter);
    return NEGATIVE_ANSWER_PATTERN.test(answerText) ? '' : `${question.text} ${answerText}`;
}

/** One line per answer. A blank or negative answer does not make its question searchable. */
export function buildAnswerSearchText(
    questions: readonly Question[],
    normalizedAnswers: Answers,
    formatter: DateFormatter,
): string {
    return questions
        .map((question) => buildSearchLine(question, normalizedAnswers, formatter))
        .filter(Boolean)
        .join('\n');
}
