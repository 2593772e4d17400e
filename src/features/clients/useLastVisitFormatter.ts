import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useCurrentTime';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { CalendarDate } from '../../utils/dates';

/** The returned function gives the subtitle of a client's row. */
export function useLastVisitFormatter(): (lastVisitDate: CalendarDate | null) => string {
    const { t } = useTranslation('clients', { keyPrefix: 'list' });
    const formatter = useDateFormatter();
    const today = useToday();

    return (lastVisitDate) =>
        lastVisitDate === null
            ? t('noVisits')
            : t('lastVisit', { date: formatter.formatCompactDate(lastVisitDate, today) });
}
