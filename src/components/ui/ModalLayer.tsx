import { Portal } from '@gorhom/portal';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useOverlayControls } from './overlayContexts';
import { createStyleHook } from './useTheme';

interface ModalLayerProps extends PropsWithChildren {
    accessibilityLabel: string;
    onClose: () => void;
}

/** The portal, scrim, keyboard avoidance and dismissal that sheets and dialogs share. */
export function ModalLayer({ accessibilityLabel, onClose, children }: ModalLayerProps): ReactNode {
    const styles = useStyles();
    const { registerModal } = useOverlayControls();

    useHardwareBack(onClose);
    useEffect(() => {
        Keyboard.dismiss();
        return registerModal();
    }, [registerModal]);

    return (
        <Portal>
            <View
                role="dialog"
                aria-modal
                // A native View ignores aria-modal.
                accessibilityViewIsModal
                aria-label={accessibilityLabel}
                onAccessibilityEscape={onClose}
                style={styles.scrim}
            >
                <KeyboardAvoidingView behavior="padding" style={styles.container}>
                    <View style={styles.container}>
                        <Pressable
                            aria-hidden
                            tabIndex={-1}
                            onPress={onClose}
                            style={StyleSheet.absoluteFill}
                        />
                        {children}
                    </View>
                </KeyboardAvoidingView>
            </View>
        </Portal>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    container: { flex: 1, justifyContent: 'center' },
}));
