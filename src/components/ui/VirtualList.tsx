import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '../../../designs/tokens';

/** FlashList's default would keep a newly inserted first item above the viewport. */
const POSITION_MAINTENANCE = { disabled: true };

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardGap(): ReactNode {
    return <View style={styles.gap} />;
}

/** A virtualised list with the screen gutters. Use it in a Screen with `isScrollable={false}`. */
export function VirtualList<Item>(listProps: FlashListProps<Item>): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <FlashList
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={POSITION_MAINTENANCE}
            contentContainerStyle={{
                paddingHorizontal: layout.gutter,
                paddingTop: spacing.xs,
                paddingBottom: spacing.xl + insets.bottom,
            }}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({ gap: { height: spacing.md } });
