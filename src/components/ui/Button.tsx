import type { ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../../designs/theme';
import { layout, radii, spacing } from '../../../designs/tokens';
import { Delayed } from './Delayed';
import { Icon, type IconName } from './Icon';
import { RaisedSurface } from './RaisedSurface';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { createStyleHook, useTheme } from './useTheme';

const LABEL_COLORS = {
    primary: 'primaryButtonText',
    danger: 'primaryButtonText',
    raised: 'text',
    subtle: 'text',
    accent: 'accentText',
    link: 'accentText',
    dangerLink: 'dangerText',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
    label: string;
    onPress: () => void;
    /** Use `primary` once per screen. */
    variant?: keyof typeof LABEL_COLORS;
    icon?: IconName;
    isCompact?: boolean;
    isDisabled?: boolean;
    isLoading?: boolean;
    /** Takes the remaining width of a row. */
    grows?: boolean;
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isCompact = false,
    isDisabled = false,
    isLoading = false,
    grows = false,
    accessibilityLabel = label,
    style,
}: ButtonProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const color = LABEL_COLORS[variant];
    const textSize = isCompact ? 'caption' : 'body';
    const textWeight = variant === 'link' || variant === 'dangerLink' ? 'Strong' : 'Medium';
    const iconElement = icon && <Icon name={icon} color={color} size={isCompact ? 'sm' : 'md'} />;

    return (
        <Touchable
            aria-label={accessibilityLabel}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={onPress}
            style={[styles.target, grows && styles.growing, style]}
        >
            {/* On Android, a collapsed view that gains a background loses its border radius. */}
            <View
                collapsable={false}
                style={[styles.pill, isCompact && styles.compactPill, styles[variant]]}
            >
                {variant === 'raised' && <RaisedSurface />}
                {isLoading ? (
                    <Delayed fallback={iconElement}>
                        <ActivityIndicator aria-hidden color={colors[color]} />
                    </Delayed>
                ) : (
                    iconElement
                )}
                <Typography variant={`${textSize}${textWeight}`} color={color} align="center">
                    {label}
                </Typography>
            </View>
        </Touchable>
    );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
    target: {
        minHeight: layout.touchTarget,
        minWidth: layout.touchTarget,
        maxWidth: '100%',
        justifyContent: 'center',
    },
    growing: { flexGrow: 1, flexShrink: 1 },
    pill: {
        minHeight: layout.buttonHeight,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg + spacing.xs,
        paddingVertical: spacing.sm,
        borderRadius: radii.full,
    },
    compactPill: {
        minHeight: layout.compactControlHeight,
        marginVertical: spacing.xs,
        paddingHorizontal: spacing.lg,
    },
    primary: { backgroundColor: colors.primaryButton, boxShadow: shadows.button },
    danger: { backgroundColor: colors.dangerButton },
    raised: {},
    subtle: { backgroundColor: colors.chip },
    accent: { backgroundColor: colors.accentSurface, borderWidth: 1, borderColor: colors.accent },
    link: { minHeight: 0, paddingHorizontal: 0 },
    dangerLink: { minHeight: 0, paddingHorizontal: 0 },
}));
