import { i18n } from '../../src/i18n/i18n';
import type { AppArea } from '../navigation/appArea';
import { Stack } from '../navigation/stack';
import { ClientFileScreen } from './ClientFile';
import { EditClientScreen, NewClientScreen } from './ClientFormScreens';
import { ClientsScreen } from './ClientsScreen';
import { DeleteClientScreen } from './DeleteClientScreen';
import { DetailsTab } from './DetailsTab';

export const clientsArea: AppArea = {
    stackScreens: (
        <>
            <Stack.Screen name="ClientFile" component={ClientFileScreen} />
            <Stack.Screen name="NewClient" component={NewClientScreen} />
            <Stack.Screen name="EditClient" component={EditClientScreen} />
            <Stack.Screen name="DeleteClient" component={DeleteClientScreen} />
        </>
    ),
    mainTabs: [{ name: 'Clients', Component: ClientsScreen }],
    clientTabs: [{ id: 'details', label: i18n.t('clients:file.details'), Component: DetailsTab }],
};
