import { clear, createStore, del, get, keys, set, type UseStore } from 'idb-keyval';

import type { DatasetName } from '../previewOptions';
import type { KeyValueStorage } from './keyValueStorage';

/** Chromium rejects a value of more than 127 MiB unless it is a Blob. */
const MAX_INLINE_BYTE_COUNT = 100_000_000;

function openStore(dataset: DatasetName): UseStore {
    return createStore(`thenar-${dataset}`, 'values');
}

/** Files, secrets and preferences of one dataset share a store; their keys do not overlap. */
export function createBrowserStorage<Value>(dataset: DatasetName): KeyValueStorage<Value> {
    const store = openStore(dataset);
    return {
        async getValue(key) {
            const value = await get(key, store);
            return value instanceof Blob ? new Uint8Array(await value.arrayBuffer()) : value;
        },
        setValue(key, value) {
            const isLarge = value instanceof Uint8Array && value.length > MAX_INLINE_BYTE_COUNT;
            return set(key, isLarge ? new Blob([value as BlobPart]) : value, store);
        },
        deleteValue: (key) => del(key, store),
        listKeys: () => keys(store),
    };
}

export function clearBrowserStorage(dataset: DatasetName): Promise<void> {
    return clear(openStore(dataset));
}
