import { createContext } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { Practice } from './practice';

export const PracticeContext = createContext<Practice | null>(null);

/** Available on every screen after first run. */
export function usePractice(): Practice {
    return useRequiredContext(PracticeContext, 'PracticeContext');
}
