import { createContext } from 'react';

import { useRequiredContext } from '../../src/hooks/useRequiredContext';
import type { AppArea } from './appArea';

/** Shared screens read the areas from context: importing the list would form a cycle. */
export const AppAreasContext = createContext<readonly AppArea[] | null>(null);

export function useAppAreas(): readonly AppArea[] {
    return useRequiredContext(AppAreasContext, 'AppAreasContext');
}
