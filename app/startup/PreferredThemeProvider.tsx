import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme } from '../../designs/darkTheme';
import { lightTheme } from '../../designs/lightTheme';
import { DesignProvider } from '../../src/components/ui/DesignProvider';
import { usePreference } from '../../src/features/preferences/usePreferences';
import { WindowAppearance } from './WindowAppearance';

export function PreferredThemeProvider({ children }: PropsWithChildren): ReactNode {
    const systemScheme = useColorScheme();
    const preference = usePreference('theme');
    const scheme = preference === 'system' ? systemScheme : preference;
    return (
        <DesignProvider theme={scheme === 'dark' ? darkTheme : lightTheme}>
            <WindowAppearance />
            {children}
        </DesignProvider>
    );
}
