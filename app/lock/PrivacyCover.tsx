import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../src/services/ServicesContext';
import { WordmarkScreen } from '../startup/Wordmark';

/** Keeps records out of the app switcher's snapshot. */
export function PrivacyCover(): ReactNode {
    const { appLifecycle, crashReporter, screenPrivacy } = useServices();
    const isActive =
        useSyncExternalStore(appLifecycle.addListener, appLifecycle.getState) === 'active';

    useEffect(() => {
        if (isActive) {
            screenPrivacy
                .enableProtection()
                .catch((error: unknown) => crashReporter.capture(error));
        }
    }, [crashReporter, isActive, screenPrivacy]);

    return (
        !isActive && (
            <View style={StyleSheet.absoluteFill}>
                <WordmarkScreen />
            </View>
        )
    );
}
