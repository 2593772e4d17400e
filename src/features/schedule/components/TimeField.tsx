import { useState, type ReactNode } from 'react';

import type { FieldFrameProps } from '../../../components/ui/FieldFrame';
import { PickerField } from '../../../components/ui/PickerField';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { useServices } from '../../../services/ServicesContext';
import type { CalendarDate } from '../../../utils/dates';
import { buildTimestamp, toTimeOfDay, type TimeOfDay } from '../scheduleDates';

interface TimeFieldProps extends FieldFrameProps {
    date: CalendarDate;
    value: TimeOfDay;
    onChange: (time: TimeOfDay) => void;
}

export function TimeField({ date, value, onChange, ...frameProps }: TimeFieldProps): ReactNode {
    const { DateTimePicker } = useServices();
    const formatter = useDateFormatter();
    // Android's dialog would stay above the lock screen.
    const isVisible = useIsVisible();
    const [isOpen, setIsOpen] = useState(false);
    const instant = new Date(buildTimestamp(date, value));
    return (
        <>
            <PickerField
                {...frameProps}
                icon="time-outline"
                valueText={formatter.formatTime(instant)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && isVisible && (
                <DateTimePicker
                    title={frameProps.label}
                    value={instant}
                    onCancel={() => setIsOpen(false)}
                    onConfirm={(selectedInstant) => {
                        setIsOpen(false);
                        onChange(toTimeOfDay(selectedInstant));
                    }}
                />
            )}
        </>
    );
}
