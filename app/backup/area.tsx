import { i18n } from '../../src/i18n/i18n';
import type { AppArea } from '../navigation/appArea';
import { Stack } from '../navigation/stack';
import { ActivityLogPage } from './ActivityLogPage';
import { BackupPage } from './BackupPage';
import { BackupPasswordScreen } from './BackupPasswordScreen';
import { RestoreReviewDialog } from './RestoreReviewDialog';
import { RestoreScreen } from './RestoreScreen';

export const backupArea: AppArea = {
    stackScreens: (
        <>
            <Stack.Screen name="BackupPassword" component={BackupPasswordScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
        </>
    ),
    settingsPages: [
        {
            id: 'backup',
            title: i18n.t('backup:title'),
            icon: 'shield-checkmark-outline',
            Component: BackupPage,
        },
        {
            id: 'activityLog',
            title: i18n.t('activityLog:title'),
            icon: 'time-outline',
            Component: ActivityLogPage,
        },
    ],
    backgroundTasks: [RestoreReviewDialog],
};
