import type { Option } from '../../components/ui/option';
import { i18n } from '../../i18n/i18n';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './scheduleDates';

/** Values are lead times in minutes. */
export const REMINDER_OPTIONS: readonly Option<number | null>[] = [
    { value: null, label: i18n.t('schedule:reminders.none') },
    ...[5, 10, 15, 30].map((count) => ({
        value: count,
        label: i18n.t('schedule:reminders.minutesBefore', { count }),
    })),
    ...[1, 2].map((count) => ({
        value: count * MINUTES_PER_HOUR,
        label: i18n.t('schedule:reminders.hoursBefore', { count }),
    })),
    { value: MINUTES_PER_DAY, label: i18n.t('schedule:reminders.dayBefore') },
];
