import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Row } from '../../src/components/ui/Flex';
import { deleteDraftResponse } from '../../src/features/forms/draftRepository';
import type { FormResponse } from '../../src/features/forms/formResponse';
import { useStartKioskSession } from '../../src/features/forms/useKioskSession';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDestructiveConfirmation } from '../../src/hooks/useDestructiveConfirmation';
import { useStackNavigation } from '../navigation/stack';

export function DraftResponseActions({ response }: { response: FormResponse }): ReactNode {
    const { t } = useTranslation('forms', { keyPrefix: 'draft' });
    const navigation = useStackNavigation();
    const confirmAction = useDestructiveConfirmation();
    const startSession = useStartKioskSession(response.clientId);
    const deleteMutation = useDataMutation((context) => deleteDraftResponse(context, response.id), {
        errorMessage: t('discardFailed'),
        onSuccess: () => navigation.goBack(),
    });

    function confirmDeletion(): void {
        confirmAction({
            title: t('discardTitle'),
            message: t('discardMessage'),
            confirmLabel: t('discardConfirm'),
            onConfirm: () => deleteMutation.mutate(),
        });
    }

    return (
        <Row gap="md" wraps>
            <Button variant="raised" label={t('discard')} onPress={confirmDeletion} />
            <Button
                grows
                label={t('resume')}
                isLoading={startSession.isPending}
                onPress={() => startSession.mutate([response.templateId])}
            />
        </Row>
    );
}
