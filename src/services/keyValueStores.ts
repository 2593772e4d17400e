export const SECRET_KEYS = [
    'dataDirectory',
    'unreadableDataDirectories',
    'passcode',
    'passcodeAttempts',
    'backupPasswordAttempts',
    'backupKey',
    'kioskSession',
    'pendingImageTarget',
] as const;

export type SecretKey = (typeof SECRET_KEYS)[number];

/** Device-only keychain storage. Values must stay below 2 KB. */
export interface SecretStore {
    /** Resolves to null only if the entry does not exist; any other failure rejects. */
    getSecret(key: SecretKey): Promise<string | null>;
    setSecret(key: SecretKey, value: string): Promise<void>;
    deleteSecret(key: SecretKey): Promise<void>;
}

/** Unencrypted storage: it must never hold client data. */
export interface PreferenceStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
}
