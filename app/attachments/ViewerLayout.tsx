import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout, spacing } from '../../designs/tokens';
import { maxFontScales } from '../../designs/typography';
import { MaxFontScaleContext } from '../../src/components/ui/fontScale';
import { Screen } from '../../src/components/ui/Screen';

interface ViewerLayoutProps extends PropsWithChildren {
    header: ReactNode;
    /** Stacked in portrait. In landscape they share one row, which leaves more height. */
    controls: ReactNode;
}

/** A screen whose `children` share all the space between the header and the controls. */
export function ViewerLayout({ header, controls, children }: ViewerLayoutProps): ReactNode {
    const { width, height } = useWindowDimensions();
    const footer = (
        <View style={width > height ? styles.controlRow : styles.controlColumn}>{controls}</View>
    );
    return (
        <Screen
            isScrollable={false}
            resizesForKeyboard={false}
            width="full"
            header={header}
            footer={footer}
        >
            <View style={styles.content}>
                <MaxFontScaleContext value={maxFontScales.pinned}>{children}</MaxFontScaleContext>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {
        flex: 1,
        flexDirection: 'row',
        gap: spacing.sm,
        padding: layout.gutter,
        paddingTop: spacing.xs,
    },
    controlColumn: { gap: spacing.xs },
    controlRow: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xl,
    },
});
