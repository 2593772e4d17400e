import type { FlashListProps } from '@shopify/flash-list';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../designs/tokens';
import { Column } from '../../src/components/ui/Flex';
import { QueryView, type QueryState } from '../../src/components/ui/QueryView';
import { Screen } from '../../src/components/ui/Screen';
import { CardGap, VirtualList } from '../../src/components/ui/VirtualList';
import { useRequiredContext } from '../../src/hooks/useRequiredContext';

/** The parts of the client file that are the same in every tab. */
export const ClientFileLayoutContext = createContext<{
    screenHeader: ReactNode;
    listHeader: ReactNode;
} | null>(null);

interface ClientTabLayoutProps<Item> extends Partial<Omit<FlashListProps<Item>, 'data'>> {
    /** The tab's list. Omit it in a tab that has only `summary`. */
    query?: QueryState<Item[]> & { loadNextPage?: () => void };
    emptyState?: ReactElement;
    /** Rendered between the tab bar and the list. */
    summary?: ReactNode;
    /** The tab's primary button. */
    footer: ReactNode;
}

/** One tab of the client file. The client's name and the tab bar scroll with the list. */
export function ClientTabLayout<Item>({
    query,
    emptyState,
    summary,
    footer,
    renderItem,
    ...listProps
}: ClientTabLayoutProps<Item>): ReactNode {
    const { screenHeader, listHeader } = useRequiredContext(
        ClientFileLayoutContext,
        'ClientFileLayoutContext',
    );
    return (
        <Screen isScrollable={false} header={screenHeader} footer={footer}>
            <VirtualList
                data={query?.data ?? []}
                renderItem={renderItem}
                onEndReached={query?.loadNextPage}
                ItemSeparatorComponent={CardGap}
                ListHeaderComponent={
                    <Column gap="sm" style={styles.listHeader}>
                        {listHeader}
                        {summary}
                    </Column>
                }
                ListEmptyComponent={
                    query && <QueryView query={query}>{() => emptyState}</QueryView>
                }
                {...listProps}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.md } });
