import { useState, type ReactNode } from 'react';

import type { FieldFrameProps } from './FieldFrame';
import type { Option } from './option';
import { OptionList } from './OptionList';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface SelectFieldProps<Value> extends FieldFrameProps {
    options: readonly Option<Value>[];
    value: Value | undefined;
    onChange: (value: Value) => void;
}

/** A single choice that opens in a bottom sheet. */
export function SelectField<Value>({
    options,
    value,
    onChange,
    ...frameProps
}: SelectFieldProps<Value>): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <PickerField
                {...frameProps}
                valueText={options.find((option) => option.value === value)?.label}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={frameProps.label} onClose={() => setIsOpen(false)}>
                    <OptionList
                        accessibilityLabel={frameProps.label}
                        options={options}
                        value={value}
                        onChange={(selectedValue) => {
                            setIsOpen(false);
                            onChange(selectedValue);
                        }}
                    />
                </Sheet>
            )}
        </>
    );
}
