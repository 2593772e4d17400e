import type { ReactNode } from 'react';
import { Line, Svg } from 'react-native-svg';

import { useTheme } from './useTheme';

/** A dotted horizontal rule. A one-sided dotted border does not render on iOS. */
export function Separator(): ReactNode {
    const { colors } = useTheme();
    return (
        <Svg width="100%" height={2}>
            <Line
                x1={1}
                x2="100%"
                y1={1}
                y2={1}
                stroke={colors.track}
                strokeWidth={2}
                strokeDasharray="0.1 5"
                strokeLinecap="round"
            />
        </Svg>
    );
}
