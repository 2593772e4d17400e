import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../designs/tokens';
import { Card } from '../../src/components/ui/Card';
import { Column, Row } from '../../src/components/ui/Flex';
import { useIsLargeText } from '../../src/components/ui/fontScale';
import { Separator } from '../../src/components/ui/Separator';
import { Touchable } from '../../src/components/ui/Touchable';
import { Typography } from '../../src/components/ui/Typography';
import { StartTime } from '../../src/features/schedule/components/StartTime';
import { useVisitFormatter } from '../../src/features/schedule/useVisitFormatter';
import {
    getNextAction,
    isActiveVisit,
    needsRebooking,
    type Visit,
} from '../../src/features/schedule/visit';
import { useCurrentMinute } from '../../src/hooks/useCurrentTime';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import { toCalendarDate } from '../../src/utils/dates';
import { VisitActionButton } from './VisitActionButton';
import { VisitSheet } from './VisitSheet';

interface VisitCardProps {
    visit: Visit;
    isNext?: boolean;
    /** Shows the date instead of the client's name. */
    isInClientFile?: boolean;
}

export function VisitCard({
    visit,
    isNext = false,
    isInClientFile = false,
}: VisitCardProps): ReactNode {
    const { t } = useTranslation('schedule');
    const formatter = useDateFormatter();
    const { describeVisit } = useVisitFormatter();
    const now = useCurrentMinute();
    const isLargeText = useIsLargeText();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    const title = isInClientFile
        ? formatter.formatWeekdayDate(visit.date, toCalendarDate(now))
        : visit.clientName;
    const nextStatus = visit.start <= now ? 'now' : 'next';
    const statusText = t(`statuses.${isNext ? nextStatus : visit.status}`);
    // Today prompts for unfinished drafts, so this card offers to rebook once a note exists.
    const actionName = visit.note && needsRebooking(visit) ? 'rebook' : getNextAction(visit, now);

    return (
        <Card style={styles.card}>
            <Touchable
                aria-label={`${title}, ${formatter.formatTime(visit.start)}, ${statusText}`}
                onPress={() => setIsSheetOpen(true)}
                style={styles.summary}
            >
                <StartTime start={visit.start} size="large" />
                <Column flex={1}>
                    <Typography
                        variant="bodyStrong"
                        color={isActiveVisit(visit) ? 'text' : 'textSecondary'}
                        numberOfLines={2}
                        style={visit.status === 'cancelled' && styles.cancelled}
                    >
                        {title}
                    </Typography>
                    <Row justify="space-between" wraps>
                        <Typography variant="caption" color="textSecondary">
                            {t('duration', { count: visit.durationMin })}
                        </Typography>
                        <Typography variant="label" color={isNext ? 'accentText' : 'textSecondary'}>
                            {statusText}
                        </Typography>
                    </Row>
                </Column>
            </Touchable>
            <Separator />
            <Row justify="space-between" wraps={isLargeText} style={styles.footer}>
                <Typography variant="caption" color="textSecondary">
                    {describeVisit(visit)}
                </Typography>
                <VisitActionButton
                    variant="link"
                    visit={visit}
                    actionName={actionName}
                    style={!isLargeText && styles.action}
                />
            </Row>
            {isSheetOpen && (
                <VisitSheet
                    visit={visit}
                    isInClientFile={isInClientFile}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: 0 },
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingTop: spacing.lg,
        paddingBottom: spacing.md,
    },
    cancelled: { textDecorationLine: 'line-through' },
    footer: { columnGap: spacing.sm },
    action: { maxWidth: '55%' },
});
