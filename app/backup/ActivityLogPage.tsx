import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../designs/tokens';
import { CardSegment } from '../../src/components/ui/CardSegment';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { QueryView } from '../../src/components/ui/QueryView';
import { Screen } from '../../src/components/ui/Screen';
import { SectionLabel } from '../../src/components/ui/SectionLabel';
import { VirtualList } from '../../src/components/ui/VirtualList';
import { listAuditLog, type AuditLogEntry } from '../../src/features/audit-log/auditLogRepository';
import { AuditLogRow } from '../../src/features/audit-log/components/AuditLogRow';
import { useToday } from '../../src/hooks/useCurrentTime';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import { usePagedDataQuery } from '../../src/hooks/usePagedDataQuery';
import { toCalendarDate } from '../../src/utils/dates';
import { StackHeader } from '../navigation/StackHeader';

interface ActivityLogItemProps {
    entry: AuditLogEntry;
    previousEntry?: AuditLogEntry;
    nextEntry?: AuditLogEntry;
}

/** Consecutive entries of one day form a card under its date. */
function ActivityLogItem({ entry, previousEntry, nextEntry }: ActivityLogItemProps): ReactNode {
    const formatter = useDateFormatter();
    const today = useToday();
    const date = toCalendarDate(entry.occurredAt);
    const isSameDay = (other?: AuditLogEntry): boolean =>
        other !== undefined && toCalendarDate(other.occurredAt) === date;
    return (
        <>
            {!isSameDay(previousEntry) && (
                <View style={styles.date}>
                    <SectionLabel text={formatter.formatWeekdayDate(date, today)} />
                </View>
            )}
            <CardSegment isFirst={!isSameDay(previousEntry)} isLast={!isSameDay(nextEntry)}>
                <AuditLogRow entry={entry} />
            </CardSegment>
        </>
    );
}

export function ActivityLogPage(): ReactNode {
    const { t } = useTranslation('activityLog');
    const query = usePagedDataQuery(['auditLog'], listAuditLog);
    return (
        <Screen
            width="form"
            isScrollable={false}
            header={<StackHeader title={t('title')} subtitle={t('subtitle')} />}
        >
            <QueryView query={query}>
                {(entries) =>
                    entries.length === 0 ? (
                        <EmptyState
                            icon="time-outline"
                            title={t('emptyTitle')}
                            message={t('emptyMessage')}
                        />
                    ) : (
                        <VirtualList
                            data={entries}
                            keyExtractor={(entry) => String(entry.id)}
                            onEndReached={query.loadNextPage}
                            renderItem={({ item, index }) => (
                                <ActivityLogItem
                                    entry={item}
                                    previousEntry={entries[index - 1]}
                                    nextEntry={entries[index + 1]}
                                />
                            )}
                        />
                    )
                }
            </QueryView>
        </Screen>
    );
}

const styles = StyleSheet.create({ date: { paddingVertical: spacing.md } });
