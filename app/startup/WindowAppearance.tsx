import { useEffect } from 'react';

import { useTheme } from '../../src/components/ui/useTheme';
import { usePreference } from '../../src/features/preferences/usePreferences';
import { useServices } from '../../src/services/ServicesContext';

/** Applies the theme to the native window. Mount it with the first screen: it hides the splash. */
export function WindowAppearance(): null {
    const { appWindow, crashReporter } = useServices();
    const preference = usePreference('theme');
    const { background } = useTheme().colors;

    useEffect(() => {
        appWindow.setColorScheme(preference);
    }, [appWindow, preference]);

    useEffect(() => {
        appWindow
            .setBackgroundColor(background)
            .catch((error: unknown) => crashReporter.capture(error));
    }, [appWindow, background, crashReporter]);

    useEffect(() => {
        appWindow.hideSplashScreen();
    }, [appWindow]);

    return null;
}
