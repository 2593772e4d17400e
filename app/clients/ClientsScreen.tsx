import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../src/components/ui/EmptyState';
import { findClient } from '../../src/features/clients/clientRepository';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { QueryScreen } from '../navigation/QueryScreen';
import { useStackNavigation } from '../navigation/stack';
import { TwoPaneLayout } from '../navigation/TwoPaneLayout';
import { ClientDirectory } from './ClientDirectory';
import { ClientFile } from './ClientFile';

export function ClientsScreen(): ReactNode {
    const { t } = useTranslation('clients', { keyPrefix: 'list' });
    const navigation = useStackNavigation();
    const [requestedId, setRequestedId] = useState<string | null>(null);
    const clientQuery = useDataQuery(['selectedClient', requestedId], async (context) =>
        requestedId === null ? null : findClient(context, requestedId),
    );
    // Deleting the selected client clears the selection.
    const selectedId = clientQuery.data === null ? null : requestedId;

    return (
        <TwoPaneLayout
            selectedId={selectedId}
            onSelectionChange={setRequestedId}
            onOpenScreen={(clientId) => navigation.navigate('ClientFile', { clientId })}
            renderList={(selectClient) => (
                <ClientDirectory selectedId={selectedId} onSelect={selectClient} />
            )}
            renderDetail={() => (
                <QueryScreen query={clientQuery}>
                    {(client) => client && <ClientFile client={client} />}
                </QueryScreen>
            )}
            emptyDetail={
                <EmptyState
                    icon="folder-open-outline"
                    title={t('noSelection')}
                    message={t('noSelectionMessage')}
                />
            }
        />
    );
}
