import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';

import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { Preferences } from './preferences';
import { PreferencesContext } from './PreferencesProvider';
import type { PreferencesState } from './preferencesStore';

export function usePreferencesStore(): StoreApi<PreferencesState> {
    return useRequiredContext(PreferencesContext, 'PreferencesContext');
}

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
    return useStore(usePreferencesStore(), (state) => state.preferences[key]);
}

/** The returned function shows an error toast if the write fails. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
    const { t } = useTranslation();
    const store = usePreferencesStore();
    const handleError = useErrorHandler(t('saveFailed'));
    return (changes) => {
        store.getState().updatePreferences(changes).catch(handleError);
    };
}
