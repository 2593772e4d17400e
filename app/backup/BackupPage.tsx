import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { HelpText } from '../../src/components/ui/HelpText';
import { ListRow } from '../../src/components/ui/ListRow';
import { QueryView } from '../../src/components/ui/QueryView';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { TaskScreen } from '../../src/components/ui/TaskScreen';
import { getBackupStatus } from '../../src/features/backup/backupStatusRepository';
import { BackupStatusCard } from '../../src/features/backup/components/BackupStatusCard';
import { countRecords } from '../../src/features/backup/recordCounts';
import { useBackupTask } from '../../src/features/backup/useBackupTask';
import { readBackupKey } from '../../src/features/backup-key/backupKeyStore';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useStackNavigation } from '../navigation/stack';
import { StackHeader } from '../navigation/StackHeader';

/** The restore row is shown even if the query fails, so a corrupted database cannot hide it. */
export function BackupPage(): ReactNode {
    const { t } = useTranslation('backup');
    const navigation = useStackNavigation();
    const { task, result, startBackup } = useBackupTask();
    const query = useDataQuery(['backupPage'], async (context) => ({
        status: await getBackupStatus(context),
        counts: await countRecords(context),
        hasPassword: (await readBackupKey(context.services)) !== null,
    }));
    const hasPassword = query.data?.hasPassword ?? false;
    const openPasswordScreen = (): void => navigation.navigate('BackupPassword', { hasPassword });

    const footer = hasPassword ? (
        <>
            <Button
                icon="folder-outline"
                label={t('create.saveToDirectory')}
                onPress={() => startBackup('directory')}
            />
            <Button
                variant="raised"
                icon="share-outline"
                label={t('create.share')}
                onPress={() => startBackup('shareSheet')}
            />
        </>
    ) : (
        <Button icon="key-outline" label={t('password.set')} onPress={openPasswordScreen} />
    );

    return (
        <TaskScreen
            task={task}
            header={<StackHeader title={t('title')} />}
            heading={
                <QueryView query={query}>
                    {({ status, counts }) => <BackupStatusCard status={status} counts={counts} />}
                </QueryView>
            }
            footer={query.data && footer}
            progressTitle={t('create.progress')}
            progressMessage={t('keepOpen')}
            errorMessage={t('create.failed')}
        >
            {result && <Banner tone="success" message={t(`create.saved.${result.destination}`)} />}
            {result && result.missingFileCount > 0 && (
                <Banner message={t('create.missingFiles', { count: result.missingFileCount })} />
            )}
            {!query.isPending && (
                <RowGroup>
                    {hasPassword && (
                        <ListRow
                            icon="key-outline"
                            title={t('password.change')}
                            subtitle={t('password.rowDescription')}
                            onPress={openPasswordScreen}
                        />
                    )}
                    <ListRow
                        icon="refresh-outline"
                        title={t('restore.action')}
                        subtitle={t('restore.rowDescription')}
                        onPress={() => navigation.navigate('Restore')}
                    />
                </RowGroup>
            )}
            <HelpText text={t('create.help')} />
        </TaskScreen>
    );
}
