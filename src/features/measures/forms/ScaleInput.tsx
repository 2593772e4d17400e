import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Row } from '../../../components/ui/Flex';
import { ToggleDisc } from './ToggleDisc';

interface ScaleInputProps {
    accessibilityLabel: string;
    maxValue: number;
    value: number | null;
    onChange: (value: number | null) => void;
}

/** One button for each integer from 0 to `maxValue`. Pressing the selected one clears it. */
export function ScaleInput({
    accessibilityLabel,
    maxValue,
    value,
    onChange,
}: ScaleInputProps): ReactNode {
    return (
        <Row role="radiogroup" aria-label={accessibilityLabel} style={styles.row}>
            {Array.from({ length: maxValue + 1 }, (_, option) => (
                <ToggleDisc
                    key={option}
                    grows
                    role="radio"
                    label={String(option)}
                    accessibilityLabel={`${accessibilityLabel}, ${option}`}
                    isSelected={option === value}
                    onPress={() => onChange(option === value ? null : option)}
                />
            ))}
        </Row>
    );
}

// The negative margin keeps six targets 44 pt wide in a card on a 320 pt screen.
const styles = StyleSheet.create({ row: { marginHorizontal: -(spacing.xs + 1) } });
