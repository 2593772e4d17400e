import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface HideableViewProps extends PropsWithChildren {
    isHidden: boolean;
    /** Defaults to filling the parent. */
    style?: StyleProp<ViewStyle>;
}

/** Hides `children` from sight, touch and screen readers, and keeps their native views. */
export function HideableView({
    isHidden,
    style = styles.fill,
    children,
}: HideableViewProps): ReactNode {
    return (
        // A collapsable view would reparent `children` whenever `isHidden` changes.
        <View collapsable={false} aria-hidden={isHidden} style={[style, isHidden && styles.hidden]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    hidden: Platform.select<ViewStyle>({
        // iOS destroys the native views under `display: 'none'`, and their scroll offsets.
        ios: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
        default: { display: 'none' },
    }),
});
