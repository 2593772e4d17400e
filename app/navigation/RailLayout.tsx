import {
    StackActions,
    type NavigationAction,
    type NavigationState,
} from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import { Column, Row } from '../../src/components/ui/Flex';
import { useIsTablet } from '../../src/hooks/useIsTablet';
import { TabBar } from './TabBar';

interface RailLayoutProps extends PropsWithChildren {
    /** The state of the stack, whose first route is MainTabs. */
    state: NavigationState;
    dispatch: (action: NavigationAction) => void;
}

/** On a tablet, shows the navigation rail beside every screen of the stack. */
export function RailLayout({ state, dispatch, children }: RailLayoutProps): ReactNode {
    const isTablet = useIsTablet();
    return (
        <Row flex={1} align="stretch">
            {isTablet && (
                <TabBar
                    orientation="vertical"
                    selectedIndex={state.routes[0]?.state?.index ?? 0}
                    onSelect={(name) => dispatch(StackActions.popTo('MainTabs', { screen: name }))}
                />
            )}
            <Column flex={1}>{children}</Column>
        </Row>
    );
}
