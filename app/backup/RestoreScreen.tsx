import type { ReactNode } from 'react';

import { LockContext } from '../../src/features/app-lock/useLock';
import { useDataContext } from '../../src/hooks/useDataContext';
import { useRequiredContext } from '../../src/hooks/useRequiredContext';
import { AuthenticationGate } from '../lock/AuthenticationGate';
import type { StackScreenProps } from '../navigation/routes';
import { RestoreFlow } from './RestoreFlow';

export function RestoreScreen({ navigation }: StackScreenProps<'Restore'>): ReactNode {
    const context = useDataContext();
    const lockStore = useRequiredContext(LockContext, 'LockContext');
    const goBack = (): void => navigation.goBack();

    // The user may leave the app during a long restore, which must not then unlock it.
    function isUserPresent(): boolean {
        const isActive = context.services.appLifecycle.getState() === 'active';
        return isActive && !lockStore.getState().isLocked;
    }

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
