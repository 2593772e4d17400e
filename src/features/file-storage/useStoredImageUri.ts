import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDataContext } from '../../hooks/useDataContext';
import { readStoredFile, toDataUri } from './storedFiles';

const CACHE_DURATION_MS = 30_000;

/** Decrypts a stored image to a data URI. Stored files are immutable, so it never refetches. */
export function useStoredImageUri(fileId: string | null): UseQueryResult<string> {
    const context = useDataContext();
    return useQuery({
        queryKey: ['storedImage', fileId],
        queryFn:
            fileId === null
                ? skipToken
                : async () => toDataUri(await readStoredFile(context, fileId)),
        staleTime: 'static',
        gcTime: CACHE_DURATION_MS,
    });
}
