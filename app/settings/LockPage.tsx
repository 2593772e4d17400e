import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../src/components/ui/ListRow';
import { OptionList } from '../../src/components/ui/OptionList';
import { useToast } from '../../src/components/ui/overlayContexts';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Screen } from '../../src/components/ui/Screen';
import { SectionLabel } from '../../src/components/ui/SectionLabel';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import {
    useCanUseBiometrics,
    useIsBiometricsAvailable,
    useLock,
} from '../../src/features/app-lock/useLock';
import { IDLE_TIMEOUT_OPTIONS_SECONDS } from '../../src/features/preferences/preferences';
import { usePreference, useUpdatePreferences } from '../../src/features/preferences/usePreferences';
import { useErrorHandler } from '../../src/hooks/useErrorHandler';
import { useHardwareBack } from '../../src/hooks/useHardwareBack';
import { i18n } from '../../src/i18n/i18n';
import { AuthenticationGate } from '../lock/AuthenticationGate';
import { AuthenticationScreen } from '../lock/AuthenticationScreen';
import { SetPasscodeScreen } from '../lock/SetPasscodeScreen';
import { StackHeader } from '../navigation/StackHeader';

const IDLE_TIMEOUT_OPTIONS = IDLE_TIMEOUT_OPTIONS_SECONDS.map((secondCount) => ({
    value: secondCount,
    label:
        secondCount < 60
            ? i18n.t('settings:lock.seconds', { count: secondCount })
            : i18n.t('settings:lock.minutes', { count: secondCount / 60 }),
}));

export function LockPage(): ReactNode {
    const { t } = useTranslation(['settings', 'lock', 'common']);
    const showToast = useToast();
    const handleError = useErrorHandler(t('common:saveFailed'));
    const { lockApp, setAllowsBiometrics } = useLock();
    const isBiometricsAvailable = useIsBiometricsAvailable();
    const canUseBiometrics = useCanUseBiometrics();
    const idleTimeoutSeconds = usePreference('idleTimeoutSeconds');
    const updatePreferences = useUpdatePreferences();
    const [flow, setFlow] = useState<'changePasscode' | 'enableBiometrics' | null>(null);

    const closeFlow = (): void => setFlow(null);
    useHardwareBack(closeFlow, flow !== null);

    if (flow === 'changePasscode') {
        return (
            <AuthenticationGate onBack={closeFlow}>
                <SetPasscodeScreen
                    onBack={closeFlow}
                    onSaved={() => {
                        closeFlow();
                        showToast({ message: t('lock:passcodeChanged') });
                    }}
                />
            </AuthenticationGate>
        );
    }
    // Biometrics can reset the passcode, so enabling them requires it.
    if (flow === 'enableBiometrics') {
        return (
            <AuthenticationScreen
                prompt={t('lock:confirmIdentity')}
                onBack={closeFlow}
                onAuthenticated={() => {
                    closeFlow();
                    setAllowsBiometrics(true).catch(handleError);
                }}
            />
        );
    }
    return (
        <Screen width="form" header={<StackHeader title={t('lock.title')} />}>
            <RowGroup>
                <ListRow
                    icon="keypad-outline"
                    title={t('lock.changePasscode')}
                    onPress={() => setFlow('changePasscode')}
                />
                <ListRow icon="lock-closed-outline" title={t('lock.lockNow')} onPress={lockApp} />
                <SwitchRow
                    title={t('lock.biometrics')}
                    subtitle={t(
                        isBiometricsAvailable
                            ? 'lock.biometricsDescription'
                            : 'lock.biometricsUnavailable',
                    )}
                    isOn={canUseBiometrics}
                    isDisabled={!isBiometricsAvailable}
                    onChange={(isOn) =>
                        isOn
                            ? setFlow('enableBiometrics')
                            : void setAllowsBiometrics(false).catch(handleError)
                    }
                />
            </RowGroup>
            <SectionLabel text={t('lock.idleTimeout')} />
            <OptionList
                accessibilityLabel={t('lock.idleTimeout')}
                options={IDLE_TIMEOUT_OPTIONS}
                value={idleTimeoutSeconds}
                onChange={(value) => updatePreferences({ idleTimeoutSeconds: value })}
            />
        </Screen>
    );
}
