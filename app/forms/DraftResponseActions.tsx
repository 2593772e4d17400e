import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Row } from '../../src/components/ui/Flex';
import { useConfirmation } from '../../src/components/ui/overlayContexts';
import { deleteDraftResponse } from '../../src/features/forms/draftRepository';
import type { FormResponse } from '../../src/features/forms/formResponse';
import { useStartKioskSession } from '../../src/features/forms/useKioskSession';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useStackNavigation } from '../navigation/stack';

export function DraftResponseActions({ response }: { response: FormResponse }): ReactNode {
    const { t } = useTranslation('forms', { keyPrefix: 'draft' });
    const navigation = useStackNavigation();
    const requestConfirmation = useConfirmation();
    const startSession = useStartKioskSession(response.clientId);
    const deleteMutation = useDataMutation((context) => deleteDraftResponse(context, response.id), {
        errorMessage: t('discardFailed'),
        onSuccess: () => navigation.goBack(),
    });

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('discardTitle'),
            message: t('discardMessage'),
            confirmLabel: t('discardConfirm'),
            isDestructive: true,
        });
        if (isConfirmed) {
            deleteMutation.mutate();
        }
    }

    return (
        <Row gap="sm" wraps>
            <Button variant="raised" label={t('discard')} onPress={() => void confirmDeletion()} />
            <Button
                grows
                label={t('resume')}
                isLoading={startSession.isPending}
                onPress={() => startSession.mutate([response.templateId])}
            />
        </Row>
    );
}
