import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../src/components/ui/overlayContexts';
import { recoverPendingImages } from '../../src/features/attachments/pendingImagePick';
import { useDataContext } from '../../src/hooks/useDataContext';
import { useErrorHandler } from '../../src/hooks/useErrorHandler';
import { useStackNavigation } from '../navigation/stack';

/** After the first unlock, completes a pick during which Android destroyed the activity. */
export function PendingImageRecovery(): null {
    const { t } = useTranslation('attachments', { keyPrefix: 'import' });
    const context = useDataContext();
    const navigation = useStackNavigation();
    const queryClient = useQueryClient();
    const showToast = useToast();
    const handleError = useErrorHandler(t('recoveryFailed'));

    async function recoverImages(): Promise<void> {
        const result = await recoverPendingImages(context);
        if (result === null) {
            return;
        }
        await queryClient.invalidateQueries();
        navigation.navigate('ClientFile', { clientId: result.clientId, tabId: 'attachments' });
        if (result.errors.length > 0) {
            handleError(result.errors[0]);
        } else {
            showToast({ message: t('added', { count: result.addedCount }) });
        }
    }

    const startRecovery = useEffectEvent(() => void recoverImages().catch(handleError));
    useEffect(() => startRecovery(), []);
    return null;
}
