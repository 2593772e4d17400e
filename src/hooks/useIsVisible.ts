import { createContext, use } from 'react';

export const VisibilityContext = createContext(true);

/** False in a screen that is covered by another screen or by the lock. */
export function useIsVisible(): boolean {
    return use(VisibilityContext);
}
