import { QueryCache, QueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, useRef, useState } from 'react';

import type { DataContext } from '../../src/database/dataContext';
import { loadLockStore, type LockStore } from '../../src/features/app-lock/lockStore';
import { openDataContext } from '../../src/features/startup/openDataContext';
import { useRequiredContext } from '../../src/hooks/useRequiredContext';
import type { Services } from '../../src/services/services';
import { useServices } from '../../src/services/ServicesContext';

interface DataSession {
    context: DataContext;
    lockStore: LockStore;
    queryClient: QueryClient;
}

type SessionState =
    | { status: 'opening' }
    | { status: 'open'; session: DataSession }
    | { status: 'failed'; error: unknown };

interface OpenOptions {
    /** Only for a user who has just authenticated. */
    startsUnlocked: boolean;
}

/** Unmounts every screen, closes the database and opens the active data directory. */
type ReopenSession = (options: OpenOptions) => void;

export const ReopenSessionContext = createContext<ReopenSession | null>(null);

export function useReopenSession(): ReopenSession {
    return useRequiredContext(ReopenSessionContext, 'ReopenSessionContext');
}

function createQueryClient({ crashReporter }: Services): QueryClient {
    // With gcTime 0, a form never initialises from the cached result of an unmounted screen.
    const localOptions = { networkMode: 'always', retry: false, gcTime: 0 } as const;
    return new QueryClient({
        defaultOptions: { queries: localOptions, mutations: localOptions },
        queryCache: new QueryCache({ onError: (error) => crashReporter.capture(error) }),
    });
}

async function openSession(services: Services, options: OpenOptions): Promise<SessionState> {
    let context: DataContext | undefined;
    try {
        context = await openDataContext(services);
        const lockStore = await loadLockStore(services);
        if (options.startsUnlocked) {
            lockStore.getState().unlockApp();
        }
        const queryClient = createQueryClient(services);
        return { status: 'open', session: { context, lockStore, queryClient } };
    } catch (error) {
        services.crashReporter.capture(error);
        await context?.database.destroy();
        return { status: 'failed', error };
    }
}

async function closeSession(state: SessionState): Promise<void> {
    if (state.status === 'open') {
        state.session.queryClient.clear();
        await state.session.context.database.destroy();
    }
}

export function useDataSession(): { state: SessionState; reopenSession: ReopenSession } {
    const services = useServices();
    const [options, setOptions] = useState<OpenOptions>({ startsUnlocked: false });
    const [state, setState] = useState<SessionState>({ status: 'opening' });
    // Opening deletes the directory that a restore replaced, so its database must be closed first.
    const pendingCloseRef = useRef(Promise.resolve());

    useEffect(() => {
        let isCurrent = true;
        const pendingState = pendingCloseRef.current.then(() => openSession(services, options));
        void pendingState.then((nextState) => isCurrent && setState(nextState));
        return () => {
            isCurrent = false;
            pendingCloseRef.current = pendingState
                .then(closeSession)
                .catch((error: unknown) => services.crashReporter.capture(error));
        };
    }, [services, options]);

    const reopenSession = useCallback<ReopenSession>((nextOptions) => {
        setState({ status: 'opening' });
        setOptions({ ...nextOptions });
    }, []);

    return { state, reopenSession };
}
