import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../designs/tokens';
import { maxFontScales } from '../../designs/typography';
import { Card } from '../../src/components/ui/Card';
import { Column, Row } from '../../src/components/ui/Flex';
import { MaxFontScaleContext } from '../../src/components/ui/fontScale';
import { QueryView } from '../../src/components/ui/QueryView';
import { Screen } from '../../src/components/ui/Screen';
import { ReminderBanner } from '../../src/features/schedule/components/ReminderBanner';
import { VisitCalendar } from '../../src/features/schedule/components/VisitCalendar';
import { WeekStrip } from '../../src/features/schedule/components/WeekStrip';
import {
    DAYS_PER_WEEK,
    getDayRange,
    getMonthRange,
    getWeekStart,
} from '../../src/features/schedule/scheduleDates';
import { listVisits } from '../../src/features/schedule/visitRepository';
import { useToday } from '../../src/hooks/useCurrentTime';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useIsTablet } from '../../src/hooks/useIsTablet';
import { useServices } from '../../src/services/ServicesContext';
import { addDays, type CalendarDate } from '../../src/utils/dates';
import { useStackNavigation } from '../navigation/stack';
import { ScheduleHeader } from './ScheduleHeader';
import { ScheduleToolbar, type ScheduleView } from './ScheduleToolbar';
import { VisitList } from './VisitList';

export function ScheduleScreen(): ReactNode {
    const navigation = useStackNavigation();
    const isTablet = useIsTablet();
    const today = useToday();
    const [view, setView] = useState<ScheduleView>('day');
    // Null follows the current date, also past midnight.
    const [requestedDate, setRequestedDate] = useState<CalendarDate | null>(null);
    const selectedDate = requestedDate ?? today;
    const weekStart = getWeekStart(selectedDate, useServices().locale.firstWeekdayIndex);
    const weekQuery = useDataQuery(['weekVisits', weekStart], (context) =>
        listVisits(context, getDayRange(weekStart, DAYS_PER_WEEK)),
    );

    function selectDate(date: CalendarDate): void {
        setRequestedDate(date === today ? null : date);
    }

    function shiftWeek(weekCount: number): void {
        selectDate(addDays(selectedDate, weekCount * DAYS_PER_WEEK));
    }

    function addAppointment(): void {
        navigation.navigate('NewAppointment', { date: selectedDate });
    }

    const controls = (
        <Column gap="md" style={styles.controls}>
            <ScheduleToolbar
                view={view}
                onViewChange={setView}
                onShiftWeek={shiftWeek}
                onSelectToday={() => selectDate(today)}
            />
            <WeekStrip
                weekStart={weekStart}
                visits={weekQuery.data ?? []}
                selectedDate={view === 'day' ? selectedDate : null}
                onSelectDate={(date) => {
                    selectDate(date);
                    setView('day');
                }}
                onShiftWeek={shiftWeek}
            />
            <ReminderBanner />
        </Column>
    );

    return (
        <Screen
            gradient="top"
            width="full"
            isScrollable={false}
            header={
                <ScheduleHeader
                    selectedDate={selectedDate}
                    onSelectDate={selectDate}
                    onAdd={addAppointment}
                />
            }
        >
            <Row flex={1} align="stretch">
                {isTablet && (
                    <Card style={styles.calendarPane}>
                        <VisitCalendar
                            key={getMonthRange(selectedDate).start}
                            hasFixedHeight={false}
                            selectedDate={selectedDate}
                            onSelectDate={selectDate}
                        />
                    </Card>
                )}
                <Column flex={1}>
                    <MaxFontScaleContext value={maxFontScales.pinned}>
                        {controls}
                    </MaxFontScaleContext>
                    <QueryView query={weekQuery}>
                        {(visits) => (
                            <VisitList
                                key={`${view}:${selectedDate}`}
                                view={view}
                                visits={visits.filter(
                                    (visit) => view === 'week' || visit.date === selectedDate,
                                )}
                                onAdd={addAppointment}
                            />
                        )}
                    </QueryView>
                </Column>
            </Row>
        </Screen>
    );
}

const styles = StyleSheet.create({
    controls: {
        paddingHorizontal: layout.gutter,
        paddingTop: spacing.xs,
        paddingBottom: spacing.sm,
    },
    calendarPane: {
        width: layout.listPaneWidth,
        alignSelf: 'flex-start',
        marginLeft: layout.gutter,
        marginTop: spacing.xs,
        padding: spacing.sm,
    },
});
