import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { Column, Row } from '../../src/components/ui/Flex';
import { Touchable } from '../../src/components/ui/Touchable';
import { Typography } from '../../src/components/ui/Typography';
import { StartTime } from '../../src/features/schedule/components/StartTime';
import { useVisitFormatter } from '../../src/features/schedule/useVisitFormatter';
import { listRecordActions, type Visit } from '../../src/features/schedule/visit';
import type { LastNoteSummary } from '../../src/features/today/todayOverview';
import { describePain, formatCountdown } from '../../src/features/today/todayText';
import { useCurrentMinute } from '../../src/hooks/useCurrentTime';
import { ClientAlerts } from '../clients/ClientAlerts';
import { useVisitActions } from '../schedule/useVisitActions';
import { VisitSheet } from '../schedule/VisitSheet';

const MAX_PLAN_LINE_COUNT = 4;

interface NextVisitCardProps {
    visit: Visit;
    lastNote: LastNoteSummary | null;
}

function ClientHistory({ visit, lastNote }: NextVisitCardProps): ReactNode {
    const { t } = useTranslation('today', { keyPrefix: 'next' });
    const { describeVisit } = useVisitFormatter();
    const planText = lastNote?.planText?.replace(/\s+/g, ' ');
    const lines = [
        planText ? t('lastPlan', { plan: planText }) : describeVisit(visit),
        lastNote && describePain(lastNote),
        lastNote?.hasAddenda && t('hasAddenda'),
    ];
    return (
        <Column>
            {lines.filter(Boolean).map((line, index) => (
                <Typography
                    key={index}
                    variant="caption"
                    color="textSecondary"
                    numberOfLines={MAX_PLAN_LINE_COUNT}
                >
                    {line}
                </Typography>
            ))}
        </Column>
    );
}

export function NextVisitCard({ visit, lastNote }: NextVisitCardProps): ReactNode {
    const { t } = useTranslation('schedule');
    const now = useCurrentMinute();
    const { formatStart } = useVisitFormatter();
    const getAction = useVisitActions(visit);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [actionName = 'startNote'] = listRecordActions(visit, now);
    const countdown = formatCountdown(visit.start, now);

    return (
        <Card gap="md">
            <Column gap="xs">
                <Touchable
                    aria-label={`${visit.clientName}, ${formatStart(visit.start)}, ${countdown}`}
                    onPress={() => setIsSheetOpen(true)}
                >
                    <Column gap="sm">
                        <Row justify="space-between" wraps>
                            <Row align="baseline" gap="sm">
                                <StartTime start={visit.start} size="large" />
                                <Typography variant="caption" color="textSecondary">
                                    {t('duration', { count: visit.durationMin })}
                                </Typography>
                            </Row>
                            <Typography variant="label" color="accentText">
                                {countdown}
                            </Typography>
                        </Row>
                        <Typography variant="heading" numberOfLines={2}>
                            {visit.clientName}
                        </Typography>
                    </Column>
                </Touchable>
                <ClientHistory visit={visit} lastNote={lastNote} />
            </Column>
            <ClientAlerts clientId={visit.clientId} alert={visit.clientAlert} />
            <Row gap="sm" wraps>
                <Button grows variant="raised" {...getAction(actionName)} />
                <Button grows variant="raised" {...getAction('openFile')} icon={undefined} />
            </Row>
            {isSheetOpen && <VisitSheet visit={visit} onClose={() => setIsSheetOpen(false)} />}
        </Card>
    );
}
