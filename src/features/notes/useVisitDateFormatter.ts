import dayjs from 'dayjs';

import { useToday } from '../../hooks/useCurrentTime';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { CalendarDate } from '../../utils/dates';

const RECENT_MONTH_COUNT = 6;

/** The returned function omits the year of a date that is recent or in the current year. */
export function useVisitDateFormatter(): (visitDate: CalendarDate) => string {
    const formatter = useDateFormatter();
    const today = useToday();
    return (visitDate) =>
        dayjs(today).diff(visitDate, 'month') < RECENT_MONTH_COUNT
            ? formatter.formatDayAndMonth(visitDate)
            : formatter.formatCompactDate(visitDate, today);
}
