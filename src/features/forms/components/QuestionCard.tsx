import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { FieldError, useFieldBoxStyles } from '../../../components/ui/FieldFrame';
import { Column, Row } from '../../../components/ui/Flex';
import { useIsLargeText } from '../../../components/ui/fontScale';
import { Typography } from '../../../components/ui/Typography';
import type { Answer } from '../formResponse';
import type { Question } from '../formTemplate';
import { ANSWER_INPUTS } from './AnswerInputs';

interface QuestionCardProps {
    question: Question;
    answer: Answer;
    error: string | undefined;
    onAnswerChange: (questionId: string, answer: Answer) => void;
}

export const QuestionCard = memo(function QuestionCard({
    question,
    answer,
    error,
    onAnswerChange,
}: QuestionCardProps): ReactNode {
    const { t } = useTranslation('kiosk', { keyPrefix: 'questions' });
    const boxStyles = useFieldBoxStyles();
    const AnswerInput = ANSWER_INPUTS[question.type];
    const isLargeText = useIsLargeText();
    const optionalLabel = !question.isRequired && (
        <Typography variant="footnote" color="textSecondary">
            {t('optional')}
        </Typography>
    );
    return (
        <Card gap="md" style={error !== undefined && boxStyles.invalid}>
            <Row align="baseline" gap="sm">
                <Column flex={1}>
                    <Typography variant={question.type === 'statement' ? 'body' : 'bodyStrong'}>
                        {question.text}
                    </Typography>
                    {question.type === 'multipleChoice' && (
                        <Typography variant="caption" color="textSecondary">
                            {t('multipleChoiceHint')}
                        </Typography>
                    )}
                    {isLargeText && optionalLabel}
                </Column>
                {!isLargeText && optionalLabel}
            </Row>
            <AnswerInput
                question={question}
                answer={answer}
                onChange={(changes) => onAnswerChange(question.id, { ...answer, ...changes })}
            />
            {error !== undefined && <FieldError message={error} />}
        </Card>
    );
});
