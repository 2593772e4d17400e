import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { useLifecycleListener } from '../../../hooks/useLifecycleListener';
import { useServices } from '../../../services/ServicesContext';
import { REMINDER_QUERY_KEY, useReminderStatus } from '../useReminderStatus';

/**
 * Reconciles reminders at launch, on resume and after each change. Kiosk mode unmounts it, which
 * disables foreground banners.
 */
export function ReminderSync(): ReactNode {
    const { reminderScheduler } = useServices();
    const queryClient = useQueryClient();

    useReminderStatus();
    useEffect(() => reminderScheduler.enableForegroundDisplay(), [reminderScheduler]);
    useLifecycleListener((state) => {
        if (state === 'active') {
            void queryClient.invalidateQueries({ queryKey: REMINDER_QUERY_KEY });
        }
    });
    return null;
}
