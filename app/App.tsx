import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PreferencesProvider } from '../src/features/preferences/PreferencesProvider';
import { i18n } from '../src/i18n/i18n';
import type { Services } from '../src/services/services';
import { ServicesContext } from '../src/services/ServicesContext';
import { LockGate } from './lock/LockGate';
import { PrivacyCover } from './lock/PrivacyCover';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashBoundary } from './startup/CrashBoundary';
import { DataGate } from './startup/DataGate';
import { PreferredThemeProvider } from './startup/PreferredThemeProvider';
import { SetupGate } from './startup/SetupGate';

/** Each gate renders its own screen until its condition holds, and then its children. */
export function App({ services }: { services: Services }): ReactNode {
    return (
        <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
                <GestureHandlerRootView>
                    <SafeAreaProvider>
                        <KeyboardProvider>
                            <PreferencesProvider>
                                <PreferredThemeProvider>
                                    <CrashBoundary>
                                        <DataGate>
                                            <SetupGate>
                                                <LockGate>
                                                    <RootNavigator />
                                                </LockGate>
                                            </SetupGate>
                                        </DataGate>
                                    </CrashBoundary>
                                    <PrivacyCover />
                                </PreferredThemeProvider>
                            </PreferencesProvider>
                        </KeyboardProvider>
                    </SafeAreaProvider>
                </GestureHandlerRootView>
            </I18nextProvider>
        </ServicesContext>
    );
}
