import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { HideableView } from '../../src/components/ui/HideableView';
import type { KioskSession } from '../../src/features/forms/kioskSession';
import { useEndKioskSession } from '../../src/features/forms/useKioskSession';
import { useHardwareBack } from '../../src/hooks/useHardwareBack';
import { UnsavedInputContext, useDiscardConfirmation } from '../../src/hooks/useUnsavedInput';
import { AuthenticationScreen } from '../lock/AuthenticationScreen';
import { HandBackScreen } from './HandBackScreen';
import { KioskFlow } from './KioskFlow';

interface KioskRootProps {
    /** Undefined if the stored session could not be read. */
    session: KioskSession | undefined;
    onEnded: () => void;
}

/** Kiosk mode has no navigator, and so no history or route. Authentication is its only exit. */
export function KioskRoot({ session, onEnded }: KioskRootProps): ReactNode {
    const { t } = useTranslation('kiosk');
    const [isAuthenticating, setIsAuthenticating] = useState(false);
    const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
    const runAfterConfirmation = useDiscardConfirmation(hasUnsavedInput);
    const endSession = useEndKioskSession(onEnded);

    function requestExit(): void {
        Keyboard.dismiss();
        setIsAuthenticating(true);
    }

    const cancelExit = (): void => setIsAuthenticating(false);
    useHardwareBack(cancelExit);

    return (
        <>
            <HideableView isHidden={isAuthenticating}>
                <UnsavedInputContext value={setHasUnsavedInput}>
                    {session ? (
                        <KioskFlow session={session} onExitRequest={requestExit} />
                    ) : (
                        <HandBackScreen outcome="failed" onExitRequest={requestExit} />
                    )}
                </UnsavedInputContext>
            </HideableView>
            {isAuthenticating && (
                <AuthenticationScreen
                    prompt={t('exit.prompt')}
                    onAuthenticated={() => runAfterConfirmation(endSession.mutate)}
                    onBack={cancelExit}
                />
            )}
        </>
    );
}
