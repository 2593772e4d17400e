import { createContext, use } from 'react';

import { useStackNavigation } from './stack';

/** Non-null inside the detail pane of a TwoPaneLayout. */
export const DetailPaneContext = createContext<{ onBack?: () => void } | null>(null);

/** Undefined in a detail pane whose list is visible beside it. */
export function useBackAction(): (() => void) | undefined {
    const navigation = useStackNavigation();
    const detailPane = use(DetailPaneContext);
    return detailPane === null ? () => navigation.goBack() : detailPane.onBack;
}
