import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AttachmentRoutes } from '../attachments/routes';
import type { BackupRoutes } from '../backup/routes';
import type { BillingRoutes } from '../billing/routes';
import type { ClientRoutes } from '../clients/routes';
import type { FormRoutes } from '../forms/routes';
import type { MeasureRoutes } from '../measures/routes';
import type { NoteRoutes } from '../notes/routes';
import type { PrintRoutes } from '../print/routes';
import type { ScheduleRoutes } from '../schedule/routes';
import type { SettingsRoutes } from '../settings/routes';
import type { TodayRoutes } from '../today/routes';

export const MAIN_TAB_NAMES = ['Today', 'Clients', 'Schedule', 'Search', 'Settings'] as const;

export type MainTabName = (typeof MAIN_TAB_NAMES)[number];

export type MainTabRoutes = Record<MainTabName, undefined>;

export type StackRoutes = {
    MainTabs: NavigatorScreenParams<MainTabRoutes> | undefined;
} & AttachmentRoutes &
    BackupRoutes &
    BillingRoutes &
    ClientRoutes &
    FormRoutes &
    MeasureRoutes &
    NoteRoutes &
    PrintRoutes &
    ScheduleRoutes &
    SettingsRoutes &
    TodayRoutes;

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
    StackRoutes,
    Name
>;
