import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../src/components/ui/CardList';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { QueryView } from '../../src/components/ui/QueryView';
import { Screen } from '../../src/components/ui/Screen';
import type { DataContext } from '../../src/database/dataContext';
import type { Page } from '../../src/database/page';
import { listDueClients } from '../../src/features/schedule/dueClientRepository';
import { listVisitsWithoutNote } from '../../src/features/schedule/visitRepository';
import { getMissingNoteRange } from '../../src/features/today/todayOverview';
import { listDrafts } from '../../src/features/today/todayRepository';
import { useToday } from '../../src/hooks/useCurrentTime';
import { usePagedDataQuery } from '../../src/hooks/usePagedDataQuery';
import type { StackScreenProps } from '../navigation/routes';
import { StackHeader } from '../navigation/StackHeader';
import { DueClientRow } from './ClientRows';
import { DraftRow } from './DraftRow';
import type { TodayListName } from './routes';
import { VisitRow } from './VisitRow';

interface PagedListProps<Item> {
    listName: TodayListName;
    readPage: (context: DataContext, page: Page) => Promise<Item[]>;
    ItemRow: ComponentType<{ item: Item }>;
}

function PagedList<Item extends { id: string }>({
    listName,
    readPage,
    ItemRow,
}: PagedListProps<Item>): ReactNode {
    const { t } = useTranslation('today');
    const query = usePagedDataQuery(['todayList', listName, useToday()], readPage);
    return (
        <Screen isScrollable={false} header={<StackHeader title={t(`lists.${listName}`)} />}>
            <QueryView query={query}>
                {(items) => (
                    <CardList
                        data={items}
                        keyExtractor={(item) => item.id}
                        onEndReached={query.loadNextPage}
                        ListEmptyComponent={<EmptyState icon="checkmark" title={t('emptyList')} />}
                        renderRow={(item) => <ItemRow item={item} />}
                    />
                )}
            </QueryView>
        </Screen>
    );
}

export function TodayListScreen({ route }: StackScreenProps<'TodayList'>): ReactNode {
    const { listName } = route.params;
    switch (listName) {
        case 'drafts':
            return (
                <PagedList
                    listName={listName}
                    readPage={async (context, page) => (await listDrafts(context, page)).items}
                    ItemRow={DraftRow}
                />
            );
        case 'visitsWithoutNote':
            return (
                <PagedList
                    listName={listName}
                    readPage={async (context, page) => {
                        const range = getMissingNoteRange(context.services.clock);
                        return (await listVisitsWithoutNote(context, range, page)).items;
                    }}
                    ItemRow={VisitRow}
                />
            );
        case 'dueClients':
            return (
                <PagedList
                    listName={listName}
                    readPage={async (context, page) => (await listDueClients(context, page)).items}
                    ItemRow={DueClientRow}
                />
            );
    }
}
