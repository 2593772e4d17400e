import type { z } from 'zod';

import type { SecretKey, SecretStore } from './keyValueStores';

/** Resolves to null if the entry does not exist. Rejects if it does not match `schema`. */
export async function readJsonSecret<Value>(
    secretStore: SecretStore,
    key: SecretKey,
    schema: z.ZodType<Value>,
): Promise<Value | null> {
    const json = await secretStore.getSecret(key);
    return json === null ? null : schema.parse(JSON.parse(json));
}
