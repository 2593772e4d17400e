import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../../designs/tokens';

interface ChipGroupProps extends PropsWithChildren {
    accessibilityLabel: string;
    role?: 'group' | 'radiogroup' | 'tablist';
    /** One row that scrolls across the screen gutters. Otherwise the chips wrap. */
    isScrollable?: boolean;
    scrollRef?: Ref<ScrollView>;
}

export function ChipGroup({
    accessibilityLabel,
    role = 'group',
    isScrollable = false,
    scrollRef,
    children,
}: ChipGroupProps): ReactNode {
    const group = (
        <View
            role={role}
            aria-label={accessibilityLabel}
            style={[styles.group, isScrollable ? styles.scrollContent : styles.wrapping]}
        >
            {children}
        </View>
    );
    if (!isScrollable) {
        return group;
    }
    return (
        <ScrollView
            ref={scrollRef}
            horizontal
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
        >
            {group}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
    wrapping: { flexWrap: 'wrap' },
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.gutter },
    scrollContent: { paddingHorizontal: layout.gutter },
});
