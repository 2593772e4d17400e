import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../designs/tokens';
import { Typography } from './Typography';

/** A read-only label and value, for a RowGroup. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
    return (
        <View style={styles.row}>
            <Typography variant="caption" color="textSecondary">
                {label}
            </Typography>
            <Typography selectable>{value}</Typography>
        </View>
    );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
