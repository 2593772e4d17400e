import type { ReactNode } from 'react';

import { DetailRow } from '../../../components/ui/DetailRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { formatAnswer } from '../answers';
import type { Answers } from '../formResponse';
import type { Question } from '../formTemplate';

interface AnswerSectionProps {
    title: string;
    questions: Question[];
    answers: Answers;
}

export function AnswerSection({ title, questions, answers }: AnswerSectionProps): ReactNode {
    const formatter = useDateFormatter();
    if (questions.length === 0) {
        return null;
    }
    return (
        <>
            <SectionLabel text={title} />
            <RowGroup>
                {questions.map((question) => (
                    <DetailRow
                        key={question.id}
                        label={question.text}
                        value={formatAnswer(question, answers, formatter)}
                    />
                ))}
            </RowGroup>
        </>
    );
}
