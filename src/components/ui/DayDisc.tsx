import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout, radii, spacing } from '../../../designs/tokens';
import type { CalendarDate } from '../../utils/dates';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { createStyleHook } from './useTheme';

const MAX_DOT_COUNT = 4;

interface DayDiscProps {
    date: CalendarDate;
    accessibilityLabel: string;
    isSelected: boolean;
    isToday: boolean;
    isDisabled?: boolean;
    dotCount?: number;
    onPress: () => void;
}

export function DayDisc({
    date,
    accessibilityLabel,
    isSelected,
    isToday,
    isDisabled = false,
    dotCount = 0,
    onPress,
}: DayDiscProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            aria-label={accessibilityLabel}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.target}
        >
            {/* On Android, a collapsed view that gains a background loses its border radius. */}
            <View
                collapsable={false}
                style={[styles.disc, isToday && styles.today, isSelected && styles.selected]}
            >
                <Typography
                    variant="bodyMedium"
                    color={isSelected ? 'primaryButtonText' : 'text'}
                    maxFontSizeMultiplier={1.4}
                >
                    {dayjs(date).date()}
                </Typography>
            </View>
            <View style={styles.dots}>
                {Array.from({ length: Math.min(dotCount, MAX_DOT_COUNT) }, (_, index) => (
                    <View key={index} style={styles.dot} />
                ))}
            </View>
        </Touchable>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    target: { alignSelf: 'stretch', alignItems: 'center' },
    disc: {
        width: layout.compactControlHeight,
        height: layout.compactControlHeight,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
    },
    today: { borderWidth: 1, borderColor: colors.accent },
    selected: { borderWidth: 0, backgroundColor: colors.primaryButton },
    dots: { height: spacing.sm, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
    dot: { width: 4, height: 4, borderRadius: radii.full, backgroundColor: colors.accent },
}));
