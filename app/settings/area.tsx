import { i18n } from '../../src/i18n/i18n';
import type { AppArea } from '../navigation/appArea';
import { Stack } from '../navigation/stack';
import { DisclaimerPage } from './DisclaimerPage';
import { LockPage } from './LockPage';
import { ProfilePage } from './ProfilePage';
import { SettingsPageScreen, SettingsScreen } from './SettingsScreen';
import { ThemePage } from './ThemePage';

export const settingsArea: AppArea = {
    stackScreens: <Stack.Screen name="SettingsPage" component={SettingsPageScreen} />,
    mainTabs: [{ name: 'Settings', Component: SettingsScreen }],
    settingsPages: [
        {
            id: 'profile',
            title: i18n.t('settings:profile.title'),
            icon: 'person-outline',
            Component: ProfilePage,
        },
        {
            id: 'lock',
            title: i18n.t('settings:lock.title'),
            icon: 'lock-closed-outline',
            Component: LockPage,
        },
        {
            id: 'theme',
            title: i18n.t('settings:theme.title'),
            icon: 'contrast-outline',
            Component: ThemePage,
        },
        {
            id: 'disclaimer',
            title: i18n.t('settings:disclaimer.title'),
            icon: 'information-circle-outline',
            Component: DisclaimerPage,
        },
    ],
};
