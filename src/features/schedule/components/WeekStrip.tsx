import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DayDisc } from '../../../components/ui/DayDisc';
import { Column } from '../../../components/ui/Flex';
import { Typography } from '../../../components/ui/Typography';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { addDays, type CalendarDate } from '../../../utils/dates';
import { DAYS_PER_WEEK } from '../scheduleDates';
import { isActiveVisit, type Visit } from '../visit';

const SWIPE_DISTANCE = 32;

interface WeekStripProps {
    weekStart: CalendarDate;
    visits: readonly Visit[];
    selectedDate: CalendarDate | null;
    onSelectDate: (date: CalendarDate) => void;
    onShiftWeek: (weekCount: number) => void;
}

export function WeekStrip({
    weekStart,
    visits,
    selectedDate,
    onSelectDate,
    onShiftWeek,
}: WeekStripProps): ReactNode {
    const { t } = useTranslation('schedule');
    const formatter = useDateFormatter();
    const today = useToday();
    const swipeGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .onEnd(({ translationX }) => onShiftWeek(translationX < 0 ? 1 : -1));

    function renderDay(date: CalendarDate): ReactNode {
        const count = visits.filter((visit) => visit.date === date && isActiveVisit(visit)).length;
        return (
            <Column key={date} flex={1} gap="xs">
                <Typography
                    aria-hidden
                    variant="caption"
                    color="textSecondary"
                    align="center"
                    maxFontSizeMultiplier={1.3}
                >
                    {dayjs(date).format('ddd')}
                </Typography>
                <DayDisc
                    date={date}
                    accessibilityLabel={`${formatter.formatLongDate(date)}, ${t('visitCount', { count })}`}
                    isSelected={date === selectedDate}
                    isToday={date === today}
                    dotCount={count}
                    onPress={() => onSelectDate(date)}
                />
            </Column>
        );
    }

    return (
        <GestureDetector gesture={swipeGesture}>
            <View role="radiogroup" aria-label={t('weekDays')} style={styles.strip}>
                {Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
                    renderDay(addDays(weekStart, dayIndex)),
                )}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row' } });
