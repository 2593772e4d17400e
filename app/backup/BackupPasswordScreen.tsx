import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { HelpText } from '../../src/components/ui/HelpText';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { useToast } from '../../src/components/ui/overlayContexts';
import { PasswordInput } from '../../src/components/ui/PasswordInput';
import { TaskScreen } from '../../src/components/ui/TaskScreen';
import { setBackupPassword } from '../../src/features/backup-key/backupKeyStore';
import { newBackupPasswordSchema } from '../../src/features/backup-key/backupPasswordSchema';
import { useDataContext } from '../../src/hooks/useDataContext';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';
import { useWakeLockTask } from '../../src/hooks/useWakeLockTask';
import { AuthenticationGate } from '../lock/AuthenticationGate';
import type { StackScreenProps } from '../navigation/routes';
import { StackHeader } from '../navigation/StackHeader';

function BackupPasswordForm({ navigation, route }: StackScreenProps<'BackupPassword'>): ReactNode {
    const { t } = useTranslation('backup', { keyPrefix: 'password' });
    const context = useDataContext();
    const queryClient = useQueryClient();
    const showToast = useToast();
    const task = useWakeLockTask();
    const form = useForm({
        resolver: zodResolver(newBackupPasswordSchema),
        defaultValues: { password: '', repeatedPassword: '' },
    });
    const { disableGuard } = useDiscardGuard(form.formState.isDirty);

    function savePassword({ password }: { password: string }): void {
        task.startTask(async (reportProgress) => {
            await setBackupPassword(context, password, reportProgress);
            await queryClient.invalidateQueries();
            showToast({ message: t('saved') });
            disableGuard();
            navigation.goBack();
        });
    }
    const submitForm = (): void => void form.handleSubmit(savePassword)();

    return (
        <TaskScreen
            task={task}
            header={<StackHeader />}
            heading={
                <LargeHeader
                    title={t('title')}
                    emphasis={t('emphasis')}
                    description={t('description')}
                />
            }
            footer={<Button label={t('save')} onPress={submitForm} />}
            progressTitle={t('saving')}
            progressMessage={t('slowDescription')}
            errorMessage={t('failed')}
        >
            <Banner message={t('warning')} />
            <Card gap="md">
                <PasswordInput
                    form={form}
                    name="password"
                    nextName="repeatedPassword"
                    label={t('label')}
                    hint={t('hint')}
                />
                <PasswordInput
                    form={form}
                    name="repeatedPassword"
                    label={t('repeatLabel')}
                    enterKeyHint="done"
                    onSubmitEditing={submitForm}
                />
            </Card>
            {route.params.hasPassword && <HelpText text={t('olderBackups')} />}
        </TaskScreen>
    );
}

/** The backup password can reset the passcode, so even the first one requires authentication. */
export function BackupPasswordScreen(screenProps: StackScreenProps<'BackupPassword'>): ReactNode {
    return (
        <AuthenticationGate onBack={() => screenProps.navigation.goBack()}>
            <BackupPasswordForm {...screenProps} />
        </AuthenticationGate>
    );
}
