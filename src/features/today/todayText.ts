import dayjs from 'dayjs';

import { i18n } from '../../i18n/i18n';
import type { Timestamp } from '../../utils/dates';
import type { PainScores } from '../notes/note';
import { MINUTES_PER_HOUR } from '../schedule/scheduleDates';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

export function getDayPeriod(now: Timestamp): 'morning' | 'afternoon' | 'evening' {
    const hour = dayjs(now).hour();
    if (hour < AFTERNOON_START_HOUR) {
        return 'morning';
    }
    return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

export function formatCountdown(start: Timestamp, now: Timestamp): string {
    const totalMinutes = dayjs(start).diff(now, 'minute');
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (totalMinutes <= 0) {
        return i18n.t('today:next.now');
    }
    if (hours === 0) {
        return i18n.t('today:next.inMinutes', { minutes });
    }
    return minutes === 0
        ? i18n.t('today:next.inHours', { hours })
        : i18n.t('today:next.inHoursAndMinutes', { hours, minutes });
}

/** Returns null if the note has neither score. */
export function describePain({ painBefore, painAfter }: PainScores): string | null {
    if (painBefore === null) {
        return painAfter === null ? null : i18n.t('today:next.painAfter', { painAfter });
    }
    if (painAfter === null) {
        return i18n.t('today:next.painBefore', { painBefore });
    }
    return painBefore === painAfter
        ? i18n.t('today:next.painUnchanged', { painBefore })
        : i18n.t('today:next.painChange', { painBefore, painAfter });
}
