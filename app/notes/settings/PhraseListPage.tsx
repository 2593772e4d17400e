import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../designs/tokens';
import { Button } from '../../../src/components/ui/Button';
import { CardList } from '../../../src/components/ui/CardList';
import { EmptyState } from '../../../src/components/ui/EmptyState';
import { Column } from '../../../src/components/ui/Flex';
import { HelpText } from '../../../src/components/ui/HelpText';
import { IconButton } from '../../../src/components/ui/IconButton';
import { ListRow } from '../../../src/components/ui/ListRow';
import { useToast } from '../../../src/components/ui/overlayContexts';
import { QueryView, type QueryState } from '../../../src/components/ui/QueryView';
import { Screen } from '../../../src/components/ui/Screen';
import { Sheet } from '../../../src/components/ui/Sheet';
import type { DataContext } from '../../../src/database/dataContext';
import { useDataMutation } from '../../../src/hooks/useDataMutation';
import { StackHeader } from '../../navigation/StackHeader';

export const PHRASE_PAGE_ICONS = {
    quickPhrases: 'chatbox-ellipses-outline',
    abbreviations: 'text-outline',
    chips: 'pricetags-outline',
} as const;

interface PhraseListPageProps<Item> {
    pageId: keyof typeof PHRASE_PAGE_ICONS;
    query: QueryState<Item[]>;
    addLabel: string;
    editLabel: string;
    /** Rendered above the list. */
    filter?: ReactNode;
    getRowText: (item: Item) => { title: string; subtitle?: string };
    /** `item` is undefined in the form that adds one. */
    renderForm: (item: Item | undefined, closeForm: () => void) => ReactNode;
    deleteItem: (context: DataContext, id: string) => Promise<void>;
    restoreItem: (context: DataContext, item: Item) => Promise<void>;
}

/** A settings list whose items are added and edited in a sheet, and deleted with undo. */
export function PhraseListPage<Item extends { id: string }>({
    pageId,
    query,
    addLabel,
    editLabel,
    filter,
    getRowText,
    renderForm,
    deleteItem,
    restoreItem,
}: PhraseListPageProps<Item>): ReactNode {
    const { t } = useTranslation(['phrases', 'common']);
    const showToast = useToast();
    const [openForm, setOpenForm] = useState<{ item?: Item } | null>(null);
    const items = query.data ?? [];
    const errorMessage = t('common:saveFailed');

    const restoreMutation = useDataMutation(restoreItem, { errorMessage });
    const deleteMutation = useDataMutation((context, item: Item) => deleteItem(context, item.id), {
        errorMessage,
        onSuccess: (_result, item) =>
            showToast({
                message: t(`${pageId}.deleted`),
                action: { label: t('common:undo'), onPress: () => restoreMutation.mutate(item) },
            }),
    });

    function renderRow(item: Item): ReactNode {
        const rowText = getRowText(item);
        return (
            <ListRow
                {...rowText}
                onPress={() => setOpenForm({ item })}
                trailing={
                    <IconButton
                        variant="plain"
                        icon="trash-outline"
                        color="textSecondary"
                        accessibilityLabel={t('deleteItem', { text: rowText.title })}
                        onPress={() => deleteMutation.mutate(item)}
                    />
                }
            />
        );
    }

    return (
        <Screen
            width="form"
            isScrollable={false}
            header={<StackHeader title={t(`${pageId}.title`)} />}
            footer={<Button icon="add" label={addLabel} onPress={() => setOpenForm({})} />}
        >
            <CardList
                data={items}
                keyExtractor={(item) => item.id}
                renderRow={renderRow}
                ListHeaderComponent={
                    <Column gap="md" style={styles.listHeader}>
                        <HelpText text={t(`${pageId}.help`)} />
                        {filter}
                    </Column>
                }
                ListEmptyComponent={
                    <QueryView query={query}>
                        {() => (
                            <EmptyState
                                icon={PHRASE_PAGE_ICONS[pageId]}
                                title={t(`${pageId}.emptyTitle`)}
                                message={t(`${pageId}.emptyMessage`)}
                            />
                        )}
                    </QueryView>
                }
            />
            {openForm && (
                <Sheet
                    title={openForm.item ? editLabel : addLabel}
                    onClose={() => setOpenForm(null)}
                >
                    {renderForm(openForm.item, () => setOpenForm(null))}
                </Sheet>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.md } });
