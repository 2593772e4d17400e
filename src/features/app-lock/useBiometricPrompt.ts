import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useServices } from '../../services/ServicesContext';
import { MIN_ACTIVE_DURATION_MS } from './idleTimeout';
import { useCanUseBiometrics, useLock } from './useLock';

interface BiometricPromptOptions {
    onMatch: () => void;
    /** Prompts once without a tap. The prompt itself deactivates the app, so it never repeats. */
    isAutomatic: boolean;
}

/** Returns a function that shows the prompt, or undefined if biometrics cannot be used. */
export function useBiometricPrompt({
    onMatch,
    isAutomatic,
}: BiometricPromptOptions): (() => void) | undefined {
    const { t } = useTranslation('lock');
    const { appLifecycle } = useServices();
    const { verifyBiometrics } = useLock();
    const canUseBiometrics = useCanUseBiometrics();
    const handleError = useErrorHandler(t('checkFailed'));
    const lifecycleState = useSyncExternalStore(appLifecycle.addListener, appLifecycle.getState);
    const statusRef = useRef<'unprompted' | 'prompting' | 'prompted'>('unprompted');

    function promptBiometrics(): void {
        if (statusRef.current === 'prompting') {
            return;
        }
        statusRef.current = 'prompting';
        verifyBiometrics()
            .then((isMatch) => isMatch && onMatch())
            .catch(handleError)
            .finally(() => (statusRef.current = 'prompted'));
    }

    const promptOnce = useEffectEvent(() => {
        if (statusRef.current === 'unprompted') {
            promptBiometrics();
        }
    });
    useEffect(() => {
        if (!isAutomatic || !canUseBiometrics || lifecycleState !== 'active') {
            return;
        }
        const timeoutId = setTimeout(() => promptOnce(), MIN_ACTIVE_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [canUseBiometrics, isAutomatic, lifecycleState]);

    return canUseBiometrics ? promptBiometrics : undefined;
}
