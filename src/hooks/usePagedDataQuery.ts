import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { QueryState } from '../components/ui/QueryView';
import type { DataContext } from '../database/dataContext';
import { PAGE_SIZE, type Page } from '../database/page';
import { useDataContext } from './useDataContext';
import { useIsVisible } from './useIsVisible';
import { useQueryFailureToast } from './useQueryFailureToast';

export interface PagedQuery<Item> extends QueryState<Item[]> {
    loadNextPage: () => void;
}

/** Like `useDataQuery`, for an unbounded list. Previous items stay while a new key loads. */
export function usePagedDataQuery<Item>(
    queryKey: QueryKey,
    readPage: (context: DataContext, page: Page) => Promise<Item[]>,
): PagedQuery<Item> {
    const context = useDataContext();
    const isVisible = useIsVisible();
    const query = useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam }) => readPage(context, { offset: pageParam, limit: PAGE_SIZE }),
        initialPageParam: 0,
        getNextPageParam: (lastPage, pages) =>
            lastPage.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE,
        enabled: isVisible,
        placeholderData: keepPreviousData,
    });
    useQueryFailureToast(query, isVisible);
    const { data, error, refetch, hasNextPage, fetchNextPage } = query;
    return {
        data: useMemo(() => data?.pages.flat(), [data]),
        error,
        refetch,
        loadNextPage() {
            if (hasNextPage) {
                void fetchNextPage({ cancelRefetch: false });
            }
        },
    };
}
