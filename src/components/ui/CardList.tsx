import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { CardSegment } from './CardSegment';
import { VirtualList } from './VirtualList';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
    data: readonly Item[];
    renderRow: (item: Item) => ReactNode;
}

/** A VirtualList whose rows form one card. */
export function CardList<Item>({ data, renderRow, ...listProps }: CardListProps<Item>): ReactNode {
    return (
        <VirtualList
            {...listProps}
            data={data}
            renderItem={({ item, index }) => (
                <CardSegment isFirst={index === 0} isLast={index === data.length - 1}>
                    {renderRow(item)}
                </CardSegment>
            )}
        />
    );
}
