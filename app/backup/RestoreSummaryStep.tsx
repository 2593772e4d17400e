import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { HelpText } from '../../src/components/ui/HelpText';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { useConfirmation } from '../../src/components/ui/overlayContexts';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { TaskScreen } from '../../src/components/ui/TaskScreen';
import { BackupSummaryCard } from '../../src/features/backup/components/BackupSummaryCard';
import type { OpenedBackup } from '../../src/features/backup/openBackup';
import { getManifestCounts } from '../../src/features/backup/recordCounts';
import { restoreBackup, type RestoreOrigin } from '../../src/features/backup/restoreBackup';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import { useWakeLockTask } from '../../src/hooks/useWakeLockTask';
import { useServices } from '../../src/services/ServicesContext';

export interface RestoreSummary {
    backup: OpenedBackup;
    discardsNewerRecords: boolean;
}

interface RestoreSummaryStepProps extends RestoreSummary {
    origin: RestoreOrigin;
    onRestored: () => Promise<void>;
    onBack: () => void;
}

export function RestoreSummaryStep({
    backup,
    discardsNewerRecords,
    origin,
    onRestored,
    onBack,
}: RestoreSummaryStepProps): ReactNode {
    const { t } = useTranslation('backup');
    const services = useServices();
    const requestConfirmation = useConfirmation();
    const task = useWakeLockTask();
    const date = useDateFormatter().formatDateTime(backup.manifest.createdAt);

    async function confirmAndRestore(): Promise<void> {
        const isConfirmed =
            origin.screen !== 'settings' ||
            (await requestConfirmation({
                ...t('restore.confirmation', { returnObjects: true, date }),
                isDestructive: true,
            }));
        if (isConfirmed) {
            task.startTask(async (reportProgress) => {
                await restoreBackup(services, backup, origin, reportProgress);
                await onRestored();
            });
        }
    }

    return (
        <TaskScreen
            task={task}
            header={<ScreenHeader onBack={onBack} />}
            heading={
                <LargeHeader
                    title={t('restore.summaryTitle')}
                    emphasis={t('restore.summaryEmphasis')}
                />
            }
            footer={<Button label={t('restore.start')} onPress={() => void confirmAndRestore()} />}
            progressTitle={t('restore.progress')}
            progressMessage={t('keepOpen')}
            errorMessage={t('restore.failed')}
        >
            {discardsNewerRecords && <Banner message={t('restore.newerRecords')} />}
            <BackupSummaryCard
                label={t('restore.summaryLabel')}
                title={date}
                countsLabel={t('restore.backupCounts')}
                counts={getManifestCounts(backup.manifest)}
            />
            <HelpText text={t(`restore.consequence.${origin.screen}`)} />
        </TaskScreen>
    );
}
