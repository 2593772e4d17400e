import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Flex';
import { InputField } from '../../../components/ui/InputField';
import { useToast } from '../../../components/ui/overlayContexts';
import { Separator } from '../../../components/ui/Separator';
import { Typography } from '../../../components/ui/Typography';
import { createStyleHook } from '../../../components/ui/useTheme';
import { useDataMutation } from '../../../hooks/useDataMutation';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { formatAnswer } from '../answers';
import type { Answers, FormFlag } from '../formResponse';
import type { Question } from '../formTemplate';
import { appendClientAlert, markFlagReviewed } from '../reviewRepository';
import { StatusLine } from './StatusLine';

interface FlagCardProps {
    flag: FormFlag;
    question: Question;
    answers: Answers;
    clientAlert: string | null;
    comment: string;
    onCommentChange: (comment: string) => void;
}

export function FlagCard({
    flag,
    question,
    answers,
    clientAlert,
    comment,
    onCommentChange,
}: FlagCardProps): ReactNode {
    const { t } = useTranslation(['forms', 'common']);
    const styles = useStyles();
    const formatter = useDateFormatter();
    const showToast = useToast();
    const answerText = formatAnswer(question, answers, formatter);
    const alertText = `${question.text} ${answerText}`;
    const isPinned = clientAlert?.includes(alertText) ?? false;
    const isUnreviewed = flag.reviewedAt === null;

    const reviewMutation = useDataMutation(
        (context) => markFlagReviewed(context, flag.id, comment),
        {
            errorMessage: t('common:saveFailed'),
        },
    );
    const pinMutation = useDataMutation(
        (context) => appendClientAlert(context, flag.clientId, alertText),
        {
            errorMessage: t('common:saveFailed'),
            onSuccess: () => showToast({ message: t('flags.pinConfirmation') }),
        },
    );

    return (
        <Card gap="md" style={isUnreviewed && styles.unreviewed}>
            {flag.reviewedAt === null ? (
                <StatusLine status="flagged" text={t('flags.needsReview')} />
            ) : (
                <StatusLine
                    status="reviewed"
                    text={t('flags.reviewedAt', {
                        time: formatter.formatDateTime(flag.reviewedAt),
                    })}
                />
            )}
            <Column gap="xs">
                <Typography color="textSecondary">{question.text}</Typography>
                <Typography variant="bodyStrong" selectable>
                    {answerText}
                </Typography>
            </Column>
            <Separator />
            {isUnreviewed && (
                <InputField
                    multiline
                    label={t('flags.comment')}
                    value={comment}
                    onChangeText={onCommentChange}
                />
            )}
            {flag.reviewComment !== null && (
                <Typography selectable>{flag.reviewComment}</Typography>
            )}
            <Row justify="space-between" gap="sm" wraps>
                <Button
                    variant="link"
                    isCompact
                    icon={isPinned ? 'checkmark' : 'warning-outline'}
                    label={t(isPinned ? 'flags.pinned' : 'flags.pin')}
                    isDisabled={isPinned}
                    onPress={pinMutation.mutate}
                />
                {isUnreviewed && (
                    <Button
                        variant="accent"
                        isCompact
                        label={t('flags.markReviewed')}
                        isLoading={reviewMutation.isPending}
                        onPress={reviewMutation.mutate}
                    />
                )}
            </Row>
        </Card>
    );
}

const useStyles = createStyleHook(({ colors }) => ({ unreviewed: { borderColor: colors.accent } }));
