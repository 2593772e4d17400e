import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../components/ui/overlayContexts';
import type { CancellableTask } from '../../hooks/useCancellableTask';
import { useDataContext } from '../../hooks/useDataContext';
import { useWakeLockTask } from '../../hooks/useWakeLockTask';
import { useUserPresenceCheck } from '../app-lock/useLock';
import { saveBackupToDirectory, shareBackup } from './saveBackup';

type BackupDestination = 'directory' | 'shareSheet';

interface BackupResult {
    destination: BackupDestination;
    missingFileCount: number;
}

interface BackupTask {
    task: CancellableTask;
    /** Null unless the latest backup was saved. */
    result: BackupResult | null;
    startBackup: (destination: BackupDestination) => void;
}

export function useBackupTask(): BackupTask {
    const { t } = useTranslation('backup');
    const context = useDataContext();
    const queryClient = useQueryClient();
    const requestConfirmation = useConfirmation();
    const isUserPresent = useUserPresenceCheck();
    const task = useWakeLockTask();
    const [result, setResult] = useState<BackupResult | null>(null);

    // The share sheet would open above the lock screen. A dialog waits behind it.
    async function confirmSharing(): Promise<boolean> {
        return isUserPresent() || requestConfirmation(t('create.ready', { returnObjects: true }));
    }

    function confirmSaved(): Promise<boolean> {
        return requestConfirmation(t('create.confirmation', { returnObjects: true }));
    }

    function startBackup(destination: BackupDestination): void {
        setResult(null);
        task.startTask(async (reportProgress) => {
            const backup =
                destination === 'directory'
                    ? await saveBackupToDirectory(context, reportProgress)
                    : await shareBackup(context, reportProgress, { confirmSharing, confirmSaved });
            if (backup !== null) {
                await queryClient.invalidateQueries();
                context.services.haptics.playSuccess();
                setResult({ destination, missingFileCount: backup.missingFileCount });
            }
        });
    }

    return { task, result, startBackup };
}
