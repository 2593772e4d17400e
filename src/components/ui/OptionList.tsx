import type { ReactNode } from 'react';

import { Column } from './Flex';
import type { IconName } from './Icon';
import type { Option } from './option';
import { OptionCard } from './OptionCard';

interface OptionListProps<Value> {
    accessibilityLabel: string;
    options: readonly (Option<Value> & { icon?: IconName })[];
    value: Value | undefined;
    onChange: (value: Value) => void;
}

/** A single choice among option cards. */
export function OptionList<Value>({
    accessibilityLabel,
    options,
    value: selectedValue,
    onChange,
}: OptionListProps<Value>): ReactNode {
    return (
        <Column role="radiogroup" aria-label={accessibilityLabel} gap="sm">
            {options.map(({ value, ...cardProps }) => (
                <OptionCard
                    key={String(value)}
                    {...cardProps}
                    isSelected={value === selectedValue}
                    onPress={() => onChange(value)}
                />
            ))}
        </Column>
    );
}
