import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { layout, spacing } from '../../../designs/tokens';
import { Typography, type TypographyProps } from './Typography';

const MAX_HEADLINE_FONT_SCALE = 1.2;

interface HeadlineProps extends Pick<TypographyProps, 'align' | 'numberOfLines'> {
    text: string;
    /** The end of the headline, set in the italic serif. */
    emphasis?: string;
}

export function Headline({ text, emphasis, ...textProps }: HeadlineProps): ReactNode {
    const isCompact = useWindowDimensions().width < layout.compactBreakpoint;
    const variant = isCompact ? 'compactHeadline' : 'headline';
    return (
        <Typography
            role="heading"
            variant={variant}
            maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
            {...textProps}
            style={styles.headline}
        >
            {text && emphasis ? `${text} ` : text}
            <Typography
                variant={`${variant}Emphasis`}
                maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
            >
                {emphasis}
            </Typography>
        </Typography>
    );
}

const styles = StyleSheet.create({
    // A native Text clips at its bounds, and an accented capital exceeds this line height.
    headline: { paddingTop: spacing.sm, marginTop: -spacing.sm },
});
