import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Row } from '../../../components/ui/Flex';
import { Typography } from '../../../components/ui/Typography';
import type { ChartSurface } from '../chartSurface';

/** The client's left and right, over the top corners of a figure. */
export function SideLabels({ surface }: { surface: ChartSurface }): ReactNode {
    return (
        <Row justify="space-between" style={styles.row}>
            {surface.sideLabels?.map((label) => (
                <Typography key={label} variant="label" color="textSecondary">
                    {label}
                </Typography>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: {
        position: 'absolute',
        top: spacing.md,
        left: spacing.lg,
        right: spacing.md,
        pointerEvents: 'none',
    },
});
