import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Svg } from 'react-native-svg';

import type { Rect, Size } from '../../../utils/geometry';
import { formatViewBox } from '../chartViewport';

interface SurfaceSvgProps extends PropsWithChildren {
    size: Size;
    surface: Size;
    /** Where the surface appears, in points. */
    contentRect: Rect;
}

/** An absolutely positioned SVG whose children are in surface units. */
export function SurfaceSvg({ size, surface, contentRect, children }: SurfaceSvgProps): ReactNode {
    return (
        <Svg {...size} viewBox={formatViewBox(contentRect, surface, size)} style={styles.svg}>
            {children}
        </Svg>
    );
}

const styles = StyleSheet.create({ svg: { position: 'absolute', top: 0, left: 0 } });
