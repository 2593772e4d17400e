import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { layout, radii, spacing } from '../../../designs/tokens';
import { textStyles } from '../../../designs/typography';
import { useLiveRegionAnnouncement } from '../../hooks/useLiveRegionAnnouncement';
import { Column, Row } from './Flex';
import { useFontScale } from './fontScale';
import { Icon } from './Icon';
import { Typography } from './Typography';
import { createStyleHook } from './useTheme';

export interface FieldFrameProps {
    label: string;
    /** For a control whose label is already visible beside it. */
    isLabelHidden?: boolean;
    hint?: string;
    error?: string;
    containerStyle?: StyleProp<ViewStyle>;
}

export function FieldError({ message }: { message: string }): ReactNode {
    const lineHeight = textStyles.caption.lineHeight * useFontScale();
    useLiveRegionAnnouncement(message);
    return (
        <Row gap="xs" align="flex-start">
            <Row style={{ height: lineHeight }}>
                <Icon name="alert-circle" color="dangerText" size="sm" />
            </Row>
            <Typography
                role="alert"
                accessibilityLiveRegion="polite"
                variant="caption"
                color="dangerText"
            >
                {message}
            </Typography>
        </Row>
    );
}

/** The label above a form control, and its hint or error below. */
export function FieldFrame({
    label,
    isLabelHidden = false,
    hint,
    error,
    containerStyle,
    children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
    return (
        <Column gap="xs" style={containerStyle}>
            {!isLabelHidden && (
                <Typography variant="caption" color="textSecondary">
                    {label}
                </Typography>
            )}
            {children}
            {error !== undefined && <FieldError message={error} />}
            {error === undefined && hint !== undefined && (
                <Typography variant="footnote" color="textSecondary">
                    {hint}
                </Typography>
            )}
        </Column>
    );
}

export const useFieldBoxStyles = createStyleHook(({ colors }) => ({
    box: {
        minHeight: layout.touchTarget,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.md,
        borderRadius: radii.sm,
        borderWidth: 1,
        borderColor: colors.fieldBorder,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    invalid: { borderColor: colors.dangerText, boxShadow: `0 0 0 1px ${colors.dangerText}` },
}));
