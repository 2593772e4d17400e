import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayProvider } from '../../src/components/ui/OverlayProvider';
import { useTheme } from '../../src/components/ui/useTheme';
import { APP_AREAS } from './appAreas';
import { AppAreasContext } from './AppAreasContext';
import { MainTabs } from './MainTabs';
import { RailLayout } from './RailLayout';
import { ScreenVisibility } from './ScreenVisibility';
import { Stack } from './stack';

const BACKGROUND_TASKS = APP_AREAS.flatMap((area) => area.backgroundTasks ?? []);

/** Every screen of the practitioner. It has no `linking`, so no URL can open a screen. */
export function PracticeNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
    const { colors, mode } = useTheme();
    const isMotionReduced = useReducedMotion();
    const navigationTheme = {
        ...DefaultTheme,
        dark: mode === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.background },
    };

    return (
        <AppAreasContext value={APP_AREAS}>
            <OverlayProvider>
                <NavigationContainer
                    initialState={initialState}
                    theme={navigationTheme}
                    documentTitle={{ enabled: false }}
                >
                    <Stack.Navigator
                        layout={({ state, navigation, children }) => (
                            <RailLayout state={state} dispatch={navigation.dispatch}>
                                {children}
                            </RailLayout>
                        )}
                        screenLayout={({ children }) => (
                            <ScreenVisibility>{children}</ScreenVisibility>
                        )}
                        screenOptions={{
                            headerShown: false,
                            animation: isMotionReduced ? 'fade' : 'default',
                            // A full-screen swipe would compete with sliders and chip rows.
                            fullScreenGestureEnabled: false,
                        }}
                    >
                        <Stack.Screen name="MainTabs" component={MainTabs} />
                        {APP_AREAS.map((area, index) => (
                            <Fragment key={index}>{area.stackScreens}</Fragment>
                        ))}
                    </Stack.Navigator>
                    {BACKGROUND_TASKS.map((BackgroundTask, index) => (
                        <BackgroundTask key={index} />
                    ))}
                </NavigationContainer>
            </OverlayProvider>
        </AppAreasContext>
    );
}
