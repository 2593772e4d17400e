import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { use, useEffect } from 'react';

import { OverlayContext } from '../components/ui/overlayContexts';
import { i18n } from '../i18n/i18n';

/** Without it, a failed read would silently omit a warning or leave outdated data on screen. */
export function useQueryFailureToast(
    query: Pick<UseQueryResult, 'isError' | 'isFetching'>,
    isEnabled: boolean,
): void {
    const queryClient = useQueryClient();
    // Null in the start-up gates.
    const overlayControls = use(OverlayContext);
    const hasFailed = isEnabled && query.isError && !query.isFetching;

    useEffect(() => {
        if (hasFailed) {
            overlayControls?.showToast({
                message: i18n.t('loadIncomplete'),
                tone: 'error',
                action: {
                    label: i18n.t('reload'),
                    onPress: () => void queryClient.invalidateQueries(),
                },
            });
        }
    }, [hasFailed, overlayControls, queryClient]);
}
