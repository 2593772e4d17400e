import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { Screen } from '../../src/components/ui/Screen';
import { StepHeader } from '../../src/components/ui/StepHeader';
import { NewPasscodeForm } from '../../src/features/app-lock/components/NewPasscodeForm';
import { useIsBiometricsAvailable, useLock } from '../../src/features/app-lock/useLock';
import { setUpPractice } from '../../src/features/practice-setup/setUpPractice';
import { practiceProfileSchema, type PracticeProfile } from '../../src/features/practice/practice';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useHardwareBack } from '../../src/hooks/useHardwareBack';
import { DisclaimerCards } from '../settings/DisclaimerCards';
import { BiometricsStep } from './BiometricsStep';
import { ProfileStep } from './ProfileStep';

const STEPS = ['identity', 'profession', 'format', 'passcode', 'biometrics', 'disclaimer'] as const;

const INITIAL_PROFILE: PracticeProfile = {
    name: '',
    practitionerName: '',
    credentials: '',
    profession: 'massage',
    defaultFormat: 'SOAP',
};

/** Nothing is stored until the last step. */
export function SetupSteps({ onExit }: { onExit: () => void }): ReactNode {
    const { t } = useTranslation('firstRun');
    const lock = useLock();
    const isBiometricsAvailable = useIsBiometricsAvailable();
    const [stepIndex, setStepIndex] = useState(0);
    const [passcode, setPasscode] = useState('');
    const [allowsBiometrics, setAllowsBiometrics] = useState(false);
    const form = useForm({
        resolver: zodResolver(practiceProfileSchema),
        defaultValues: INITIAL_PROFILE,
    });

    const finishMutation = useDataMutation(
        async (context) => {
            // The practice row ends first run, so the passcode must exist before it.
            await lock.setPasscode(passcode, allowsBiometrics);
            await setUpPractice(context, practiceProfileSchema.parse(form.getValues()));
        },
        { errorMessage: t('saveFailed'), onSuccess: lock.unlockApp },
    );

    const steps = STEPS.filter((step) => step !== 'biometrics' || isBiometricsAvailable);
    const step = steps[stepIndex] ?? 'disclaimer';
    const showNextStep = (): void => setStepIndex(stepIndex + 1);
    const showPreviousStep = (): void => (stepIndex === 0 ? onExit() : setStepIndex(stepIndex - 1));
    useHardwareBack(showPreviousStep);

    const header = (
        <StepHeader stepNumber={stepIndex + 1} stepCount={steps.length} onBack={showPreviousStep} />
    );

    switch (step) {
        case 'passcode':
            return (
                <NewPasscodeForm
                    header={header}
                    onSubmit={(enteredPasscode) => {
                        setPasscode(enteredPasscode);
                        showNextStep();
                    }}
                />
            );
        case 'biometrics':
            return (
                <BiometricsStep
                    header={header}
                    onSubmit={(isAllowed) => {
                        setAllowsBiometrics(isAllowed);
                        showNextStep();
                    }}
                />
            );
        case 'disclaimer':
            return (
                <Screen
                    gradient="corner"
                    width="form"
                    header={header}
                    footer={
                        <Button
                            label={t('disclaimer.finish')}
                            isLoading={finishMutation.isPending}
                            onPress={finishMutation.mutate}
                        />
                    }
                >
                    <LargeHeader
                        title={t('disclaimer.title')}
                        emphasis={t('disclaimer.emphasis')}
                    />
                    <DisclaimerCards />
                </Screen>
            );
        default:
            return <ProfileStep step={step} header={header} form={form} onSubmit={showNextStep} />;
    }
}
