import type { KeyValueStorage } from '../../dev/services/keyValueStorage';

export function createMemoryStorage<Value>(
    values = new Map<string, Value>(),
): KeyValueStorage<Value> {
    return {
        getValue: async (key) => values.get(key),
        setValue: async (key, value) => void values.set(key, value),
        deleteValue: async (key) => void values.delete(key),
        listKeys: async () => [...values.keys()],
    };
}
