import { useState, type ReactNode } from 'react';

import { hasNewerRecords } from '../../src/features/backup/newerRecords';
import type { OpenedBackup } from '../../src/features/backup/openBackup';
import type { RestoreOrigin } from '../../src/features/backup/restoreBackup';
import { useBackupFile } from '../../src/features/backup/useBackupFile';
import { usePreferencesStore } from '../../src/features/preferences/usePreferences';
import { useHardwareBack } from '../../src/hooks/useHardwareBack';
import { useReopenSession } from '../startup/useDataSession';
import { OpenBackupStep } from './OpenBackupStep';
import { RestoreSummaryStep, type RestoreSummary } from './RestoreSummaryStep';

interface RestoreFlowProps {
    origin: RestoreOrigin;
    /** Called when the restore has finished. */
    shouldStayUnlocked?: () => boolean;
    onBack: () => void;
}

/** It needs no open database, QueryClient or navigator, so the recovery screen can render it. */
export function RestoreFlow({ origin, shouldStayUnlocked, onBack }: RestoreFlowProps): ReactNode {
    const preferencesStore = usePreferencesStore();
    const reopenSession = useReopenSession();
    const selection = useBackupFile();
    const [summary, setSummary] = useState<RestoreSummary | null>(null);

    const goBack = (): void => (summary === null ? onBack() : setSummary(null));
    useHardwareBack(goBack);

    async function showSummary(backup: OpenedBackup): Promise<void> {
        // If the current records cannot be read, the restore proceeds with the warning.
        const discardsNewerRecords =
            origin.screen === 'settings' &&
            (await hasNewerRecords(origin.context, backup.manifest).catch(() => true));
        setSummary({ backup, discardsNewerRecords });
    }

    async function openRestoredRecords(): Promise<void> {
        await preferencesStore.getState().loadPreferences();
        reopenSession({ startsUnlocked: shouldStayUnlocked?.() ?? false });
    }

    if (summary === null) {
        return (
            <OpenBackupStep
                key={selection.file?.uri}
                selection={selection}
                onOpened={showSummary}
                onBack={goBack}
            />
        );
    }
    return (
        <RestoreSummaryStep
            {...summary}
            origin={origin}
            onRestored={openRestoredRecords}
            onBack={goBack}
        />
    );
}
