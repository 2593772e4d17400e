import { useState, type ReactNode } from 'react';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { DateSheet, type DateSelectionProps } from './DateSheet';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** Picks a date near today. For a date of birth, use a text field with `maskNumericDate`. */
export function DateField({
    value,
    onChange,
    minDate,
    maxDate,
    ...frameProps
}: FieldFrameProps & DateSelectionProps): ReactNode {
    const formatter = useDateFormatter();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <PickerField
                {...frameProps}
                icon="calendar-clear-outline"
                valueText={value === null ? undefined : formatter.formatDate(value)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <DateSheet
                    title={frameProps.label}
                    value={value}
                    onChange={onChange}
                    minDate={minDate}
                    maxDate={maxDate}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
