import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Column } from '../../../components/ui/Flex';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Typography } from '../../../components/ui/Typography';

/** A card of read-only paragraphs. It renders nothing if `items` is empty. */
export function LabelledTexts({ items }: { items: { label: string; text: string }[] }): ReactNode {
    if (items.length === 0) {
        return null;
    }
    return (
        <RowGroup>
            {items.map(({ label, text }) => (
                <Column key={label} gap="xs" style={styles.item}>
                    <Typography role="heading" variant="label" color="textSecondary">
                        {label}
                    </Typography>
                    <Typography selectable>{text}</Typography>
                </Column>
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({ item: { paddingVertical: spacing.md } });
