import type { ReactNode } from 'react';

import { radii, spacing } from '../../../../designs/tokens';
import { maxFontScales } from '../../../../designs/typography';
import { Row } from '../../../components/ui/Flex';
import { Typography } from '../../../components/ui/Typography';
import { createStyleHook } from '../../../components/ui/useTheme';
import type { ChartSurface } from '../chartSurface';

/** The client's left and right, over the top corners of a figure. */
export function SideLabels({ surface }: { surface: ChartSurface }): ReactNode {
    const styles = useStyles();
    return (
        <Row justify="space-between" style={styles.row}>
            {surface.sideLabels?.map((label) => (
                <Typography
                    key={label}
                    variant="label"
                    color="textSecondary"
                    maxFontSizeMultiplier={maxFontScales.pinned}
                    style={styles.label}
                >
                    {label}
                </Typography>
            ))}
        </Row>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    row: {
        position: 'absolute',
        top: spacing.sm,
        left: spacing.sm,
        right: spacing.sm,
        pointerEvents: 'none',
    },
    label: { padding: spacing.xs, borderRadius: radii.sm, backgroundColor: colors.card },
}));
