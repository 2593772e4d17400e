import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import { version } from '../../package.json';
import { appLifecycle } from '../../src/services/device/appLifecycle';
import { clock } from '../../src/services/device/clock';
import { getDeviceLocale } from '../../src/services/device/locale';
import type { Services } from '../../src/services/services';
import type { Clock } from '../../src/services/system';
import type { PreviewOptions } from '../previewOptions';
import { seedDataset } from '../seedDataset';
import { createPreviewBackupServices } from './backupServices';
import { createBrowserStorage } from './browserStorage';
import { createPreviewDocumentServices } from './documentServices';
import { addFaultInjection } from './faultInjection';
import { createKeyValueFileStore } from './keyValueFileStore';
import { createKeyValuePreferenceStore, createKeyValueSecretStore } from './keyValueStores';
import { createPreviewMediaServices } from './mediaServices';
import { createPreviewScheduleServices } from './scheduleServices';
import { createWasmSqlConnectionFactory } from './wasmSqlConnectionFactory';
import { webCryptography } from './webCryptography';

async function loadSqlite(): Promise<Sqlite3Static> {
    const moduleUrl = `${window.location.origin}/sqlite3.mjs`;
    const sqliteModule = await import(/* @metro-ignore */ moduleUrl);
    // SQLite warns that its OPFS backend, which the preview does not use, is unavailable.
    Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => undefined } });
    return sqliteModule.default();
}

function createShiftedClock(startTime: string): Clock {
    const offsetMs = new Date(startTime).getTime() - Date.now();
    return { ...clock, getCurrentDate: () => new Date(Date.now() + offsetMs) };
}

export async function createPreviewServices(options: PreviewOptions): Promise<Services> {
    const sqlite = await loadSqlite();
    const fileStore = createKeyValueFileStore(createBrowserStorage(options.data));
    const environment = { options, fileStore };
    // Persisting copies the whole database, which takes too long for each commit of the large one.
    const persistence = options.data === 'large' ? 'onIdle' : 'onCommit';

    const services: Services = {
        appInfo: { version, buildNumber: 'preview' },
        appLifecycle,
        appWindow: {
            hideSplashScreen: () => undefined,
            setBackgroundColor: async () => undefined,
            setColorScheme: () => undefined,
        },
        biometrics: {
            isAvailable: async () => !options.unavailableServices.includes('biometrics'),
            authenticateUser: async ({ message }) =>
                window.confirm(`${message}\n\nSimulated biometrics: OK is a match.`),
        },
        clock: options.startTime === null ? clock : createShiftedClock(options.startTime),
        crashReporter: { capture: console.error, setEnabled: () => undefined },
        cryptography: webCryptography,
        fileStore,
        haptics: { playTick: () => undefined, playSuccess: () => undefined },
        locale: getDeviceLocale(),
        preferenceStore: createKeyValuePreferenceStore(createBrowserStorage(options.data)),
        screenPrivacy: { enableProtection: () => Promise.resolve() },
        secretStore: createKeyValueSecretStore(createBrowserStorage(options.data)),
        sqlConnectionFactory: options.unavailableServices.includes('database')
            ? { openConnection: () => Promise.reject(new Error('Simulated database failure.')) }
            : addFaultInjection(createWasmSqlConnectionFactory({ sqlite, fileStore, persistence })),
        systemSettings: {
            openAppSettings: async () => window.alert('A device opens its settings here.'),
        },
        ...createPreviewMediaServices(environment),
        ...createPreviewBackupServices(environment),
        ...createPreviewDocumentServices(environment),
        ...createPreviewScheduleServices(environment),
    };

    await seedDataset(options.data, {
        ...services,
        sqlConnectionFactory: createWasmSqlConnectionFactory({
            sqlite,
            fileStore,
            persistence: 'onClose',
        }),
    });
    return services;
}
