import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { isBackupDue } from '../../src/features/backup/backupStatus';
import { getBackupStatus } from '../../src/features/backup/backupStatusRepository';
import { useToday } from '../../src/hooks/useCurrentTime';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import { useStackNavigation } from '../navigation/stack';

/** Renders nothing unless a backup is due. */
export function BackupReminder(): ReactNode {
    const { t } = useTranslation('backup', { keyPrefix: 'reminder' });
    const navigation = useStackNavigation();
    const formatter = useDateFormatter();
    const today = useToday();
    const { data: status } = useDataQuery(['backupStatus'], getBackupStatus);

    if (status === undefined || !isBackupDue(status, today)) {
        return null;
    }
    return (
        <Banner
            icon="shield-outline"
            message={
                status.lastBackupAt === null
                    ? t('first')
                    : t('overdue', {
                          date: formatter.formatCompactDate(status.lastBackupAt, today),
                      })
            }
            action={{
                label: t('action'),
                onPress: () => navigation.navigate('SettingsPage', { pageId: 'backup' }),
            }}
        />
    );
}
