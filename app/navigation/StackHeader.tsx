import type { ReactNode } from 'react';

import { ScreenHeader, type ScreenHeaderProps } from '../../src/components/ui/ScreenHeader';
import { useBackAction } from './useBackAction';

/** A ScreenHeader with the back button that its position calls for. */
export function StackHeader(headerProps: Omit<ScreenHeaderProps, 'onBack'>): ReactNode {
    return <ScreenHeader {...headerProps} onBack={useBackAction()} />;
}
