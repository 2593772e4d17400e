import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui/overlayContexts';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useDataContext } from '../../hooks/useDataContext';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import type { ImageSource } from '../../services/media';
import { getErrorMessage } from '../../utils/errorMessage';
import type { ReportProgress } from '../../utils/task';
import { UserFacingError } from '../../utils/UserFacingError';
import { useImagePicker } from '../file-storage/useImagePicker';
import { PDF_MIME_TYPE, type ImageKind } from './attachment';
import { importPickedImages, importPickedPdf, type ImportResult } from './importAttachments';
import { runRecoverablePick } from './pendingImagePick';

interface AttachmentImport {
    /** Null while idle. A single file cannot be cancelled. */
    progress: { fraction: number; onCancel?: () => void } | null;
    failureMessage: string | null;
    dismissFailure: () => void;
    addImages: (kind: ImageKind, source: ImageSource) => void;
    addPdf: () => void;
}

export function useAttachmentImport(clientId: string): AttachmentImport {
    const { t } = useTranslation('attachments', { keyPrefix: 'import' });
    const context = useDataContext();
    const queryClient = useQueryClient();
    const pickImages = useImagePicker();
    const showToast = useToast();
    const handleError = useErrorHandler(t('failed'));
    const { state, startTask, cancelTask } = useCancellableTask();
    const [isCancellable, setIsCancellable] = useState(false);
    const [failureMessage, setFailureMessage] = useState<string | null>(null);

    function showResult({ fileCount, addedCount, errors }: ImportResult): void {
        const countText = t('partlyAdded', { addedCount, fileCount });
        if (errors.length === 0) {
            showToast({
                message: addedCount === fileCount ? t('added', { count: addedCount }) : countText,
            });
            return;
        }
        const reasons = new Set(errors.map((error) => getErrorMessage(error, t('failed'))));
        setFailureMessage([...(fileCount > 1 ? [countText] : []), ...reasons].join(' '));
        errors
            .filter((error) => !(error instanceof UserFacingError))
            .forEach((error) => context.services.crashReporter.capture(error));
    }

    function startImport(
        fileCount: number,
        importFiles: (reportProgress: ReportProgress) => Promise<ImportResult>,
    ): void {
        setFailureMessage(null);
        setIsCancellable(fileCount > 1);
        startTask(async (reportProgress) => {
            showResult(await importFiles(reportProgress));
            await queryClient.invalidateQueries();
        });
    }

    async function addImages(kind: ImageKind, source: ImageSource): Promise<void> {
        const target = { clientId, kind };
        const uris = await runRecoverablePick(context.services, target, () =>
            pickImages({ source, allowsMultiple: source === 'library' }),
        );
        if (uris.length > 0) {
            startImport(uris.length, (reportProgress) =>
                importPickedImages(context, target, uris, reportProgress),
            );
        }
    }

    async function addPdf(): Promise<void> {
        const document = await context.services.documentPicker.pickDocument([PDF_MIME_TYPE]);
        if (document !== null) {
            startImport(1, () => importPickedPdf(context, clientId, document));
        }
    }

    const onCancel = isCancellable ? cancelTask : undefined;
    return {
        progress: state.status === 'running' ? { fraction: state.fraction, onCancel } : null,
        failureMessage,
        dismissFailure: () => setFailureMessage(null),
        addImages: (kind, source) => void addImages(kind, source).catch(handleError),
        addPdf: () => void addPdf().catch(handleError),
    };
}
