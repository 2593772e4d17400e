import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '../../../components/ui/Typography';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { isBackupDue, type BackupStatus } from '../backupStatus';
import type { RecordCounts } from '../recordCounts';
import { BackupSummaryCard } from './BackupSummaryCard';

interface BackupStatusCardProps {
    status: BackupStatus;
    counts: RecordCounts;
}

export function BackupStatusCard({ status, counts }: BackupStatusCardProps): ReactNode {
    const { t } = useTranslation('backup', { keyPrefix: 'status' });
    const formatter = useDateFormatter();
    const today = useToday();
    const { lastBackupAt, firstChangeAt } = status;
    const changeDescription = t(firstChangeAt === null ? 'unchanged' : 'changed');
    return (
        <BackupSummaryCard
            label={t('label')}
            accessory={
                isBackupDue(status, today) && (
                    <Typography variant="label" color="accentText">
                        {t('due')}
                    </Typography>
                )
            }
            title={lastBackupAt === null ? t('never') : formatter.formatDateTime(lastBackupAt)}
            description={lastBackupAt === null ? t('neverDescription') : changeDescription}
            countsLabel={t('deviceCounts')}
            counts={counts}
        />
    );
}
