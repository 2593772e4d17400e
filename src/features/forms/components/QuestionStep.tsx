import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../../../designs/tokens';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldFrame';
import { Column, Row } from '../../../components/ui/Flex';
import { LargeHeader } from '../../../components/ui/LargeHeader';
import { Screen, type ScreenScrollRef } from '../../../components/ui/Screen';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { usePractice } from '../../practice/usePractice';
import { getAnswer } from '../answers';
import { validateAnswers } from '../answerValidation';
import type { Answer, Answers } from '../formResponse';
import type { TemplateContent } from '../formTemplate';
import { QuestionCard } from './QuestionCard';

interface QuestionStepProps extends PropsWithChildren {
    header: ReactNode;
    content: Pick<TemplateContent, 'kind' | 'title' | 'questions'>;
    answers: Answers;
    /** Pass a stable function, so that a keystroke re-renders one card. */
    onAnswerChange: (questionId: string, answer: Answer) => void;
    onPrevious?: () => void;
    /** Called only if every answer is valid. */
    onContinue: () => void;
}

/** One form as the client sees it. `children` follow the last question. */
export function QuestionStep({
    header,
    content: { kind, title, questions },
    answers,
    onAnswerChange,
    onPrevious,
    onContinue,
    children,
}: QuestionStepProps): ReactNode {
    const { t } = useTranslation(['kiosk', 'common']);
    const practice = usePractice();
    const today = useToday();
    const dateFormat = useDateFormatter().numericDateFormat;
    const isMotionReduced = useReducedMotion();
    const [areErrorsVisible, setAreErrorsVisible] = useState(false);
    const scrollRef = useRef<ScreenScrollRef>(null);
    const contentRef = useRef<View>(null);
    const firstInvalidCardRef = useRef<View>(null);

    const errors = validateAnswers(questions, answers, { dateFormat, today });
    const [firstInvalidId] = errors.keys();
    const errorSummary = t('questions.errorCount', { count: errors.size });
    const titleWords = title.split(' ');

    function showErrors(): void {
        setAreErrorsVisible(true);
        Keyboard.dismiss();
        AccessibilityInfo.announceForAccessibility(errorSummary);
        if (contentRef.current) {
            firstInvalidCardRef.current?.measureLayout(contentRef.current, (_x, y) =>
                scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }),
            );
        }
    }

    const footer = (
        <>
            {areErrorsVisible && errors.size > 0 && (
                <Column align="center">
                    <FieldError message={errorSummary} />
                </Column>
            )}
            <Row gap="md" wraps>
                {onPrevious && (
                    <Button variant="raised" label={t('previous')} onPress={onPrevious} />
                )}
                <Button
                    grows
                    label={t('common:continue')}
                    onPress={errors.size === 0 ? onContinue : showErrors}
                />
            </Row>
        </>
    );

    return (
        <Screen width="form" scrollRef={scrollRef} header={header} footer={footer}>
            <View ref={contentRef} collapsable={false} style={styles.content}>
                <LargeHeader
                    label={practice.name}
                    title={titleWords.slice(0, -1).join(' ')}
                    emphasis={titleWords.at(-1)}
                    description={t(`questions.descriptions.${kind}`)}
                />
                {questions.map((question) => (
                    <View
                        key={question.id}
                        ref={question.id === firstInvalidId ? firstInvalidCardRef : undefined}
                        collapsable={false}
                    >
                        <QuestionCard
                            question={question}
                            answer={getAnswer(answers, question)}
                            error={areErrorsVisible ? errors.get(question.id) : undefined}
                            onAnswerChange={onAnswerChange}
                        />
                    </View>
                ))}
                {children}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
