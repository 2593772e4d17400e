import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../designs/tokens';
import { Typography, type TypographyProps } from './Typography';

const MAX_HEADLINE_FONT_SCALE = 1.2;

interface HeadlineProps extends Pick<TypographyProps, 'align' | 'numberOfLines'> {
    text: string;
    /** The end of the headline, set in the italic serif. */
    emphasis?: string;
}

export function Headline({ text, emphasis, ...textProps }: HeadlineProps): ReactNode {
    return (
        <Typography
            role="heading"
            variant="headline"
            maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
            {...textProps}
            style={styles.headline}
        >
            {text && emphasis ? `${text} ` : text}
            <Typography variant="headlineEmphasis" maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}>
                {emphasis}
            </Typography>
        </Typography>
    );
}

const styles = StyleSheet.create({
    // A native Text clips at its bounds, and an accented capital exceeds this line height.
    headline: { paddingTop: spacing.sm, marginTop: -spacing.sm },
});
