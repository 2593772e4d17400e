import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../../designs/tokens';
import { Column, Row } from './Flex';
import { useIsLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { createStyleHook } from './useTheme';

export const LIST_ROW_MIN_HEIGHT = 56;

interface ListRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    leading?: ReactNode;
    /** Rendered outside the pressable area, so it may contain controls. */
    trailing?: ReactNode;
    /** Defaults to a chevron in a pressable row without `trailing`. */
    trailingIcon?: IconName | null;
    onPress?: () => void;
    isSelected?: boolean;
    isDestructive?: boolean;
    /** Defaults to "title, subtitle". */
    accessibilityLabel?: string;
}

export function ListRow({
    title,
    subtitle,
    icon,
    leading,
    trailing,
    onPress,
    trailingIcon = onPress && !trailing ? 'chevron-forward' : null,
    isSelected = false,
    isDestructive = false,
    accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
}: ListRowProps): ReactNode {
    const styles = useStyles();
    const subtitleLineCount = useIsLargeText() ? 4 : 2;
    const defaultColor = isSelected ? 'accentText' : 'text';
    const color = isDestructive ? 'dangerText' : defaultColor;
    const content = (
        <>
            {isSelected && <View style={styles.selection} />}
            {leading}
            {icon && <Icon name={icon} color={color} size="lg" />}
            <Column flex={1}>
                <Typography variant={icon ? 'bodyMedium' : 'bodyStrong'} color={color}>
                    {title}
                </Typography>
                {Boolean(subtitle) && (
                    <Typography
                        variant="caption"
                        color="textSecondary"
                        numberOfLines={subtitleLineCount}
                    >
                        {subtitle}
                    </Typography>
                )}
            </Column>
            {trailingIcon && <Icon name={trailingIcon} color="textSecondary" size="sm" />}
        </>
    );
    return (
        <Row gap="sm">
            {onPress ? (
                <Touchable
                    aria-label={accessibilityLabel}
                    accessibilityState={{ selected: isSelected }}
                    onPress={onPress}
                    style={styles.content}
                >
                    {content}
                </Touchable>
            ) : (
                <View style={styles.content}>{content}</View>
            )}
            {trailing}
        </Row>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    content: {
        flex: 1,
        minHeight: LIST_ROW_MIN_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    selection: {
        position: 'absolute',
        top: spacing.xs,
        bottom: spacing.xs,
        left: -spacing.sm,
        right: -spacing.sm,
        borderRadius: radii.md,
        backgroundColor: colors.accentSurface,
    },
}));
