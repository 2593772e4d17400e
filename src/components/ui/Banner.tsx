import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radii, spacing } from '../../../designs/tokens';
import { useIsLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useTheme } from './useTheme';

const TONES = {
    warning: { surface: 'warningSurface', color: 'warningText', icon: 'warning-outline' },
    danger: { surface: 'dangerSurface', color: 'dangerText', icon: 'alert-circle-outline' },
    success: { surface: 'successSurface', color: 'successText', icon: 'checkmark-circle-outline' },
    accent: { surface: 'accentSurface', color: 'accentText', icon: 'flag-outline' },
    neutral: { surface: 'chip', color: 'text', icon: 'information-circle-outline' },
} as const;

export interface LabelledAction {
    label: string;
    onPress: () => void;
}

interface BannerProps {
    message: string;
    tone?: keyof typeof TONES;
    icon?: IconName;
    action?: LabelledAction;
}

export function Banner({ message, tone = 'warning', icon, action }: BannerProps): ReactNode {
    const { colors } = useTheme();
    const isLargeText = useIsLargeText();
    const { surface, color, icon: defaultIcon } = TONES[tone];
    return (
        <View
            style={[
                styles.banner,
                isLargeText && styles.wrapping,
                { backgroundColor: colors[surface] },
            ]}
        >
            <Icon name={icon ?? defaultIcon} color={color} />
            <Typography
                role={tone === 'danger' ? 'alert' : undefined}
                variant="captionMedium"
                color={color}
                style={styles.message}
            >
                {message}
            </Typography>
            {action && (
                <Touchable
                    aria-label={action.label}
                    onPress={action.onPress}
                    style={[styles.action, isLargeText && styles.fullWidthAction]}
                >
                    <Typography variant="captionStrong" color={color} align="right">
                        {action.label}
                    </Typography>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radii.sm,
    },
    wrapping: { flexWrap: 'wrap', rowGap: 0 },
    message: { flex: 1, paddingVertical: spacing.md },
    action: {
        minHeight: layout.touchTarget,
        minWidth: layout.touchTarget,
        maxWidth: '40%',
        justifyContent: 'center',
    },
    fullWidthAction: { width: '100%', maxWidth: '100%', paddingBottom: spacing.md },
});
