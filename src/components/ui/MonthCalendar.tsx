import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { spacing } from '../../../designs/tokens';
import { useToday } from '../../hooks/useCurrentTime';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../services/ServicesContext';
import { toCalendarDate, type CalendarDate } from '../../utils/dates';
import { DayDisc } from './DayDisc';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

const CALENDAR_THEME: CalendarProps['theme'] = {
    calendarBackground: 'transparent',
    weekVerticalMargin: 0,
};

interface MonthCalendarProps {
    /** Any date in the month to display. */
    month: CalendarDate;
    onMonthChange: (month: CalendarDate) => void;
    selectedDate: CalendarDate | null;
    onSelectDate: (date: CalendarDate) => void;
    minDate?: CalendarDate;
    maxDate?: CalendarDate;
    dotCounts?: Readonly<Record<CalendarDate, number>>;
    /** Reserves six weeks, so that the month buttons of a Sheet stay in position. */
    hasFixedHeight?: boolean;
}

function WeekdayRow(): ReactNode {
    const { firstWeekdayIndex } = useServices().locale;
    return (
        <Row aria-hidden style={styles.weekdays}>
            {Array.from({ length: 7 }, (_, index) => (
                <Typography
                    key={index}
                    variant="caption"
                    color="textSecondary"
                    align="center"
                    maxFontSizeMultiplier={1.3}
                    style={styles.weekday}
                >
                    {dayjs()
                        .day(firstWeekdayIndex + index)
                        .format('ddd')}
                </Typography>
            ))}
        </Row>
    );
}

export function MonthCalendar({
    month,
    onMonthChange,
    selectedDate,
    onSelectDate,
    minDate,
    maxDate,
    dotCounts,
    hasFixedHeight = true,
}: MonthCalendarProps): ReactNode {
    const { t } = useTranslation();
    const { firstWeekdayIndex } = useServices().locale;
    const formatter = useDateFormatter();
    const today = useToday();

    function shiftMonth(monthCount: number): void {
        onMonthChange(toCalendarDate(dayjs(month).add(monthCount, 'month').toDate()));
    }

    function renderDay(date: CalendarDate): ReactNode {
        return (
            <DayDisc
                date={date}
                accessibilityLabel={formatter.formatLongDate(date)}
                isSelected={date === selectedDate}
                isToday={date === today}
                isDisabled={date < (minDate ?? date) || date > (maxDate ?? date)}
                dotCount={dotCounts?.[date]}
                onPress={() => onSelectDate(date)}
            />
        );
    }

    return (
        <View>
            <Row justify="space-between">
                <IconButton
                    variant="plain"
                    icon="chevron-back"
                    accessibilityLabel={t('previousMonth')}
                    onPress={() => shiftMonth(-1)}
                />
                <Typography role="heading" variant="bodyStrong">
                    {dayjs(month).format('MMMM YYYY')}
                </Typography>
                <IconButton
                    variant="plain"
                    icon="chevron-forward"
                    accessibilityLabel={t('nextMonth')}
                    onPress={() => shiftMonth(1)}
                />
            </Row>
            <Calendar
                initialDate={month}
                firstDay={firstWeekdayIndex}
                hideExtraDays
                customHeader={WeekdayRow}
                dayComponent={({ date }) => date && renderDay(date.dateString)}
                theme={CALENDAR_THEME}
                style={[styles.calendar, hasFixedHeight && styles.sixWeeks]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    sixWeeks: { minHeight: 324 },
    calendar: { paddingLeft: 0, paddingRight: 0 },
    weekdays: { paddingVertical: spacing.sm },
    weekday: { flex: 1 },
});
