import type { InitialState } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { OverlayProvider } from '../../src/components/ui/OverlayProvider';
import { useKioskSession } from '../../src/features/forms/useKioskSession';
import { KioskRoot } from '../kiosk/KioskRoot';
import { PracticeNavigator } from './PracticeNavigator';
import type { StackRoutes } from './routes';

function buildClientFormsState(clientId: string): InitialState {
    const params: StackRoutes['ClientFile'] = { clientId, tabId: 'forms' };
    return { routes: [{ name: 'MainTabs' }, { name: 'ClientFile', params }] };
}

/**
 * Mounts the practitioner's screens only when kiosk mode is known to be off. An unreadable session
 * counts as kiosk mode, because a client may be holding the device.
 */
export function RootNavigator(): ReactNode {
    const { data: session, isPending } = useKioskSession();
    const [initialState, setInitialState] = useState<InitialState>();

    if (isPending) {
        return null;
    }
    if (session === null) {
        return <PracticeNavigator initialState={initialState} />;
    }
    return (
        <OverlayProvider>
            <KioskRoot
                session={session}
                onEnded={() => setInitialState(session && buildClientFormsState(session.clientId))}
            />
        </OverlayProvider>
    );
}
