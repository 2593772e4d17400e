import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from './Flex';
import { useFontScale } from './fontScale';

interface FieldRowProps extends PropsWithChildren {
    /** At the default text size. */
    minFieldWidth?: number;
}

/** Form fields of equal width, which wrap in a narrow window or at a large text size. */
export function FieldRow({ minFieldWidth = 120, children }: FieldRowProps): ReactNode {
    const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minFieldWidth * useFontScale() };
    return (
        <Row gap="md" align="flex-start" wraps>
            {Children.map(children, (field) => (
                <View style={fieldStyle}>{field}</View>
            ))}
        </Row>
    );
}
