import { createStore, type StoreApi } from 'zustand';

import type { Services } from '../../services/services';
import {
    DEFAULT_PREFERENCES,
    readPreferences,
    writePreferences,
    type Preferences,
} from './preferences';

export interface PreferencesState {
    preferences: Preferences;
    isLoaded: boolean;
    loadPreferences: () => Promise<void>;
    /** Applies `changes` at once and reverts them if the write fails. */
    updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export function createPreferencesStore({ preferenceStore }: Services): StoreApi<PreferencesState> {
    return createStore<PreferencesState>((set, get) => ({
        preferences: DEFAULT_PREFERENCES,
        isLoaded: false,

        async loadPreferences() {
            // Unreadable preferences must not block access to records, or override an opt-out.
            const preferences = await readPreferences(preferenceStore).catch(() => ({
                ...DEFAULT_PREFERENCES,
                sendsCrashReports: false,
            }));
            set({ preferences, isLoaded: true });
        },

        async updatePreferences(changes) {
            const previousPreferences = get().preferences;
            const preferences = { ...previousPreferences, ...changes };
            set({ preferences });
            try {
                await writePreferences(preferenceStore, preferences);
            } catch (error) {
                set({ preferences: previousPreferences });
                throw error;
            }
        },
    }));
}
