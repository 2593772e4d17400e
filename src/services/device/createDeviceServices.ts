import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';

import type { Services } from '../services';
import { getAppInfo } from './appInfo';
import { appLifecycle } from './appLifecycle';
import { appWindow } from './appWindow';
import { createDeviceBackupServices } from './backupServices';
import { biometrics } from './biometrics';
import { clock } from './clock';
import { createCrashReporter } from './crashReporter';
import { cryptography } from './cryptography';
import { documentPicker } from './documentPicker';
import { createDeviceDocumentServices } from './documentServices';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { imageEncoder } from './imageEncoder';
import { imagePicker } from './imagePicker';
import { getDeviceLocale } from './locale';
import { createDeviceScheduleServices } from './scheduleServices';
import { screenPrivacy } from './screenPrivacy';
import { secretStore } from './secretStore';
import { shareSheet } from './shareSheet';
import { sqlConnectionFactory } from './sqlConnectionFactory';

export function createDeviceServices(): Services {
    const appInfo = getAppInfo();
    return {
        appInfo,
        appLifecycle,
        appWindow,
        biometrics,
        clock,
        crashReporter: createCrashReporter(appInfo, { dsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
        cryptography,
        documentPicker,
        fileStore,
        haptics,
        imageEncoder,
        imagePicker,
        locale: getDeviceLocale(),
        preferenceStore: AsyncStorage,
        screenPrivacy,
        secretStore,
        shareSheet,
        sqlConnectionFactory,
        systemSettings: { openAppSettings: openSettings },
        ...createDeviceBackupServices(),
        ...createDeviceDocumentServices(),
        ...createDeviceScheduleServices(),
    };
}
