import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';

import { OverlayProvider } from '../../src/components/ui/OverlayProvider';
import { LockContext } from '../../src/features/app-lock/useLock';
import { ActiveDataContext } from '../../src/hooks/useDataContext';
import { RecoveryScreen } from './RecoveryScreen';
import { ReopenSessionContext, useDataSession } from './useDataSession';
import { WordmarkScreen } from './Wordmark';

/** Renders `children` once the database is open. */
export function DataGate({ children }: PropsWithChildren): ReactNode {
    const { state, reopenSession } = useDataSession();
    return (
        <ReopenSessionContext value={reopenSession}>
            {state.status === 'opening' && <WordmarkScreen />}
            {state.status === 'failed' && (
                <OverlayProvider>
                    <RecoveryScreen error={state.error} />
                </OverlayProvider>
            )}
            {state.status === 'open' && (
                <ActiveDataContext value={state.session.context}>
                    <QueryClientProvider client={state.session.queryClient}>
                        <LockContext value={state.session.lockStore}>{children}</LockContext>
                    </QueryClientProvider>
                </ActiveDataContext>
            )}
        </ReopenSessionContext>
    );
}
