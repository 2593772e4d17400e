import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../../components/ui/ActionSheet';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { ProgressCard } from '../../../components/ui/ProgressCard';
import { useAttachmentImport } from '../useAttachmentImport';

/** A screen footer: the button, or the progress of an import, under the last failure. */
export function AddAttachmentButton({ clientId }: { clientId: string }): ReactNode {
    const { t } = useTranslation('attachments', { keyPrefix: 'import' });
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { progress, failureMessage, dismissFailure, addImages, addPdf } =
        useAttachmentImport(clientId);

    if (progress !== null) {
        return <ProgressCard title={t('progress')} {...progress} />;
    }

    const actions: SheetAction[] = [
        {
            icon: 'camera-outline',
            label: t('photoFromCamera'),
            onPress: () => addImages('photo', 'camera'),
        },
        {
            icon: 'images-outline',
            label: t('photoFromLibrary'),
            onPress: () => addImages('photo', 'library'),
        },
        {
            icon: 'scan-outline',
            label: t('scanFromCamera'),
            onPress: () => addImages('scan', 'camera'),
        },
        {
            icon: 'documents-outline',
            label: t('scanFromLibrary'),
            onPress: () => addImages('scan', 'library'),
        },
        { icon: 'document-attach-outline', label: t('pdf'), onPress: addPdf },
    ];

    return (
        <>
            {failureMessage !== null && (
                <Banner
                    tone="danger"
                    message={failureMessage}
                    action={{ label: t('dismiss'), onPress: dismissFailure }}
                />
            )}
            <Button icon="add" label={t('add')} onPress={() => setIsSheetOpen(true)} />
            {isSheetOpen && (
                <ActionSheet
                    title={t('add')}
                    actions={actions}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
