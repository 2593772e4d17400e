import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { radii, spacing, type SpacingName } from '../../../designs/tokens';
import { Row } from './Flex';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { createStyleHook } from './useTheme';

interface CardProps extends PropsWithChildren, Pick<ViewProps, 'onLayout'> {
    /** An uppercase label in the first row. */
    label?: string;
    /** Rendered opposite `label`. */
    accessory?: ReactNode;
    /** A pressable card must contain no other control. */
    onPress?: () => void;
    accessibilityLabel?: string;
    gap?: SpacingName;
    style?: StyleProp<ViewStyle>;
}

export function Card({
    label,
    accessory,
    onPress,
    accessibilityLabel,
    gap = 'sm',
    style,
    onLayout,
    children,
}: CardProps): ReactNode {
    const styles = useStyles();
    const containerProps = { onLayout, style: [styles.card, { gap: spacing[gap] }, style] };
    const content = (
        <>
            {label !== undefined && (
                <Row justify="space-between" gap="sm" wraps>
                    <Typography variant="label" color="textSecondary">
                        {label}
                    </Typography>
                    {accessory}
                </Row>
            )}
            {children}
        </>
    );
    return onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} {...containerProps}>
            {content}
        </Touchable>
    ) : (
        <View {...containerProps}>{content}</View>
    );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
    card: {
        padding: spacing.lg,
        borderRadius: radii.lg,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.card,
        boxShadow: shadows.card,
    },
}));
