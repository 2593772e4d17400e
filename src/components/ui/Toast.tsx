import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radii, spacing } from '../../../designs/tokens';
import { useIsVisible } from '../../hooks/useIsVisible';
import { Button } from './Button';
import { Icon } from './Icon';
import type { ToastOptions } from './overlayContexts';
import { Typography } from './Typography';
import { createStyleHook } from './useTheme';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 7_000;
/** Clears the tab bar, or a footer with two rows of buttons. */
const BOTTOM_OFFSET = 144;

interface ToastProps {
    options: ToastOptions;
    onDismiss: () => void;
}

export function Toast({ options, onDismiss }: ToastProps): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isVisible = useIsVisible();
    const { message, action } = options;
    const isError = options.tone === 'error';
    const durationMs = isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS;

    const handleTimeout = useEffectEvent(onDismiss);
    useEffect(() => {
        // Behind the lock, a message must neither be spoken nor expire unread.
        if (!isVisible) {
            return;
        }
        AccessibilityInfo.announceForAccessibility(options.message);
        const timeoutId = setTimeout(() => handleTimeout(), durationMs);
        return () => clearTimeout(timeoutId);
    }, [options, durationMs, isVisible]);

    return (
        <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
            <View
                testID="toast"
                style={[
                    styles.toast,
                    isError ? styles.error : styles.success,
                    !action && styles.inert,
                ]}
            >
                <Icon
                    name={isError ? 'alert-circle' : 'checkmark-circle'}
                    color={isError ? 'dangerText' : 'successText'}
                    size="lg"
                />
                <Typography role="alert" variant="captionMedium" style={styles.message}>
                    {message}
                </Typography>
                {action && (
                    <Button
                        variant="link"
                        isCompact
                        label={action.label}
                        onPress={() => {
                            onDismiss();
                            action.onPress();
                        }}
                    />
                )}
            </View>
        </KeyboardStickyView>
    );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
    container: {
        position: 'absolute',
        left: layout.gutter,
        right: layout.gutter,
        flexDirection: 'row',
        justifyContent: 'center',
        pointerEvents: 'box-none',
    },
    toast: {
        flexShrink: 1,
        maxWidth: layout.dialogMaxWidth,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.lg,
        borderWidth: 1,
        boxShadow: shadows.button,
    },
    success: { borderColor: colors.successText, backgroundColor: colors.successSurface },
    error: { borderColor: colors.dangerText, backgroundColor: colors.dangerSurface },
    inert: { pointerEvents: 'none' },
    message: { paddingVertical: spacing.md },
}));
