import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { ListRow } from '../../src/components/ui/ListRow';
import { PasswordInput } from '../../src/components/ui/PasswordInput';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { TaskScreen } from '../../src/components/ui/TaskScreen';
import { openBackup, type OpenedBackup } from '../../src/features/backup/openBackup';
import type { BackupFileSelection } from '../../src/features/backup/useBackupFile';
import { backupPasswordSchema } from '../../src/features/backup-key/backupPasswordSchema';
import { useWakeLockTask } from '../../src/hooks/useWakeLockTask';
import { useServices } from '../../src/services/ServicesContext';

interface OpenBackupStepProps {
    selection: BackupFileSelection;
    onOpened: (backup: OpenedBackup) => Promise<void>;
    onBack: () => void;
}

export function OpenBackupStep({ selection, onOpened, onBack }: OpenBackupStepProps): ReactNode {
    const { t } = useTranslation('backup');
    const services = useServices();
    const task = useWakeLockTask();
    const form = useForm({
        resolver: zodResolver(backupPasswordSchema),
        defaultValues: { password: '' },
    });
    const { file, errorMessage, isPicking, pickFile } = selection;

    function submitForm(uri: string): void {
        void form.handleSubmit(({ password }) =>
            task.startTask(async (reportProgress) =>
                onOpened(await openBackup(services, { uri, password }, reportProgress)),
            ),
        )();
    }

    return (
        <TaskScreen
            task={task}
            header={<ScreenHeader onBack={onBack} />}
            heading={
                <LargeHeader
                    title={t('restore.title')}
                    emphasis={t('restore.emphasis')}
                    description={t('restore.description')}
                />
            }
            footer={
                <Button
                    label={t(file === null ? 'restore.chooseFile' : 'restore.open')}
                    isLoading={isPicking}
                    onPress={file === null ? pickFile : () => submitForm(file.uri)}
                />
            }
            progressTitle={t('password.checking')}
            progressMessage={t('password.slowDescription')}
            errorMessage={t('restore.openFailed')}
        >
            {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
            {file === null ? (
                <EmptyState
                    icon="document-lock-outline"
                    title={t('restore.noFileTitle')}
                    message={t('restore.noFileMessage')}
                />
            ) : (
                <>
                    <RowGroup>
                        <ListRow
                            icon="document-lock-outline"
                            title={file.fileName}
                            subtitle={t('restore.changeFile')}
                            onPress={isPicking ? undefined : pickFile}
                        />
                    </RowGroup>
                    <Card>
                        <PasswordInput
                            form={form}
                            name="password"
                            label={t('password.label')}
                            hint={t('restore.passwordHint')}
                            enterKeyHint="go"
                            onSubmitEditing={() => submitForm(file.uri)}
                        />
                    </Card>
                </>
            )}
        </TaskScreen>
    );
}
