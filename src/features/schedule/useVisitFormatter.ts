import { useTranslation } from 'react-i18next';

import { useCurrentMinute } from '../../hooks/useCurrentTime';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { toCalendarDate, type Timestamp } from '../../utils/dates';
import { calculateRebookStart } from './scheduleDates';
import { hasVisitEnded, isActiveVisit, type Visit } from './visit';

interface VisitFormatter {
    /** "Tuesday, 26 Jan at 10:30" */
    formatStart: (start: Timestamp) => string;
    /** "Draft saved 10:04" or "Draft saved 8 Jan" */
    formatDraftTime: (updatedAt: Timestamp) => string;
    /** "Rebook 26 Jan", or "Rebook" without an interval. */
    formatRebookLabel: (visit: Pick<Visit, 'start' | 'rebookDays'>) => string;
    /** The state of the visit's note or, before the visit, the client's history. */
    describeVisit: (visit: Visit) => string;
}

export function useVisitFormatter(): VisitFormatter {
    const { t } = useTranslation('schedule');
    const formatter = useDateFormatter();
    const now = useCurrentMinute();
    const today = toCalendarDate(now);

    function formatDraftTime(updatedAt: Timestamp): string {
        const dateOrTime =
            toCalendarDate(updatedAt) === today
                ? formatter.formatTime(updatedAt)
                : formatter.formatCompactDate(updatedAt, today);
        return t('visit.draftSaved', { dateOrTime });
    }

    return {
        formatDraftTime,
        formatStart: (start) =>
            t('dateAndTime', {
                date: formatter.formatWeekdayDate(start, today),
                time: formatter.formatTime(start),
            }),
        formatRebookLabel({ start, rebookDays }) {
            if (rebookDays === null) {
                return t('actions.rebook');
            }
            const rebookStart = calculateRebookStart(start, rebookDays, now);
            return t('actions.rebookOn', { date: formatter.formatDayAndMonth(rebookStart) });
        },
        describeVisit(visit) {
            const { note, previousVisitDate } = visit;
            if (note !== null) {
                return note.status === 'draft'
                    ? formatDraftTime(note.updatedAt)
                    : t('visit.signed');
            }
            if (!isActiveVisit(visit)) {
                return t(visit.status === 'noShow' ? 'visit.noShow' : 'visit.cancelled');
            }
            if (hasVisitEnded(visit, now)) {
                return t('visit.noNote');
            }
            return previousVisitDate === null
                ? t('visit.first')
                : t('visit.previous', {
                      date: formatter.formatCompactDate(previousVisitDate, today),
                  });
        },
    };
}
