import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../../designs/tokens';
import { Separator } from './Separator';
import { createStyleHook } from './useTheme';

interface CardSegmentProps extends PropsWithChildren {
    isFirst: boolean;
    isLast: boolean;
}

/** One row of a virtualised list. Consecutive segments look like one RowGroup. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <Separator />}
            {children}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    segment: {
        paddingHorizontal: spacing.lg,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.card,
        // Covers the subpixel gap between consecutive list items.
        boxShadow: `0 1px 0 ${colors.card}`,
    },
    first: {
        paddingTop: spacing.xs,
        borderTopWidth: 1,
        borderTopLeftRadius: radii.lg,
        borderTopRightRadius: radii.lg,
    },
    last: {
        paddingBottom: spacing.xs,
        borderBottomWidth: 1,
        borderBottomLeftRadius: radii.lg,
        borderBottomRightRadius: radii.lg,
    },
}));
