import { useTranslation } from 'react-i18next';

import { useDataMutation } from '../../hooks/useDataMutation';

/** The returned function requests the permission. Reminders are reconciled after the answer. */
export function useReminderPermission(onDenied?: () => void): () => void {
    const { t } = useTranslation('schedule');
    return useDataMutation(({ services }) => services.reminderScheduler.requestPermission(), {
        errorMessage: t('reminders.failed'),
        onSuccess(isGranted) {
            if (!isGranted) {
                onDenied?.();
            }
        },
    }).mutate;
}
