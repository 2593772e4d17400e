import { useState, type ReactNode } from 'react';

import { useClient } from '../../src/features/clients/useClients';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import type { ClientProps } from '../navigation/appArea';
import { useAppAreas } from '../navigation/AppAreasContext';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { StackHeader } from '../navigation/StackHeader';
import { useBackAction } from '../navigation/useBackAction';
import { ClientBanners } from './ClientBanners';
import { ClientFileActions } from './ClientFileActions';
import { ClientHeadline } from './ClientHeadline';
import { ClientTabBar } from './ClientTabBar';
import { ClientFileLayoutContext } from './ClientTabLayout';
import { CLIENT_TAB_IDS, type ClientTabId } from './routes';

interface ClientFileProps extends ClientProps {
    initialTabId?: ClientTabId;
}

export function ClientFile({ client, initialTabId }: ClientFileProps): ReactNode {
    const registeredTabs = useAppAreas().flatMap((area) => area.clientTabs ?? []);
    const tabs = CLIENT_TAB_IDS.flatMap((id) => registeredTabs.filter((tab) => tab.id === id));
    const [selectedId, setSelectedId] = useState(initialTabId ?? tabs[0]?.id);
    const selectedTab = tabs.find((tab) => tab.id === selectedId);

    const { data: recordCounts = [] } = useDataQuery(['clientRecordCounts', client.id], (context) =>
        Promise.all(tabs.map(async (tab) => (await tab.countRecords?.(context, client.id)) ?? 0)),
    );

    // Without a back button, the name fits in the row of the actions.
    const hasBackButton = useBackAction() !== undefined;
    const actions = <ClientFileActions client={client} />;
    const sharedElements = {
        screenHeader: hasBackButton ? (
            <StackHeader actions={actions} />
        ) : (
            <ClientHeadline client={client} actions={actions} />
        ),
        listHeader: (
            <>
                {hasBackButton && <ClientHeadline client={client} />}
                <ClientBanners client={client} />
                <ClientTabBar
                    tabs={tabs}
                    recordCounts={recordCounts}
                    selectedId={selectedId}
                    onSelect={setSelectedId}
                />
            </>
        ),
    };

    return (
        <ClientFileLayoutContext value={sharedElements}>
            {selectedTab && <selectedTab.Component client={client} />}
        </ClientFileLayoutContext>
    );
}

export function ClientFileScreen({ route }: StackScreenProps<'ClientFile'>): ReactNode {
    const { clientId, tabId } = route.params;
    return (
        <QueryScreen query={useClient(clientId)}>
            {(client) => (
                <ClientFile key={`${clientId}:${tabId}`} client={client} initialTabId={tabId} />
            )}
        </QueryScreen>
    );
}
