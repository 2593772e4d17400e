import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';

import { HideableView } from '../../src/components/ui/HideableView';
import { OverlayProvider } from '../../src/components/ui/OverlayProvider';
import { watchIdleTimeout } from '../../src/features/app-lock/idleTimeout';
import { useLock } from '../../src/features/app-lock/useLock';
import { usePreference } from '../../src/features/preferences/usePreferences';
import { useHardwareBack } from '../../src/hooks/useHardwareBack';
import { VisibilityContext } from '../../src/hooks/useIsVisible';
import { useServices } from '../../src/services/ServicesContext';
import { AuthenticationScreen } from './AuthenticationScreen';

/** Mounts `children` at the first unlock. A later lock hides them and keeps their state. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
    const { t } = useTranslation('lock');
    const services = useServices();
    const { isLocked, lockApp, unlockApp } = useLock();
    const idleTimeoutSeconds = usePreference('idleTimeoutSeconds');
    const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
    const [timeoutCount, setTimeoutCount] = useState(0);

    useEffect(
        () =>
            watchIdleTimeout(services, idleTimeoutSeconds * 1000, () => {
                Keyboard.dismiss();
                lockApp();
                setTimeoutCount((count) => count + 1);
            }),
        [services, idleTimeoutSeconds, lockApp],
    );

    // Otherwise the hidden navigator would receive the event and pop a screen.
    useHardwareBack(() => BackHandler.exitApp(), isLocked);

    return (
        <>
            <HideableView isHidden={isLocked}>
                <VisibilityContext value={!isLocked}>
                    {hasBeenUnlocked && children}
                </VisibilityContext>
            </HideableView>
            {isLocked && (
                <OverlayProvider>
                    <AuthenticationScreen
                        // Remounting ends a passcode reset that was verified and then abandoned.
                        key={timeoutCount}
                        prompt={t('enterPasscode')}
                        onAuthenticated={() => {
                            setHasBeenUnlocked(true);
                            unlockApp();
                        }}
                    />
                </OverlayProvider>
            )}
        </>
    );
}
