import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../designs/tokens';
import { Card } from './Card';
import { Separator } from './Separator';

/** A card with a separator between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <Card style={styles.card}>
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Separator />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.xs } });
