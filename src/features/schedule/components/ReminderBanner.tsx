import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import { useServices } from '../../../services/ServicesContext';
import { useReminderPermission } from '../useReminderPermission';
import { useReminderStatus } from '../useReminderStatus';

/** Renders nothing while reminders work. */
export function ReminderBanner(): ReactNode {
    const { t } = useTranslation(['schedule', 'common']);
    const { systemSettings } = useServices();
    const { data: status, isError, refetch } = useReminderStatus();
    // iOS lists an app's notification settings only after the app has requested the permission.
    const requestPermission = useReminderPermission(() => void systemSettings.openAppSettings());

    if (isError) {
        return (
            <Banner
                icon="notifications-off-outline"
                message={t('reminders.failed')}
                action={{ label: t('common:retry'), onPress: () => void refetch() }}
            />
        );
    }
    return (
        status === 'blocked' && (
            <Banner
                icon="notifications-off-outline"
                message={t('reminders.denied')}
                action={{ label: t('common:openSettings'), onPress: requestPermission }}
            />
        )
    );
}
