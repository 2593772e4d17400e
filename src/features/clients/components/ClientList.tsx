import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../../components/ui/CardList';
import { InitialsAvatar } from '../../../components/ui/InitialsAvatar';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryView } from '../../../components/ui/QueryView';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { formatClientName } from '../client';
import type { ClientFilter, ClientListItem } from '../clientListRepository';
import { useClientList } from '../useClients';

interface ClientListProps {
    filter: ClientFilter;
    selectedId?: string | null;
    onSelect: (clientId: string) => void;
    emptyState: ReactElement;
}

export function ClientList({
    filter,
    selectedId,
    onSelect,
    emptyState,
}: ClientListProps): ReactNode {
    const { t } = useTranslation('clients');
    const formatter = useDateFormatter();
    const today = useToday();
    const query = useClientList(filter);

    function describeLastVisit({ lastVisitDate }: ClientListItem): string {
        return lastVisitDate === null
            ? t('list.noVisits')
            : t('list.lastVisit', { date: formatter.formatCompactDate(lastVisitDate, today) });
    }

    return (
        <QueryView query={query}>
            {(clients) => (
                <CardList
                    data={clients}
                    keyExtractor={(client) => client.id}
                    onEndReached={query.loadNextPage}
                    ListEmptyComponent={emptyState}
                    renderRow={(client) => (
                        <ListRow
                            leading={<InitialsAvatar name={formatClientName(client)} />}
                            title={formatClientName(client)}
                            subtitle={describeLastVisit(client)}
                            isSelected={client.id === selectedId}
                            onPress={() => onSelect(client.id)}
                        />
                    )}
                />
            )}
        </QueryView>
    );
}
