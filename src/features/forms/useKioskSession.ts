import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDataContext } from '../../hooks/useDataContext';
import { useDataMutation, type DataMutation } from '../../hooks/useDataMutation';
import { hasAnyUnsavedInput, useDiscardConfirmation } from '../../hooks/useUnsavedInput';
import {
    endKioskSession,
    readKioskSession,
    startKioskSession,
    type KioskSession,
} from './kioskSession';

const QUERY_KEY = ['kioskSession'];

/** Reads the stored session once. The two mutations below update the cached value. */
export function useKioskSession(): UseQueryResult<KioskSession | null> {
    const context = useDataContext();
    return useQuery({
        queryKey: QUERY_KEY,
        queryFn: () => readKioskSession(context),
        staleTime: 'static',
    });
}

/** The mutation's variable is the list of template ids. */
export function useStartKioskSession(clientId: string): DataMutation<string[]> {
    const { t } = useTranslation('kiosk');
    const queryClient = useQueryClient();
    const runAfterConfirmation = useDiscardConfirmation(true);
    const { mutate, isPending } = useDataMutation(
        (context, templateIds: string[]) => startKioskSession(context, clientId, templateIds),
        {
            errorMessage: t('startFailed'),
            onSuccess: (session) => queryClient.setQueryData(QUERY_KEY, session),
        },
    );
    return {
        isPending,
        // Kiosk mode unmounts every screen, which bypasses their discard guards.
        mutate: (templateIds) =>
            hasAnyUnsavedInput()
                ? runAfterConfirmation(() => mutate(templateIds))
                : mutate(templateIds),
    };
}

export function useEndKioskSession(onEnded: () => void): DataMutation<void> {
    const { t } = useTranslation('kiosk');
    const queryClient = useQueryClient();
    return useDataMutation(endKioskSession, {
        errorMessage: t('exit.failed'),
        onSuccess() {
            onEnded();
            queryClient.setQueryData(QUERY_KEY, null);
        },
    });
}
