import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Column, Row } from '../../../components/ui/Flex';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Typography } from '../../../components/ui/Typography';
import { REMINDER_OPTIONS } from '../reminderOptions';
import { useVisitFormatter } from '../useVisitFormatter';
import type { Visit } from '../visit';

function SummaryLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
    return (
        <Row gap="sm">
            <Icon name={icon} color="textSecondary" size="sm" />
            <Typography variant="caption" color="textSecondary">
                {text}
            </Typography>
        </Row>
    );
}

/** The time, length and reminder of a visit. */
export function VisitSummary({ visit }: { visit: Visit }): ReactNode {
    const { t } = useTranslation('schedule');
    const { formatStart } = useVisitFormatter();
    const reminder = REMINDER_OPTIONS.find((option) => option.value === visit.reminderMin);
    return (
        <Column gap="xs" style={styles.summary}>
            <SummaryLine
                icon="time-outline"
                text={`${formatStart(visit.start)} · ${t('duration', { count: visit.durationMin })}`}
            />
            {visit.status === 'booked' && reminder && (
                <SummaryLine icon="notifications-outline" text={reminder.label} />
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    summary: { marginTop: -spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
