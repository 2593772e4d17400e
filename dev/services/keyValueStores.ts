import type { PreferenceStore, SecretStore } from '../../src/services/keyValueStores';
import type { KeyValueStorage } from './keyValueStorage';

export function createKeyValueSecretStore(storage: KeyValueStorage<string>): SecretStore {
    return {
        getSecret: async (key) => (await storage.getValue(key)) ?? null,
        setSecret: (key, value) => storage.setValue(key, value),
        deleteSecret: (key) => storage.deleteValue(key),
    };
}

export function createKeyValuePreferenceStore(storage: KeyValueStorage<string>): PreferenceStore {
    return {
        getItem: async (key) => (await storage.getValue(key)) ?? null,
        setItem: (key, value) => storage.setValue(key, value),
    };
}
