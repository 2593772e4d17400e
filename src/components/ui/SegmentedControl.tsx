import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radii, spacing } from '../../../designs/tokens';
import type { Option } from './option';
import { RaisedSurface } from './RaisedSurface';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { createStyleHook } from './useTheme';

interface SegmentedControlProps<Value> {
    accessibilityLabel: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
    accessibilityLabel,
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>): ReactNode {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.segment}
                    >
                        {isSelected && (
                            <View style={styles.thumb}>
                                <RaisedSurface isThumb />
                            </View>
                        )}
                        <Typography
                            variant={isSelected ? 'captionStrong' : 'captionMedium'}
                            color={isSelected ? 'text' : 'textSecondary'}
                        >
                            {option.label}
                        </Typography>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        borderRadius: radii.lg,
        backgroundColor: colors.chip,
    },
    segment: {
        flexGrow: 1,
        minHeight: layout.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.sm,
    },
    thumb: { ...StyleSheet.absoluteFill, margin: spacing.xs },
}));
