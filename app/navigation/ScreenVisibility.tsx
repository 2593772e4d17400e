import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import { useIsVisible, VisibilityContext } from '../../src/hooks/useIsVisible';

export function ScreenVisibility({ children }: PropsWithChildren): ReactNode {
    const isParentVisible = useIsVisible();
    const isFocused = useIsFocused();
    return <VisibilityContext value={isParentVisible && isFocused}>{children}</VisibilityContext>;
}
