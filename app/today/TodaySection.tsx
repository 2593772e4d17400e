import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Column } from '../../src/components/ui/Flex';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { SectionLabel } from '../../src/components/ui/SectionLabel';
import type { CountedPage } from '../../src/database/page';
import { useStackNavigation } from '../navigation/stack';
import type { TodayListName } from './routes';

export function TodaySection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
    return (
        <Column role="group" aria-label={title} gap="sm">
            <SectionLabel text={title} />
            <RowGroup>{children}</RowGroup>
        </Column>
    );
}

interface TruncatedSectionProps<Item> {
    listName: TodayListName;
    page: CountedPage<Item>;
    ItemRow: ComponentType<{ item: Item }>;
}

/** The first items of a list, with a link to all of them. Renders nothing for an empty list. */
export function TruncatedSection<Item extends { id: string }>({
    listName,
    page: { items, totalCount },
    ItemRow,
}: TruncatedSectionProps<Item>): ReactNode {
    const { t } = useTranslation('today');
    const navigation = useStackNavigation();
    const title = t(`lists.${listName}`);
    return (
        totalCount > 0 && (
            <TodaySection title={t('countedTitle', { title, count: totalCount })}>
                {items.map((item) => (
                    <ItemRow key={item.id} item={item} />
                ))}
                {totalCount > items.length && (
                    <Button
                        variant="link"
                        isCompact
                        label={t('showAll')}
                        accessibilityLabel={t('showAllLabel', { title })}
                        onPress={() => navigation.navigate('TodayList', { listName })}
                    />
                )}
            </TodaySection>
        )
    );
}
