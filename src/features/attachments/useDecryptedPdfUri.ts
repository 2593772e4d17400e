import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import { useDataContext } from '../../hooks/useDataContext';
import { cleanUpFiles } from '../file-storage/cleanUpFiles';
import { readStoredFile } from '../file-storage/storedFiles';
import { writeTemporaryFile } from '../file-storage/temporaryFiles';

/** Decrypts a stored PDF to a cache file, which is deleted when the caller unmounts. */
export function useDecryptedPdfUri(fileId: string): UseQueryResult<string> {
    const context = useDataContext();
    const { services } = context;
    const query = useQuery({
        // Each caller deletes its own copy, so two callers must not share a result.
        queryKey: ['decryptedPdf', fileId, useId()],
        async queryFn({ signal }) {
            const { bytes } = await readStoredFile(context, fileId);
            const uri = await writeTemporaryFile(services, 'attachment.pdf', bytes);
            if (signal.aborted) {
                await services.fileStore.deleteFile(uri);
            }
            return uri;
        },
        staleTime: 'static',
    });

    const uri = query.data;
    useEffect(() => {
        if (uri === undefined) {
            return;
        }
        return () => void cleanUpFiles(services, [uri]);
    }, [services, uri]);

    return query;
}
