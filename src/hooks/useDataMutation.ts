import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import type { DataContext } from '../database/dataContext';
import { useDataContext } from './useDataContext';
import { useErrorHandler } from './useErrorHandler';

interface DataMutationOptions<Variables, Result> {
    /** Shown in a toast on failure, unless the error is a UserFacingError. */
    errorMessage: string;
    onSuccess?: (result: Result, variables: Variables) => void;
}

export interface DataMutation<Variables> {
    /** Ignored while a previous call is pending, so that a double tap writes once. */
    mutate: (variables: Variables) => void;
    isPending: boolean;
}

/** Writes to the database, then invalidates every query. */
export function useDataMutation<Variables = void, Result = unknown>(
    writeData: (context: DataContext, variables: Variables) => Promise<Result>,
    { errorMessage, onSuccess }: DataMutationOptions<Variables, Result>,
): DataMutation<Variables> {
    const context = useDataContext();
    const queryClient = useQueryClient();
    const handleError = useErrorHandler(errorMessage);
    // `isPending` changes only on the next render, which a double tap can precede.
    const isRunningRef = useRef(false);

    const { mutate, isPending } = useMutation({
        mutationFn: (variables: Variables) => writeData(context, variables),
        onSuccess: (result, variables) => onSuccess?.(result, variables),
        onError: handleError,
        async onSettled() {
            await queryClient.invalidateQueries();
            isRunningRef.current = false;
        },
    });

    return {
        isPending,
        mutate(variables) {
            if (!isRunningRef.current) {
                isRunningRef.current = true;
                mutate(variables);
            }
        },
    };
}
