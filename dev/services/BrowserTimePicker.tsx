import { useState, type ReactNode } from 'react';

import { radii, spacing } from '../../designs/tokens';
import { textStyles } from '../../designs/typography';
import { Button } from '../../src/components/ui/Button';
import { Sheet } from '../../src/components/ui/Sheet';
import { useTheme } from '../../src/components/ui/useTheme';
import { buildTimestamp, toTimeOfDay } from '../../src/features/schedule/scheduleDates';
import type { DateTimePickerProps } from '../../src/services/scheduleServices';
import { toCalendarDate } from '../../src/utils/dates';

function TimeInput({ title, value, onConfirm }: DateTimePickerProps): ReactNode {
    const { colors, mode } = useTheme();
    const [time, setTime] = useState(toTimeOfDay(value));
    return (
        <>
            <input
                type="time"
                aria-label={title}
                value={time}
                onChange={(event) => setTime(event.target.value)}
                style={{
                    alignSelf: 'center',
                    margin: spacing.lg,
                    padding: spacing.lg,
                    border: `1px solid ${colors.fieldBorder}`,
                    borderRadius: radii.md,
                    background: colors.card,
                    color: colors.text,
                    colorScheme: mode,
                    fontFamily: textStyles.number.fontFamily,
                    fontSize: textStyles.number.fontSize,
                }}
            />
            <Button
                label="Done"
                isDisabled={time === ''}
                onPress={() => onConfirm(new Date(buildTimestamp(toCalendarDate(value), time)))}
            />
        </>
    );
}

export function BrowserTimePicker(pickerProps: DateTimePickerProps): ReactNode {
    return (
        <Sheet title={pickerProps.title} onClose={pickerProps.onCancel} isContentDraggable={false}>
            <TimeInput {...pickerProps} />
        </Sheet>
    );
}
