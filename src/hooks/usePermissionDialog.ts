import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../components/ui/overlayContexts';
import { useServices } from '../services/ServicesContext';

type ShowPermissionDialog = (text: { title: string; message: string }) => Promise<void>;

/** The returned function explains a denied permission and links to the system settings. */
export function usePermissionDialog(): ShowPermissionDialog {
    const { t } = useTranslation();
    const { systemSettings } = useServices();
    const requestConfirmation = useConfirmation();
    return async (text) => {
        if (await requestConfirmation({ ...text, confirmLabel: t('openSettings') })) {
            await systemSettings.openAppSettings();
        }
    };
}
