import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui/overlayContexts';
import type { CalendarSyncResult } from './calendarExport';

/** The returned function confirms a change, and warns if the device calendar did not follow it. */
export function useChangeToast(): (message: string, result: CalendarSyncResult) => void {
    const { t } = useTranslation('schedule');
    const showToast = useToast();
    return (message, { isCalendarStale }) =>
        showToast(
            isCalendarStale
                ? { message: t('calendar.stale', { message }), tone: 'error' }
                : { message },
        );
}
