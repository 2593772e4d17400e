import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../designs/tokens';
import { Button } from '../../src/components/ui/Button';
import { Column } from '../../src/components/ui/Flex';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { Typography } from '../../src/components/ui/Typography';
import { PasscodeIndicator } from '../../src/features/app-lock/components/PasscodeIndicator';
import { PasscodeKeypad } from '../../src/features/app-lock/components/PasscodeKeypad';
import { useBiometricPrompt } from '../../src/features/app-lock/useBiometricPrompt';
import { usePasscodeEntry } from '../../src/features/app-lock/usePasscodeEntry';
import { useIsVisible } from '../../src/hooks/useIsVisible';
import { Wordmark } from '../startup/Wordmark';
import { PasscodeResetFlow } from './PasscodeResetFlow';

interface AuthenticationScreenProps {
    prompt: string;
    onAuthenticated: () => void;
    onBack?: () => void;
}

/** Biometrics with passcode fallback. Every instance shares one lockout. */
export function AuthenticationScreen({
    prompt,
    onAuthenticated,
    onBack,
}: AuthenticationScreenProps): ReactNode {
    const { t } = useTranslation('lock');
    const [isResetting, setIsResetting] = useState(false);
    const entry = usePasscodeEntry(onAuthenticated);
    const promptBiometrics = useBiometricPrompt({
        onMatch: onAuthenticated,
        isAutomatic: useIsVisible(),
    });

    if (isResetting) {
        return <PasscodeResetFlow onBack={() => setIsResetting(false)} onReset={onAuthenticated} />;
    }
    return (
        <Screen gradient="corner" width="full" header={onBack && <ScreenHeader onBack={onBack} />}>
            <Column
                justify="center"
                gap="xxl"
                style={[styles.content, !onBack && styles.withoutHeader]}
            >
                <Column gap="xs">
                    <Wordmark />
                    <Typography color="textSecondary" align="center">
                        {prompt}
                    </Typography>
                </Column>
                <Column>
                    <PasscodeIndicator
                        enteredCount={entry.digits.length}
                        totalCount={entry.digitCount}
                        error={entry.error}
                    />
                    <PasscodeKeypad
                        digits={entry.digits}
                        onChange={entry.changeDigits}
                        onBiometricsPress={promptBiometrics}
                        areDigitsDisabled={entry.isLockedOut}
                    />
                </Column>
                <Button
                    variant="link"
                    label={t('forgotPasscode')}
                    onPress={() => setIsResetting(true)}
                />
            </Column>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    withoutHeader: { paddingTop: spacing.lg },
});
