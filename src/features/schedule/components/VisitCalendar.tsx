import { useState, type ReactNode } from 'react';

import { MonthCalendar } from '../../../components/ui/MonthCalendar';
import { useDataQuery } from '../../../hooks/useDataQuery';
import type { CalendarDate } from '../../../utils/dates';
import { getMonthRange } from '../scheduleDates';
import { countVisitsByDate } from '../visitRepository';

interface VisitCalendarProps {
    selectedDate: CalendarDate;
    onSelectDate: (date: CalendarDate) => void;
    hasFixedHeight?: boolean;
}

/** A month calendar with a dot for each visit. It opens on the month of `selectedDate`. */
export function VisitCalendar({
    selectedDate,
    onSelectDate,
    hasFixedHeight,
}: VisitCalendarProps): ReactNode {
    const [month, setMonth] = useState(selectedDate);
    const range = getMonthRange(month);
    const { data: visitCounts } = useDataQuery(['visitCounts', range], (context) =>
        countVisitsByDate(context, range),
    );
    return (
        <MonthCalendar
            hasFixedHeight={hasFixedHeight}
            month={month}
            onMonthChange={setMonth}
            selectedDate={selectedDate}
            onSelectDate={onSelectDate}
            dotCounts={visitCounts}
        />
    );
}
