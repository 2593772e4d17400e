import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '../../../designs/tokens';

/** FlashList's default would keep a newly inserted first item above the viewport. */
const POSITION_MAINTENANCE = { disabled: true };

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardGap(): ReactNode {
    return <View style={styles.gap} />;
}

/**
 * A layout event can arrive after its item was removed, and FlashList 2.0 throws on its index.
 * This cell delivers the event to its current handler, and drops it once unmounted.
 */
function ListCell({
    index: _index,
    onLayout,
    ...viewProps
}: ViewProps & { index: number }): ReactNode {
    const onLayoutRef = useRef(onLayout);
    useLayoutEffect(() => {
        onLayoutRef.current = onLayout;
        return () => {
            onLayoutRef.current = undefined;
        };
    }, [onLayout]);
    return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** A virtualised list with the screen gutters. Use it in a Screen with `isScrollable={false}`. */
export function VirtualList<Item>(listProps: FlashListProps<Item>): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <FlashList
            CellRendererComponent={ListCell}
            tabIndex={0}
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
