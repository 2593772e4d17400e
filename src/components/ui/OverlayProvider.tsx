import { PortalProvider } from '@gorhom/portal';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmationDialog } from './ConfirmationDialog';
import {
    OverlayContext,
    type ConfirmationOptions,
    type OverlayControls,
    type ToastOptions,
} from './overlayContexts';
import { Toast } from './Toast';

interface PendingConfirmation {
    options: ConfirmationOptions;
    resolve: (isConfirmed: boolean) => void;
}

/** Hosts sheets, dialogs and toasts in the React tree, so that the lock hides them too. */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
    const [toast, setToast] = useState<ToastOptions | null>(null);
    const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);
    const [modalCount, setModalCount] = useState(0);

    const controls = useMemo<OverlayControls>(
        () => ({
            showToast: setToast,
            requestConfirmation: (options) =>
                new Promise((resolve) => setConfirmation({ options, resolve })),
            registerModal() {
                setModalCount((count) => count + 1);
                return () => setModalCount((count) => count - 1);
            },
        }),
        [],
    );

    return (
        <OverlayContext value={controls}>
            <View collapsable={false} style={styles.container}>
                <PortalProvider>
                    <View
                        collapsable={false}
                        importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
                        style={styles.container}
                    >
                        {children}
                    </View>
                    {confirmation && (
                        <ConfirmationDialog
                            {...confirmation.options}
                            onResult={(isConfirmed) => {
                                setConfirmation(null);
                                confirmation.resolve(isConfirmed);
                            }}
                        />
                    )}
                </PortalProvider>
            </View>
            {toast && <Toast options={toast} onDismiss={() => setToast(null)} />}
        </OverlayContext>
    );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
