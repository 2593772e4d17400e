import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { NoticeCard } from '../../src/components/ui/NoticeCard';
import { Screen } from '../../src/components/ui/Screen';
import { TaskFailureBanner } from '../../src/components/ui/TaskFailureBanner';
import { pickImportFile, type ImportFile } from '../../src/features/client-import/readImportFile';
import { useCancellableTask } from '../../src/hooks/useCancellableTask';
import { useServices } from '../../src/services/ServicesContext';
import { StackHeader } from '../navigation/StackHeader';

export function ImportFileStep({ onRead }: { onRead: (file: ImportFile) => void }): ReactNode {
    const { t } = useTranslation('clientImport');
    const services = useServices();
    const { state, startTask } = useCancellableTask();

    async function pickFile(): Promise<void> {
        const file = await pickImportFile(services);
        if (file !== null) {
            onRead(file);
        }
    }

    return (
        <Screen
            width="form"
            header={<StackHeader title={t('title')} />}
            footer={
                <>
                    <TaskFailureBanner state={state} errorMessage={t('errors.readFailed')} />
                    <Button
                        icon="document-text-outline"
                        label={t('file.choose')}
                        isLoading={state.status === 'running'}
                        onPress={() => startTask(pickFile)}
                    />
                </>
            }
        >
            <EmptyState icon="people-outline" title={t('file.title')} message={t('file.message')} />
            <NoticeCard icon="eye-outline" title={t('file.noticeTitle')} body={t('file.notice')} />
        </Screen>
    );
}
