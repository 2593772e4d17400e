import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionStep } from '../../src/features/forms/components/QuestionStep';
import type { Answer, Answers } from '../../src/features/forms/formResponse';
import type { StackScreenProps } from '../navigation/routes';
import { StackHeader } from '../navigation/StackHeader';

export function TemplatePreviewScreen({
    navigation,
    route,
}: StackScreenProps<'TemplatePreview'>): ReactNode {
    const { t } = useTranslation('forms', { keyPrefix: 'templates' });
    const [answers, setAnswers] = useState<Answers>({});
    const changeAnswer = useCallback(
        (questionId: string, answer: Answer) =>
            setAnswers((previousAnswers) => ({ ...previousAnswers, [questionId]: answer })),
        [],
    );
    return (
        <QuestionStep
            header={<StackHeader title={t('preview')} subtitle={t('previewHint')} />}
            content={route.params.content}
            answers={answers}
            onAnswerChange={changeAnswer}
            onContinue={() => navigation.goBack()}
        />
    );
}
