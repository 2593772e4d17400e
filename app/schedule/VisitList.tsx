import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Column } from '../../src/components/ui/Flex';
import { SectionLabel } from '../../src/components/ui/SectionLabel';
import { CardGap, VirtualList } from '../../src/components/ui/VirtualList';
import { findNextVisit, type Visit } from '../../src/features/schedule/visit';
import { useCurrentMinute } from '../../src/hooks/useCurrentTime';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import type { ScheduleView } from './ScheduleToolbar';
import { VisitCard } from './VisitCard';

interface VisitListProps {
    view: ScheduleView;
    /** Chronological. */
    visits: readonly Visit[];
    onAdd: () => void;
}

export function VisitList({ view, visits, onAdd }: VisitListProps): ReactNode {
    const { t } = useTranslation('schedule');
    const formatter = useDateFormatter();
    const nextVisit = findNextVisit(visits, useCurrentMinute());
    return (
        <VirtualList
            data={visits}
            keyExtractor={(visit) => visit.id}
            ItemSeparatorComponent={CardGap}
            ListEmptyComponent={
                <EmptyState
                    icon="calendar-clear-outline"
                    title={t(`empty.${view}`)}
                    message={t('empty.message')}
                >
                    <Button variant="raised" icon="add" label={t('empty.action')} onPress={onAdd} />
                </EmptyState>
            }
            renderItem={({ item: visit, index }) => (
                <Column gap="sm">
                    {view === 'week' && visit.date !== visits[index - 1]?.date && (
                        <SectionLabel text={formatter.formatLongDate(visit.date)} />
                    )}
                    <VisitCard visit={visit} isNext={visit === nextVisit} />
                </Column>
            )}
        />
    );
}
