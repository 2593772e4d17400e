import { z } from 'zod';

import type { PreferenceStore } from '../../services/keyValueStores';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const IDLE_TIMEOUT_OPTIONS_SECONDS = [15, 60, 120, 300, 900] as const;

const STORAGE_KEY = 'preferences';

/** A missing or invalid value resolves to its default. */
export const preferencesSchema = z.object({
    theme: z.enum(THEME_PREFERENCES).catch('system'),
    idleTimeoutSeconds: z.literal(IDLE_TIMEOUT_OPTIONS_SECONDS).catch(120),
    sendsCrashReports: z.boolean().catch(true),
    defaultReminderMinutes: z.int().nonnegative().nullable().catch(15),
    includesClientNamesOutsideApp: z.boolean().catch(false),
    /** Null selects the default wording. */
    rebookingTemplate: z.string().nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

export async function readPreferences(store: PreferenceStore): Promise<Preferences> {
    const json = await store.getItem(STORAGE_KEY);
    return json === null ? DEFAULT_PREFERENCES : preferencesSchema.parse(JSON.parse(json));
}

export function writePreferences(store: PreferenceStore, preferences: Preferences): Promise<void> {
    return store.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
