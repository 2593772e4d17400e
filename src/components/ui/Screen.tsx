import { LinearGradient } from 'expo-linear-gradient';
import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
    KeyboardAvoidingView,
    KeyboardAwareScrollView,
    KeyboardStickyView,
    useKeyboardState,
    type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '../../../designs/tokens';
import { maxFontScales } from '../../../designs/typography';
import { MaxFontScaleContext } from './fontScale';
import { ScreenGradient, type ScreenGradientName } from './ScreenGradient';
import { createStyleHook, useTheme } from './useTheme';

const MAX_WIDTHS = { form: layout.formMaxWidth, content: layout.contentMaxWidth, full: undefined };

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

export interface ScreenProps extends PropsWithChildren {
    /** Pinned above the content. */
    header?: ReactNode;
    /** Pinned below the content, and above the keyboard. */
    footer?: ReactNode;
    gradient?: ScreenGradientName;
    width?: keyof typeof MAX_WIDTHS;
    /** If false, `children` fill the screen without padding: for a VirtualList or a canvas. */
    isScrollable?: boolean;
    /** False for a canvas, which would redraw in every frame as a sheet opens the keyboard. */
    resizesForKeyboard?: boolean;
    scrollRef?: Ref<ScreenScrollRef>;
}

/** Owns the safe area, keyboard avoidance, scrolling and content width of every screen. */
export function Screen({
    header,
    footer,
    gradient,
    width = 'content',
    isScrollable = true,
    resizesForKeyboard = true,
    scrollRef,
    children,
}: ScreenProps): ReactNode {
    const styles = useStyles();
    const { gradients } = useTheme();
    const { top, bottom, left, right } = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    const isFooterOpaque = gradient !== 'corner' || isKeyboardVisible;
    const columnStyle = [styles.column, { maxWidth: MAX_WIDTHS[width] }];

    const footerView = Boolean(footer) && (
        <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[isFooterOpaque && styles.opaqueFooter, { paddingBottom: bottom }]}
        >
            {isFooterOpaque && (
                <LinearGradient colors={gradients.footer} style={styles.footerGradient} />
            )}
            <View style={[columnStyle, styles.footerContent]}>
                <MaxFontScaleContext value={maxFontScales.pinned}>{footer}</MaxFontScaleContext>
            </View>
        </View>
    );

    return (
        <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
            {gradient && <ScreenGradient name={gradient} />}
            {Boolean(header) && (
                <View style={[columnStyle, styles.header]}>
                    <MaxFontScaleContext value={maxFontScales.pinned}>{header}</MaxFontScaleContext>
                </View>
            )}
            {isScrollable ? (
                <>
                    <KeyboardAwareScrollView
                        ref={scrollRef}
                        tabIndex={0}
                        bottomOffset={(footer ? footerHeight : 0) + spacing.xl}
                        keyboardShouldPersistTaps="handled"
                        style={styles.body}
                        contentContainerStyle={[
                            columnStyle,
                            styles.scrollContent,
                            { paddingBottom: spacing.xl + (footer ? 0 : bottom) },
                        ]}
                    >
                        {children}
                    </KeyboardAwareScrollView>
                    <KeyboardStickyView offset={{ opened: bottom }}>
                        {footerView}
                    </KeyboardStickyView>
                </>
            ) : (
                <KeyboardAvoidingView
                    behavior="padding"
                    enabled={resizesForKeyboard}
                    // The keyboard covers the bottom inset, which the content already reserves.
                    keyboardVerticalOffset={-bottom}
                    style={styles.body}
                >
                    <View style={[columnStyle, styles.body]}>{children}</View>
                    {footerView}
                </KeyboardAvoidingView>
            )}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
    column: { width: '100%', alignSelf: 'center' },
    header: {
        zIndex: 1,
        gap: spacing.md,
        paddingHorizontal: layout.gutter,
        paddingTop: spacing.lg,
        paddingBottom: spacing.sm,
    },
    body: { flex: 1 },
    scrollContent: {
        flexGrow: 1,
        gap: spacing.md,
        paddingHorizontal: layout.gutter,
        paddingTop: spacing.xs,
    },
    opaqueFooter: { backgroundColor: colors.background },
    footerGradient: {
        position: 'absolute',
        top: -spacing.lg,
        left: 0,
        right: 0,
        height: spacing.lg,
        pointerEvents: 'none',
    },
    footerContent: {
        gap: spacing.sm,
        paddingHorizontal: layout.gutter,
        paddingTop: spacing.xs,
        paddingBottom: spacing.lg,
    },
}));
