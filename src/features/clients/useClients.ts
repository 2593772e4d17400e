import type { UseQueryResult } from '@tanstack/react-query';

import { useDataQuery } from '../../hooks/useDataQuery';
import { usePagedDataQuery, type PagedQuery } from '../../hooks/usePagedDataQuery';
import type { Client } from './client';
import { listClients, type ClientFilter, type ClientListItem } from './clientListRepository';
import { getClient } from './clientRepository';

export function useClient(clientId: string): UseQueryResult<Client> {
    return useDataQuery(['client', clientId], (context) => getClient(context, clientId));
}

export function useClientList(filter: ClientFilter): PagedQuery<ClientListItem> {
    return usePagedDataQuery(['clients', filter], (context, page) =>
        listClients(context, filter, page),
    );
}
