import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import type { Size } from '../../utils/geometry';

interface MeasuredViewProps extends Omit<ViewProps, 'children' | 'onLayout'> {
    children: (size: Size) => ReactNode;
}

/** Renders `children` once its own size is known. The size is always positive. */
export function MeasuredView({ children, ...viewProps }: MeasuredViewProps): ReactNode {
    const [size, setSize] = useState<Size | null>(null);

    function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
        const { width, height } = nativeEvent.layout;
        if (width > 0 && height > 0) {
            setSize({ width, height });
        }
    }

    return (
        <View {...viewProps} onLayout={handleLayout}>
            {size && children(size)}
        </View>
    );
}
