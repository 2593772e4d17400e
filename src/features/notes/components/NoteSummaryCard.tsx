import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Flex';
import { StatusLabel } from '../../../components/ui/StatusLabel';
import { Typography } from '../../../components/ui/Typography';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { hasPainScore } from '../note';
import type { NoteSummary } from '../noteHistoryRepository';
import { PainMeters } from './PainMeters';

const STATUS_STYLES = {
    draft: { icon: 'create-outline', color: 'accentText' },
    signed: { icon: 'lock-closed', color: 'successText' },
    enteredInError: { icon: 'close-circle', color: 'dangerText' },
} as const;

interface NoteSummaryCardProps {
    note: NoteSummary;
    onPress: () => void;
}

export function NoteSummaryCard({ note, onPress }: NoteSummaryCardProps): ReactNode {
    const { t } = useTranslation('notes');
    const dateText = useDateFormatter().formatWeekdayDate(note.visitDate, useToday());
    const statusText = t(`status.${note.status}`);
    const previewText = note.previewText || t('history.noText');
    return (
        <Card accessibilityLabel={`${dateText}, ${statusText}, ${previewText}`} onPress={onPress}>
            <Row justify="space-between" gap="xs" wraps>
                <Typography variant="title">{dateText}</Typography>
                <StatusLabel {...STATUS_STYLES[note.status]} text={statusText} />
            </Row>
            <Typography color="textSecondary" numberOfLines={2}>
                {previewText}
            </Typography>
            {hasPainScore(note) && note.status !== 'enteredInError' && <PainMeters scores={note} />}
            {note.addendumCount > 0 && (
                <Typography variant="footnote" color="textSecondary">
                    {t('history.addendumCount', { count: note.addendumCount })}
                </Typography>
            )}
        </Card>
    );
}
