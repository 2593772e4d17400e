import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { PasswordInput } from '../../../components/ui/PasswordInput';
import { ProgressCard } from '../../../components/ui/ProgressCard';
import { useWakeLockTask } from '../../../hooks/useWakeLockTask';
import { useLockoutCountdown } from '../../app-lock/useLockoutCountdown';
import { backupPasswordSchema } from '../../backup-key/backupPasswordSchema';
import type { PasswordChallenge } from '../passwordChallenge';

interface PasswordChallengeCardProps {
    challenge: PasswordChallenge;
    onAccepted: () => void;
}

export function PasswordChallengeCard({
    challenge,
    onAccepted,
}: PasswordChallengeCardProps): ReactNode {
    const { t } = useTranslation(['passcodeReset', 'backup', 'lock']);
    const { state, startTask, cancelTask } = useWakeLockTask();
    const { remainingTime, refreshCountdown } = useLockoutCountdown(challenge.attemptLimiter);
    const form = useForm({
        resolver: zodResolver(backupPasswordSchema),
        defaultValues: { password: '' },
    });
    const isLockedOut = remainingTime !== null;

    function verifyPassword({ password }: { password: string }): void {
        startTask(async (reportProgress) => {
            const result = await challenge.verifyPassword(password, reportProgress);
            refreshCountdown();
            if (result === 'accepted') {
                onAccepted();
            }
            if (result === 'rejected') {
                form.setError('password', { message: t('wrongPassword') });
            }
        });
    }
    const submitForm = (): void => void form.handleSubmit(verifyPassword)();

    if (state.status === 'running') {
        return (
            <ProgressCard
                title={t('backup:password.checking')}
                message={t('backup:password.slowDescription')}
                fraction={state.fraction}
                onCancel={cancelTask}
            />
        );
    }
    return (
        <Card gap="lg">
            <PasswordInput
                form={form}
                name="password"
                label={t('backup:password.label')}
                enterKeyHint="go"
                onSubmitEditing={submitForm}
            />
            {isLockedOut && (
                <Banner tone="danger" message={t('lock:lockedOut', { remainingTime })} />
            )}
            {state.status === 'failed' && <Banner tone="danger" message={t('lock:checkFailed')} />}
            <Button label={t('submit')} isDisabled={isLockedOut} onPress={submitForm} />
        </Card>
    );
}
