import { createContext } from 'react';

import type { DataContext } from '../database/dataContext';
import { useRequiredContext } from './useRequiredContext';

export const ActiveDataContext = createContext<DataContext | null>(null);

export function useDataContext(): DataContext {
    return useRequiredContext(ActiveDataContext, 'ActiveDataContext');
}
