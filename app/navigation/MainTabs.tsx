import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '../../src/hooks/useIsTablet';
import type { MainTabRoutes } from './routes';
import { ScreenVisibility } from './ScreenVisibility';
import { TabBar } from './TabBar';
import { useMainTabs } from './useMainTabs';

const Tabs = createBottomTabNavigator<MainTabRoutes>();

export function MainTabs(): ReactNode {
    const tabs = useMainTabs();
    const isTablet = useIsTablet();
    const insets = useSafeAreaInsets();
    // On a phone the tab bar occupies the bottom inset.
    const screenInsets = isTablet ? insets : { ...insets, bottom: 0 };

    return (
        <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => (
                <SafeAreaInsetsContext value={screenInsets}>
                    <ScreenVisibility>{children}</ScreenVisibility>
                </SafeAreaInsetsContext>
            )}
            tabBar={({ state, navigation }) =>
                !isTablet && (
                    <TabBar
                        orientation="horizontal"
                        selectedIndex={state.index}
                        onSelect={(name) => navigation.navigate(name)}
                    />
                )
            }
        >
            {tabs.map(({ name, Component }) => (
                <Tabs.Screen key={name} name={name} component={Component} />
            ))}
        </Tabs.Navigator>
    );
}
