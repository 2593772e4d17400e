import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { layout, radii, spacing } from '../../../designs/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { createStyleHook } from './useTheme';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
    label: string;
    onPress: () => void;
    /** A selected checkbox or radio shows a check mark. */
    role?: 'button' | 'checkbox' | 'radio' | 'tab';
    isSelected?: boolean;
    icon?: IconName;
    /** Takes an equal share of its row, at full touch-target height. */
    grows?: boolean;
    accessibilityLabel?: string;
}

export function Chip({
    label,
    onPress,
    role = 'button',
    isSelected = false,
    icon,
    grows = false,
    accessibilityLabel = label,
    onLayout,
}: ChipProps): ReactNode {
    const styles = useStyles();
    const isCheckable = role === 'checkbox' || role === 'radio';
    const visibleIcon = isCheckable && isSelected ? 'checkmark' : icon;
    const color = isSelected ? 'accentText' : 'text';
    return (
        <Touchable
            role={role}
            aria-label={accessibilityLabel}
            aria-checked={isCheckable ? isSelected : undefined}
            aria-selected={role === 'tab' ? isSelected : undefined}
            onPress={onPress}
            onLayout={onLayout}
            style={[styles.target, grows && styles.growingTarget]}
        >
            <View
                style={[
                    styles.pill,
                    grows && styles.growingPill,
                    role === 'tab' && styles.tabPill,
                    isSelected && styles.selected,
                ]}
            >
                {visibleIcon && <Icon name={visibleIcon} color={color} size="sm" />}
                <Typography variant={grows ? 'bodyMedium' : 'captionMedium'} color={color}>
                    {label}
                </Typography>
            </View>
        </Touchable>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    target: {
        minHeight: layout.touchTarget,
        minWidth: layout.touchTarget,
        flexShrink: 1,
        justifyContent: 'center',
        paddingVertical: spacing.xs,
    },
    growingTarget: { flex: 1, paddingVertical: 0 },
    pill: {
        minHeight: layout.compactControlHeight,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radii.lg,
        borderWidth: 1,
        borderColor: 'transparent',
        backgroundColor: colors.chip,
    },
    growingPill: { minHeight: layout.touchTarget, paddingHorizontal: spacing.sm },
    tabPill: { paddingHorizontal: spacing.md },
    selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
