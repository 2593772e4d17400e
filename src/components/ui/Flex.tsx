import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../../../designs/tokens';

interface FlexProps extends ViewProps {
    gap?: SpacingName;
    align?: ViewStyle['alignItems'];
    justify?: ViewStyle['justifyContent'];
    flex?: number;
    wraps?: boolean;
}

export function Column({
    gap,
    align,
    justify,
    flex,
    wraps = false,
    style,
    ...viewProps
}: FlexProps): ReactNode {
    const flexStyle: ViewStyle = {
        flex,
        gap: gap && spacing[gap],
        alignItems: align,
        justifyContent: justify,
        flexWrap: wraps ? 'wrap' : undefined,
    };
    return <View {...viewProps} style={[flexStyle, style]} />;
}

export function Row({ style, ...flexProps }: FlexProps): ReactNode {
    return <Column align="center" {...flexProps} style={[{ flexDirection: 'row' }, style]} />;
}
