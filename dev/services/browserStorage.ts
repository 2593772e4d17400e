import { clear, createStore, del, get, keys, set, type UseStore } from 'idb-keyval';

import type { DatasetName } from '../previewOptions';
import type { KeyValueStorage } from './keyValueStorage';

function openStore(dataset: DatasetName): UseStore {
    return createStore(`thenar-${dataset}`, 'values');
}

/** Files, secrets and preferences of one dataset share a store; their keys do not overlap. */
export function createBrowserStorage<Value>(dataset: DatasetName): KeyValueStorage<Value> {
    const store = openStore(dataset);
    return {
        getValue: (key) => get(key, store),
        setValue: (key, value) => set(key, value, store),
        deleteValue: (key) => del(key, store),
        listKeys: () => keys(store),
    };
}

export function clearBrowserStorage(dataset: DatasetName): Promise<void> {
    return clear(openStore(dataset));
}
