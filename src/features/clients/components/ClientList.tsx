import type { ReactElement, ReactNode } from 'react';

import { CardList } from '../../../components/ui/CardList';
import { InitialsAvatar } from '../../../components/ui/InitialsAvatar';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryView } from '../../../components/ui/QueryView';
import { formatClientName } from '../client';
import type { ClientFilter } from '../clientListRepository';
import { useClientList } from '../useClients';
import { useLastVisitFormatter } from '../useLastVisitFormatter';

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
    const formatLastVisit = useLastVisitFormatter();
    const query = useClientList(filter);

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
                            subtitle={formatLastVisit(client.lastVisitDate)}
                            isSelected={client.id === selectedId}
                            onPress={() => onSelect(client.id)}
                        />
                    )}
                />
            )}
        </QueryView>
    );
}
