import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui/overlayContexts';
import { useDataMutation } from '../../hooks/useDataMutation';
import type { Client } from './client';
import { setClientArchived } from './clientRepository';

/** The returned function archives an active client or unarchives an archived one. */
export function useArchiveToggle(client: Client, onToggled?: () => void): () => void {
    const { t } = useTranslation(['clients', 'common']);
    const showToast = useToast();
    const mutation = useDataMutation(
        (context, isArchived: boolean) => setClientArchived(context, client.id, isArchived),
        {
            errorMessage: t('common:saveFailed'),
            onSuccess(_result, isArchived) {
                showToast({ message: t(isArchived ? 'archive.archived' : 'archive.unarchived') });
                onToggled?.();
            },
        },
    );
    return () => mutation.mutate(!client.isArchived);
}
