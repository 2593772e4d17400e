import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useServices } from '../../services/ServicesContext';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';

export const PreferencesContext = createContext<StoreApi<PreferencesState> | null>(null);

/** Renders `children` once the preferences have loaded. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
    const services = useServices();
    const [store] = useState(() => createPreferencesStore(services));
    const isLoaded = useStore(store, (state) => state.isLoaded);

    useEffect(() => {
        void store.getState().loadPreferences();
    }, [store]);

    return isLoaded && <PreferencesContext value={store}>{children}</PreferencesContext>;
}
