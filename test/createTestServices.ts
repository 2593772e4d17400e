import { createKeyValueFileStore } from '../dev/services/keyValueFileStore';
import {
    createKeyValuePreferenceStore,
    createKeyValueSecretStore,
} from '../dev/services/keyValueStores';
import { createWasmSqlConnectionFactory } from '../dev/services/wasmSqlConnectionFactory';
import type { Services } from '../src/services/services';
import type { DeviceLocale } from '../src/services/system';
import { createFakeBackupServices } from './fakes/backupServices';
import { createFakeDocumentServices } from './fakes/documentServices';
import { createFakeMediaServices } from './fakes/mediaServices';
import { createMemoryStorage } from './fakes/memoryStorage';
import { nodeCryptography } from './fakes/nodeCryptography';
import { loadNodeSqlite } from './fakes/nodeSqlite';
import { createFakeScheduleServices } from './fakes/scheduleServices';
import {
    createFakeAppLifecycle,
    createFakeBiometrics,
    createFakeClock,
    createFakeCrashReporter,
    createFakeSystemSettings,
} from './fakes/systemServices';

const TEST_LOCALE: DeviceLocale = {
    languageTag: 'en-US',
    regionCode: 'US',
    currencyCode: 'USD',
    uses24HourClock: true,
    firstWeekdayIndex: 1,
};

/** The services of one new device: real SQLite and cryptography, and in-memory fakes. */
export async function createTestServices() {
    const files = new Map<string, Uint8Array>();
    const fileStore = createKeyValueFileStore(createMemoryStorage(files));
    const services = {
        appInfo: { version: '1.0.0', buildNumber: '1' },
        appLifecycle: createFakeAppLifecycle(),
        appWindow: { hideSplashScreen() {}, async setBackgroundColor() {}, setColorScheme() {} },
        biometrics: createFakeBiometrics(),
        clock: createFakeClock(),
        crashReporter: createFakeCrashReporter(),
        cryptography: { ...nodeCryptography },
        fileStore,
        haptics: { playTick() {}, playSuccess() {} },
        locale: TEST_LOCALE,
        preferenceStore: createKeyValuePreferenceStore(createMemoryStorage()),
        screenPrivacy: { async enableProtection() {} },
        secretStore: createKeyValueSecretStore(createMemoryStorage()),
        sqlConnectionFactory: createWasmSqlConnectionFactory({
            sqlite: await loadNodeSqlite(),
            // A copy, so that a spy on `services.fileStore` does not see the database's own writes.
            fileStore: { ...fileStore },
            persistence: 'onClose',
        }),
        systemSettings: createFakeSystemSettings(),
        ...createFakeMediaServices(fileStore),
        ...createFakeBackupServices(fileStore),
        ...createFakeDocumentServices(fileStore),
        ...createFakeScheduleServices(),
    } satisfies Services;
    return { ...services, files };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
