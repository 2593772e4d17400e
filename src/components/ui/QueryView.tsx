import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessage';
import { Delayed } from './Delayed';
import { FailureState } from './FailureState';
import { Skeleton } from './Skeleton';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'error'> & {
    data: Data | undefined;
    refetch: () => Promise<unknown>;
};

export interface QueryViewProps<Data> {
    query: QueryState<Data>;
    children: (data: Data) => ReactNode;
}

/** Renders a query's data, its failure with a retry button, or a skeleton. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
    const { t } = useTranslation();

    // Data takes precedence, so that a failed refetch does not unmount a form.
    if (query.data !== undefined) {
        return children(query.data);
    }
    if (query.error !== null) {
        return (
            <FailureState
                title={t('loadFailedTitle')}
                message={getErrorMessage(query.error, t('loadFailedMessage'))}
                onRetry={() => void query.refetch()}
            />
        );
    }
    return (
        <Delayed>
            <Skeleton />
        </Delayed>
    );
}
