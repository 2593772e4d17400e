import type { BackupServices } from './backupServices';
import type { Cryptography } from './cryptography';
import type { DocumentServices } from './documentServices';
import type { FileStore } from './fileStore';
import type { PreferenceStore, SecretStore } from './keyValueStores';
import type { DocumentPicker, ImageEncoder, ImagePicker, ShareSheet } from './media';
import type { ScheduleServices } from './scheduleServices';
import type { Biometrics, ScreenPrivacy } from './security';
import type { SqlConnectionFactory } from './sqlConnection';
import type {
    AppInfo,
    AppLifecycle,
    AppWindow,
    Clock,
    CrashReporter,
    DeviceLocale,
    Haptics,
    SystemSettings,
} from './system';

/** Everything the app needs from the device. Each entry point constructs one. */
export interface Services extends BackupServices, DocumentServices, ScheduleServices {
    appInfo: AppInfo;
    appLifecycle: AppLifecycle;
    appWindow: AppWindow;
    biometrics: Biometrics;
    clock: Clock;
    crashReporter: CrashReporter;
    cryptography: Cryptography;
    documentPicker: DocumentPicker;
    fileStore: FileStore;
    haptics: Haptics;
    imageEncoder: ImageEncoder;
    imagePicker: ImagePicker;
    locale: DeviceLocale;
    preferenceStore: PreferenceStore;
    screenPrivacy: ScreenPrivacy;
    secretStore: SecretStore;
    shareSheet: ShareSheet;
    sqlConnectionFactory: SqlConnectionFactory;
    systemSettings: SystemSettings;
}
