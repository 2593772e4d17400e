import type { UseQueryResult } from '@tanstack/react-query';

import { useDataQuery } from '../../hooks/useDataQuery';
import { usePreference } from '../preferences/usePreferences';
import { areRemindersBlocked, reconcileReminders } from './reminders';

export const REMINDER_QUERY_KEY = ['reminderStatus'];

/** Reconciliation is idempotent, and runs as a query so that every mutation repeats it. */
export function useReminderStatus(): UseQueryResult<'scheduled' | 'blocked'> {
    const includesClientNamesOutsideApp = usePreference('includesClientNamesOutsideApp');
    const options = { includesClientNamesOutsideApp };
    return useDataQuery(
        [...REMINDER_QUERY_KEY, options],
        async (context) => {
            await reconcileReminders(context, options);
            return (await areRemindersBlocked(context)) ? 'blocked' : 'scheduled';
        },
        { showsFailureToast: false },
    );
}
