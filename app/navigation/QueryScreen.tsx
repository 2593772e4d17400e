import type { ReactNode } from 'react';

import { QueryView, type QueryViewProps } from '../../src/components/ui/QueryView';
import { Screen } from '../../src/components/ui/Screen';
import { StackHeader } from './StackHeader';

/** A QueryView for a whole screen: the loading and failure states keep a back button. */
export function QueryScreen<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
    const view = <QueryView query={query}>{children}</QueryView>;
    return query.data === undefined ? <Screen header={<StackHeader />}>{view}</Screen> : view;
}
