import {
    keepPreviousData,
    useQuery,
    type QueryKey,
    type UseQueryResult,
} from '@tanstack/react-query';

import type { DataContext } from '../database/dataContext';
import { useDataContext } from './useDataContext';
import { useIsVisible } from './useIsVisible';
import { useQueryFailureToast } from './useQueryFailureToast';

interface DataQueryOptions {
    /** Keeps the result of the previous `queryKey` while the next one loads. */
    keepsPreviousData?: boolean;
    /** False for a query that runs beside every screen. */
    showsFailureToast?: boolean;
}

/** Reads from the database. A hidden screen defers its refetch until it is visible again. */
export function useDataQuery<Data>(
    queryKey: QueryKey,
    readData: (context: DataContext) => Promise<Data>,
    { keepsPreviousData = false, showsFailureToast = true }: DataQueryOptions = {},
): UseQueryResult<Data> {
    const context = useDataContext();
    const isVisible = useIsVisible();
    const query = useQuery({
        queryKey,
        queryFn: () => readData(context),
        enabled: isVisible,
        placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    });
    useQueryFailureToast(query, isVisible && showsFailureToast);
    return query;
}
