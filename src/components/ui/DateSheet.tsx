import { useState, type ReactNode } from 'react';

import { useToday } from '../../hooks/useCurrentTime';
import type { CalendarDate } from '../../utils/dates';
import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';

export interface DateSelectionProps {
    value: CalendarDate | null;
    onChange: (date: CalendarDate) => void;
    minDate?: CalendarDate;
    maxDate?: CalendarDate;
}

interface DateSheetProps extends DateSelectionProps {
    title: string;
    onClose: () => void;
}

export function DateSheet({
    title,
    onClose,
    value,
    onChange,
    ...range
}: DateSheetProps): ReactNode {
    const today = useToday();
    const [month, setMonth] = useState(value ?? today);
    return (
        <Sheet title={title} onClose={onClose}>
            <MonthCalendar
                {...range}
                month={month}
                onMonthChange={setMonth}
                selectedDate={value}
                onSelectDate={(date) => {
                    onClose();
                    onChange(date);
                }}
            />
        </Sheet>
    );
}
