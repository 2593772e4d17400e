import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppWindow } from '../system';

export const appWindow: AppWindow = {
    hideSplashScreen: hide,
    setBackgroundColor: setBackgroundColorAsync,
    setColorScheme: (scheme) =>
        Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};

/** By default the splash screen hides at the first render, before the theme and fonts load. */
export function retainSplashScreen(): void {
    void preventAutoHideAsync();
}
