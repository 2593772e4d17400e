import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../system';

function toLifecycleState(status: AppStateStatus): LifecycleState {
    return status === 'background' || status === 'inactive' ? status : 'active';
}

export const appLifecycle: AppLifecycle = {
    getState: () => toLifecycleState(AppState.currentState),
    addListener(listener) {
        const subscription = AppState.addEventListener('change', (status) =>
            listener(toLifecycleState(status)),
        );
        return () => subscription.remove();
    },
};
