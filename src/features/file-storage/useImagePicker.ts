import { useTranslation } from 'react-i18next';

import { useErrorHandler } from '../../hooks/useErrorHandler';
import { usePermissionDialog } from '../../hooks/usePermissionDialog';
import type { ImageSource } from '../../services/media';
import { useServices } from '../../services/ServicesContext';

type PickImages = (options: { source: ImageSource; allowsMultiple: boolean }) => Promise<string[]>;

/** The returned function explains a denial or failure itself, and then resolves to no URIs. */
export function useImagePicker(): PickImages {
    const { t } = useTranslation('files');
    const { imagePicker } = useServices();
    const showPermissionDialog = usePermissionDialog();
    const handleError = useErrorHandler(t('pickFailed'));

    return async (options) => {
        try {
            const result = await imagePicker.pickImages(options);
            if (result.status === 'denied') {
                await showPermissionDialog({
                    title: t(`permissionDenied.${options.source}.title`),
                    message: t(`permissionDenied.${options.source}.message`),
                });
            }
            return result.status === 'picked' ? result.uris : [];
        } catch (error) {
            handleError(error);
            return [];
        }
    };
}
