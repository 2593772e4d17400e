import { useQuery } from '@tanstack/react-query';
import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useServices } from '../../services/ServicesContext';
import type { LockState, LockStore } from './lockStore';

export const LockContext = createContext<LockStore | null>(null);

export function useLock(): LockState {
    return useStore(useRequiredContext(LockContext, 'LockContext'));
}

/** The returned function is true while the app is active and unlocked. */
export function useUserPresenceCheck(): () => boolean {
    const { appLifecycle } = useServices();
    const lockStore = useRequiredContext(LockContext, 'LockContext');
    return () => appLifecycle.getState() === 'active' && !lockStore.getState().isLocked;
}

export function useIsBiometricsAvailable(): boolean {
    const { biometrics } = useServices();
    const { data = false } = useQuery({
        queryKey: ['isBiometricsAvailable'],
        queryFn: () => biometrics.isAvailable(),
    });
    return data;
}

/** True if the user has enabled biometrics and the device still offers them. */
export function useCanUseBiometrics(): boolean {
    const { passcodeRecord } = useLock();
    return useIsBiometricsAvailable() && passcodeRecord?.allowsBiometrics === true;
}
