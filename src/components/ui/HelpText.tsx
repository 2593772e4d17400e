import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../designs/tokens';
import { Typography } from './Typography';

/** An explanation beside a card, aligned with the card's content. */
export function HelpText({ text }: { text: string }): ReactNode {
    return (
        <Typography variant="caption" color="textSecondary" style={styles.text}>
            {text}
        </Typography>
    );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: spacing.lg } });
