import type { ComponentType, ReactElement } from 'react';

import type { IconName } from '../../src/components/ui/Icon';
import type { DataContext } from '../../src/database/dataContext';
import type { Client } from '../../src/features/clients/client';
import type { ClientTabId } from '../clients/routes';
import type { SettingsPageId } from '../settings/routes';
import type { MainTabName } from './routes';

export interface ClientProps {
    client: Client;
}

export interface ClientTab {
    id: ClientTabId;
    label: string;
    /** Renders a ClientTabLayout. */
    Component: ComponentType<ClientProps>;
    /** The result is shown beside `label`. */
    countRecords?: (context: DataContext, clientId: string) => Promise<number>;
}

export interface SettingsPage {
    id: SettingsPageId;
    title: string;
    icon: IconName;
    /** Renders a Screen with a StackHeader. */
    Component: ComponentType;
}

/** What one directory of `app/` contributes to the screens that all areas share. */
export interface AppArea {
    /** A fragment of `Stack.Screen` elements. */
    stackScreens?: ReactElement;
    mainTabs?: { name: MainTabName; Component: ComponentType }[];
    clientTabs?: ClientTab[];
    /** Icon buttons in the header of the client file. */
    clientActions?: ComponentType<ClientProps>[];
    settingsPages?: SettingsPage[];
    /** Components that stay mounted beside the navigator and render at most an overlay. */
    backgroundTasks?: ComponentType[];
}
