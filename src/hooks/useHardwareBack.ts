import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsVisible } from './useIsVisible';

/** Consumes Android's back button while visible. The most recently enabled handler wins. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
    const isVisible = useIsVisible();
    // A hidden handler stays subscribed. Resubscribing would put a screen's ahead of its sheet's.
    const handleBack = useEffectEvent(() => {
        if (isVisible) {
            onBack();
        }
        return isVisible;
    });
    useEffect(() => {
        if (!isEnabled || Platform.OS !== 'android') {
            return;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
        return () => subscription.remove();
    }, [isEnabled]);
}
