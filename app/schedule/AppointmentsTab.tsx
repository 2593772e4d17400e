import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Column } from '../../src/components/ui/Flex';
import { SectionLabel } from '../../src/components/ui/SectionLabel';
import { ReminderBanner } from '../../src/features/schedule/components/ReminderBanner';
import type { Visit } from '../../src/features/schedule/visit';
import { listClientVisits } from '../../src/features/schedule/visitRepository';
import { useToday } from '../../src/hooks/useCurrentTime';
import { usePagedDataQuery } from '../../src/hooks/usePagedDataQuery';
import { ClientTabLayout } from '../clients/ClientTabLayout';
import type { ClientProps } from '../navigation/appArea';
import { useStackNavigation } from '../navigation/stack';
import { VisitCard } from './VisitCard';

export function AppointmentsTab({ client }: ClientProps): ReactNode {
    const { t } = useTranslation('schedule');
    const navigation = useStackNavigation();
    const today = useToday();
    const query = usePagedDataQuery(['clientVisits', client.id, today], (context, page) =>
        listClientVisits(context, client.id, page),
    );

    function getGroupLabel(visit: Visit): string {
        return t(visit.date >= today ? 'clientTab.upcoming' : 'clientTab.past');
    }

    function renderVisit(visit: Visit, previousVisit: Visit | undefined): ReactNode {
        const isFirstInGroup =
            !previousVisit || getGroupLabel(previousVisit) !== getGroupLabel(visit);
        return (
            <>
                {isFirstInGroup && <SectionLabel text={getGroupLabel(visit)} />}
                <VisitCard visit={visit} isInClientFile />
            </>
        );
    }

    return (
        <ClientTabLayout
            query={query}
            summary={<ReminderBanner />}
            keyExtractor={(visit) => visit.id}
            renderItem={({ item, index }) => (
                <Column gap="sm">{renderVisit(item, query.data?.[index - 1])}</Column>
            )}
            emptyState={
                <EmptyState
                    icon="calendar-clear-outline"
                    title={t('clientTab.emptyTitle')}
                    message={t('clientTab.emptyMessage')}
                />
            }
            footer={
                <Button
                    icon="add"
                    label={t('add')}
                    onPress={() => navigation.navigate('NewAppointment', { clientId: client.id })}
                />
            }
        />
    );
}
