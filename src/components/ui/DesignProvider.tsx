import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { createTheme, ThemeProvider, type CreateThemeOptions } from '@rneui/themed';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Theme } from '../../../designs/theme';

const FONTS = {
    DMSans_400Regular,
    DMSans_500Medium,
    DMSans_600SemiBold,
    DMSans_700Bold,
    InstrumentSerif_400Regular_Italic,
    Ionicons,
};

function createElementsTheme(design: Theme): CreateThemeOptions {
    const { accent, background, text } = design.colors;
    const colors = { primary: accent, background, black: text };
    return createTheme({ design, mode: design.mode, lightColors: colors, darkColors: colors });
}

export function DesignProvider({
    theme,
    children,
}: PropsWithChildren<{ theme: Theme }>): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const elementsTheme = useMemo(() => createElementsTheme(theme), [theme]);

    return (
        <ThemeProvider theme={elementsTheme}>
            <StatusBar style={theme.statusBarStyle} />
            <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
                {(areFontsLoaded || fontError !== null) && children}
            </View>
        </ThemeProvider>
    );
}
