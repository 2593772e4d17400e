import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppInfo } from '../system';

export function getAppInfo(): AppInfo {
    const config = Constants.expoConfig;
    const buildNumber =
        Platform.OS === 'ios' ? config?.ios?.buildNumber : config?.android?.versionCode;
    return { version: config?.version ?? '', buildNumber: String(buildNumber ?? '') };
}
