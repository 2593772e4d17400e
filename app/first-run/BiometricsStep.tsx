import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { Column } from '../../src/components/ui/Flex';
import { Illustration } from '../../src/components/ui/Illustration';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { Screen } from '../../src/components/ui/Screen';
import { useLock } from '../../src/features/app-lock/useLock';
import { useErrorHandler } from '../../src/hooks/useErrorHandler';

interface BiometricsStepProps {
    header: ReactNode;
    onSubmit: (allowsBiometrics: boolean) => void;
}

export function BiometricsStep({ header, onSubmit }: BiometricsStepProps): ReactNode {
    const { t } = useTranslation(['firstRun', 'lock']);
    const { verifyBiometrics } = useLock();
    const handleError = useErrorHandler(t('lock:checkFailed'));

    function enableBiometrics(): void {
        verifyBiometrics()
            .then((isMatch) => isMatch && onSubmit(true))
            .catch(handleError);
    }

    return (
        <Screen
            gradient="corner"
            width="form"
            header={header}
            footer={
                <>
                    <Button label={t('lock:useBiometrics')} onPress={enableBiometrics} />
                    <Button
                        variant="raised"
                        label={t('biometrics.skip')}
                        onPress={() => onSubmit(false)}
                    />
                </>
            }
        >
            <LargeHeader
                title={t('biometrics.title')}
                emphasis={t('biometrics.emphasis')}
                description={t('biometrics.description')}
            />
            <Column align="center" justify="center" style={{ flexGrow: 1 }}>
                <Illustration icon="finger-print-outline" />
            </Column>
            <Banner tone="neutral" message={t('biometrics.warning')} />
        </Screen>
    );
}
