import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Screen } from '../../src/components/ui/Screen';
import { recordAuditEvent } from '../../src/features/audit-log/auditLogRepository';
import type { ExportResult } from '../../src/features/data-export/exportData';
import { markFileOutgoing } from '../../src/features/file-storage/temporaryFiles';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useServices } from '../../src/services/ServicesContext';
import { StackHeader } from '../navigation/StackHeader';

interface ExportReadyStepProps {
    result: ExportResult;
    onDone: () => void;
}

/** Sharing takes its own tap: an export can finish while the app is locked. */
export function ExportReadyStep({ result, onDone }: ExportReadyStepProps): ReactNode {
    const { t } = useTranslation(['dataExport', 'common']);
    const services = useServices();
    const shareMutation = useDataMutation(
        async (context) => {
            await recordAuditEvent(context, { type: 'dataExported' });
            await services.shareSheet.shareFile(result.uri, result.mimeType);
        },
        { errorMessage: t('failed') },
    );

    // The file must not expire while this step still offers to share it.
    useEffect(
        () => () =>
            void markFileOutgoing(services, result.uri).catch((error: unknown) =>
                services.crashReporter.capture(error),
            ),
        [services, result.uri],
    );

    return (
        <Screen
            width="form"
            header={<StackHeader title={t('title')} />}
            footer={
                <>
                    <Button
                        icon="share-outline"
                        label={t('share')}
                        onPress={shareMutation.mutate}
                    />
                    <Button variant="raised" label={t('common:done')} onPress={onDone} />
                </>
            }
        >
            <EmptyState
                icon="checkmark"
                iconColor="successText"
                title={t('readyTitle')}
                message={t('readyMessage')}
            />
            {result.skippedFileCount > 0 && (
                <Banner message={t('skippedFiles', { count: result.skippedFileCount })} />
            )}
        </Screen>
    );
}
