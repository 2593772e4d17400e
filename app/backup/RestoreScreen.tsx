import type { ReactNode } from 'react';

import { useUserPresenceCheck } from '../../src/features/app-lock/useLock';
import { useDataContext } from '../../src/hooks/useDataContext';
import { AuthenticationGate } from '../lock/AuthenticationGate';
import type { StackScreenProps } from '../navigation/routes';
import { RestoreFlow } from './RestoreFlow';

export function RestoreScreen({ navigation }: StackScreenProps<'Restore'>): ReactNode {
    const context = useDataContext();
    // The user may leave the app during a long restore, which must not then unlock it.
    const isUserPresent = useUserPresenceCheck();
    const goBack = (): void => navigation.goBack();

    return (
        <AuthenticationGate onBack={goBack}>
            <RestoreFlow
                origin={{ screen: 'settings', context }}
                shouldStayUnlocked={isUserPresent}
                onBack={goBack}
            />
        </AuthenticationGate>
    );
}
