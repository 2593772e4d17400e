import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../designs/tokens';
import { Column, Row } from './Flex';
import { Headline } from './Headline';
import { Typography } from './Typography';

interface LargeHeaderProps {
    /** An uppercase line above the headline. */
    label?: string;
    title: string;
    emphasis?: string;
    description?: string;
    actions?: ReactNode;
}

export function LargeHeader({
    label,
    title,
    emphasis,
    description,
    actions,
}: LargeHeaderProps): ReactNode {
    return (
        <Row gap="sm" style={styles.header}>
            <Column flex={1} gap="xs">
                {label !== undefined && (
                    <Typography variant="label" color="textSecondary">
                        {label}
                    </Typography>
                )}
                <Headline text={title} emphasis={emphasis} />
                {Boolean(description) && (
                    <Typography color="textSecondary">{description}</Typography>
                )}
            </Column>
            {actions}
        </Row>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: layout.touchTarget, paddingLeft: spacing.xs },
});
