import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsVisible } from './useIsVisible';

/** Consumes Android's back button while visible. The most recently enabled handler wins. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
    const handleBack = useEffectEvent(onBack);
    const isVisible = useIsVisible();
    useEffect(() => {
        if (!isEnabled || !isVisible || Platform.OS !== 'android') {
            return;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, [isEnabled, isVisible]);
}
