import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { ListRow } from '../../src/components/ui/ListRow';
import { QueryView } from '../../src/components/ui/QueryView';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useBiometricPrompt } from '../../src/features/app-lock/useBiometricPrompt';
import { useLock } from '../../src/features/app-lock/useLock';
import { PasswordChallengeCard } from '../../src/features/passcode-reset/components/PasswordChallengeCard';
import { loadPasswordChallenge } from '../../src/features/passcode-reset/passwordChallenge';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useHardwareBack } from '../../src/hooks/useHardwareBack';
import { SetPasscodeScreen } from './SetPasscodeScreen';

interface PasscodeResetFlowProps {
    onBack: () => void;
    onReset: () => void;
}

export function PasscodeResetFlow({ onBack, onReset }: PasscodeResetFlowProps): ReactNode {
    const { t } = useTranslation(['passcodeReset', 'lock']);
    const [isVerified, setIsVerified] = useState(false);
    const promptBiometrics = useBiometricPrompt({
        onMatch: () => setIsVerified(true),
        isAutomatic: false,
    });
    const { backupPasswordLimiter } = useLock();
    const challengeQuery = useDataQuery(['passwordChallenge'], (context) =>
        loadPasswordChallenge(context, backupPasswordLimiter),
    );
    useHardwareBack(onBack);

    if (isVerified) {
        return <SetPasscodeScreen onSaved={onReset} onBack={onBack} />;
    }
    return (
        <Screen gradient="corner" width="form" header={<ScreenHeader onBack={onBack} />}>
            <LargeHeader
                title={t('title')}
                emphasis={t('emphasis')}
                description={t('description')}
            />
            {promptBiometrics && (
                <RowGroup>
                    <ListRow
                        icon="finger-print-outline"
                        title={t('lock:useBiometrics')}
                        onPress={promptBiometrics}
                    />
                </RowGroup>
            )}
            <QueryView query={challengeQuery}>
                {(challenge) =>
                    challenge === null ? (
                        !promptBiometrics && <Banner message={t('noMethod')} />
                    ) : (
                        <PasswordChallengeCard
                            challenge={challenge}
                            onAccepted={() => setIsVerified(true)}
                        />
                    )
                }
            </QueryView>
        </Screen>
    );
}
