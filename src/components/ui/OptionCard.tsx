import type { ReactNode } from 'react';

import { radii, spacing } from '../../../designs/tokens';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { createStyleHook } from './useTheme';

const INDICATOR_ICONS = {
    radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
    checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionCardProps {
    label: string;
    description?: string;
    icon?: IconName;
    role?: keyof typeof INDICATOR_ICONS;
    isSelected: boolean;
    /** Set it inside a Card, which has the same background as the default. */
    isNested?: boolean;
    onPress: () => void;
}

export function OptionCard({
    label,
    description,
    icon,
    role = 'radio',
    isSelected,
    isNested = false,
    onPress,
}: OptionCardProps): ReactNode {
    const styles = useStyles();
    const color = isSelected ? 'accentText' : 'text';
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={isSelected}
            accessibilityHint={description}
            onPress={onPress}
            style={[styles.card, isNested && styles.nested, isSelected && styles.selected]}
        >
            {icon && <Icon name={icon} color={color} size="lg" />}
            <Column flex={1}>
                <Typography variant="bodyStrong" color={color}>
                    {label}
                </Typography>
                {description !== undefined && (
                    <Typography variant="caption" color="textSecondary">
                        {description}
                    </Typography>
                )}
            </Column>
            <Icon
                name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
                color={isSelected ? 'accent' : 'fieldBorder'}
                size="lg"
            />
        </Touchable>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.card,
    },
    nested: {
        paddingVertical: spacing.md,
        borderColor: 'transparent',
        backgroundColor: colors.chip,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
