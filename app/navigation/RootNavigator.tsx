import type { ReactNode } from 'react';

import { PracticeNavigator } from './PracticeNavigator';

export function RootNavigator(): ReactNode {
    return <PracticeNavigator />;
}
