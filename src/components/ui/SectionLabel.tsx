import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../designs/tokens';
import { Typography } from './Typography';

/** An uppercase heading above a card, aligned with the card's content. */
export function SectionLabel({ text }: { text: string }): ReactNode {
    return (
        <Typography role="heading" variant="label" color="textSecondary" style={styles.label}>
            {text}
        </Typography>
    );
}

const styles = StyleSheet.create({
    label: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
