import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../src/components/ui/EmptyState';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { QueryView } from '../../src/components/ui/QueryView';
import { Screen } from '../../src/components/ui/Screen';
import { SearchField } from '../../src/components/ui/SearchField';
import { SearchResultList } from '../../src/features/search/components/SearchResultList';
import { searchRecords, type ResultLimits } from '../../src/features/search/searchRepository';
import type { SearchGroup, SearchGroupName } from '../../src/features/search/searchResult';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useStackNavigation } from '../navigation/stack';

const SHOW_MORE_RESULT_COUNT = 20;

export function SearchScreen(): ReactNode {
    const { t } = useTranslation('search');
    const navigation = useStackNavigation();
    const [searchText, setSearchText] = useState('');
    const [limits, setLimits] = useState<ResultLimits>({});
    const query = useDataQuery(
        ['search', searchText, limits],
        async (context) => ({
            groups: await searchRecords(context, searchText, limits),
            emptyStateKey: searchText.trim() === '' ? ('prompt' as const) : ('noResults' as const),
        }),
        { keepsPreviousData: true },
    );

    function changeSearchText(text: string): void {
        setSearchText(text);
        setLimits({});
    }

    function showMoreResults({ name, results }: SearchGroup): void {
        setLimits({ ...limits, [name]: results.length + SHOW_MORE_RESULT_COUNT });
    }

    function openResult(groupName: SearchGroupName, targetId: string): void {
        switch (groupName) {
            case 'clients':
                return navigation.navigate('ClientFile', { clientId: targetId });
            case 'notes':
            case 'addenda':
                return navigation.navigate('Note', { noteId: targetId });
            case 'forms':
                return navigation.navigate('FormResponse', { responseId: targetId });
        }
    }

    return (
        <Screen
            isScrollable={false}
            header={
                <>
                    <LargeHeader title={t('title')} emphasis={t('emphasis')} />
                    <SearchField
                        label={t('field')}
                        value={searchText}
                        onChangeText={changeSearchText}
                    />
                </>
            }
        >
            <QueryView query={query}>
                {({ groups, emptyStateKey }) => (
                    <SearchResultList
                        groups={groups}
                        onOpen={openResult}
                        onShowMore={showMoreResults}
                        emptyState={
                            <EmptyState
                                icon="search-outline"
                                title={t(`${emptyStateKey}.title`)}
                                message={t(`${emptyStateKey}.message`)}
                            />
                        }
                    />
                )}
            </QueryView>
        </Screen>
    );
}
