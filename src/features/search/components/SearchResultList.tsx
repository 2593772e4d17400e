import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Button } from '../../../components/ui/Button';
import { CardSegment } from '../../../components/ui/CardSegment';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { VirtualList } from '../../../components/ui/VirtualList';
import type { SearchGroup, SearchGroupName, SearchResult } from '../searchResult';
import { SearchResultRow } from './SearchResultRow';

type ListItem =
    | { type: 'heading' | 'showMore'; group: SearchGroup }
    | { type: 'result'; group: SearchGroup; result: SearchResult };

function buildListItems(group: SearchGroup): ListItem[] {
    const items: ListItem[] = [
        { type: 'heading', group },
        ...group.results.map((result): ListItem => ({ type: 'result', group, result })),
    ];
    return group.hasMore ? [...items, { type: 'showMore', group }] : items;
}

interface SearchResultListProps {
    groups: SearchGroup[];
    onOpen: (groupName: SearchGroupName, targetId: string) => void;
    onShowMore: (group: SearchGroup) => void;
    emptyState: ReactElement;
}

export function SearchResultList({
    groups,
    onOpen,
    onShowMore,
    emptyState,
}: SearchResultListProps): ReactNode {
    const { t } = useTranslation('search');

    function renderItem({ item }: { item: ListItem }): ReactElement {
        const { name, results, hasMore } = item.group;
        switch (item.type) {
            case 'heading':
                return (
                    <View style={styles.heading}>
                        <SectionLabel text={t(`groups.${name}`)} />
                    </View>
                );
            case 'result':
                return (
                    <CardSegment
                        isFirst={item.result === results[0]}
                        isLast={!hasMore && item.result === results.at(-1)}
                    >
                        <SearchResultRow
                            result={item.result}
                            showsAvatar={name === 'clients'}
                            onPress={() => onOpen(name, item.result.targetId)}
                        />
                    </CardSegment>
                );
            case 'showMore':
                return (
                    <CardSegment isFirst={false} isLast>
                        <Button
                            variant="link"
                            isCompact
                            label={t(`showMore.${name}`)}
                            onPress={() => onShowMore(item.group)}
                        />
                    </CardSegment>
                );
        }
    }

    return (
        <VirtualList
            data={groups.flatMap(buildListItems)}
            getItemType={(item) => item.type}
            renderItem={renderItem}
            ListEmptyComponent={emptyState}
        />
    );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.md } });
