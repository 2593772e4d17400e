import { Text } from '@rneui/base';
import { use, type ReactNode } from 'react';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../../../designs/theme';
import { textStyles, type TextVariant } from '../../../designs/typography';
import { MaxFontScaleContext } from './fontScale';
import { useTheme } from './useTheme';

export interface TypographyProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: TextStyle['textAlign'];
}

export function Typography({
    variant = 'body',
    color = 'text',
    align,
    style,
    ...textProps
}: TypographyProps): ReactNode {
    const { colors } = useTheme();
    return (
        <Text
            maxFontSizeMultiplier={use(MaxFontScaleContext)}
            {...textProps}
            style={[
                styles.text,
                styles[variant],
                { color: colors[color], textAlign: align },
                style,
            ]}
        />
    );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 }, ...textStyles });
