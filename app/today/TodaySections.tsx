import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../designs/tokens';
import { Column } from '../../src/components/ui/Flex';
import { ListRow } from '../../src/components/ui/ListRow';
import { ReminderBanner } from '../../src/features/schedule/components/ReminderBanner';
import type { TodayOverview } from '../../src/features/today/todayOverview';
import { useIsTablet } from '../../src/hooks/useIsTablet';
import { BackupReminder } from '../backup/BackupReminder';
import { FormsToReview } from '../forms/FormsToReview';
import { useStackNavigation } from '../navigation/stack';
import { DueClientRow, RecentClientRow } from './ClientRows';
import { DraftRow } from './DraftRow';
import { NextVisitCard } from './NextVisitCard';
import { TodaySection, TruncatedSection } from './TodaySection';
import { VisitRow } from './VisitRow';

function NoVisitsRow(): ReactNode {
    const { t } = useTranslation('today', { keyPrefix: 'visits' });
    const navigation = useStackNavigation();
    return (
        <ListRow
            icon="calendar-clear-outline"
            title={t('none')}
            subtitle={t('book')}
            onPress={() => navigation.navigate('NewAppointment', {})}
        />
    );
}

function VisitSections({ visits, nextVisit, lastNote, upcomingVisit }: TodayOverview): ReactNode {
    const { t } = useTranslation('today', { keyPrefix: 'visits' });
    const otherVisits = visits.filter((visit) => visit.id !== nextVisit?.id);
    return (
        <>
            {nextVisit && (
                <NextVisitCard key={nextVisit.id} visit={nextVisit} lastNote={lastNote} />
            )}
            {(nextVisit === null || otherVisits.length > 0) && (
                <TodaySection title={t('title', { count: visits.length })}>
                    {otherVisits.map((visit) => (
                        <VisitRow key={visit.id} item={visit} />
                    ))}
                    {visits.length === 0 && <NoVisitsRow />}
                </TodaySection>
            )}
            {nextVisit === null && upcomingVisit && (
                <TodaySection title={t('upcoming')}>
                    <VisitRow item={upcomingVisit} />
                </TodaySection>
            )}
        </>
    );
}

/** One column on a phone and two on a tablet. */
export function TodaySections(overview: TodayOverview): ReactNode {
    const { t } = useTranslation('today');
    const isTablet = useIsTablet();
    const columnFlex = isTablet ? 1 : undefined;
    // A full day's visits would push the reminder off the screen.
    const isBackupReminderFirst = overview.nextVisit === null;
    return (
        <Column gap="md" style={isTablet && styles.twoColumns}>
            <Column gap="md" flex={columnFlex}>
                {isBackupReminderFirst && <BackupReminder />}
                <ReminderBanner />
                <VisitSections {...overview} />
                <TruncatedSection listName="drafts" page={overview.drafts} ItemRow={DraftRow} />
                <TruncatedSection
                    listName="dueClients"
                    page={overview.dueClients}
                    ItemRow={DueClientRow}
                />
            </Column>
            <Column gap="md" flex={columnFlex}>
                {!isBackupReminderFirst && <BackupReminder />}
                <FormsToReview />
                <TruncatedSection
                    listName="visitsWithoutNote"
                    page={overview.visitsWithoutNote}
                    ItemRow={VisitRow}
                />
                {overview.recentClients.length > 0 && (
                    <TodaySection title={t('recent.title')}>
                        {overview.recentClients.map((client) => (
                            <RecentClientRow key={client.id} item={client} />
                        ))}
                    </TodaySection>
                )}
            </Column>
        </Column>
    );
}

const styles = StyleSheet.create({
    twoColumns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
});
