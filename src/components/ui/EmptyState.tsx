import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../../designs/theme';
import { layout, spacing } from '../../../designs/tokens';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Typography } from './Typography';

interface EmptyStateProps extends PropsWithChildren {
    icon: IconName;
    iconColor?: ColorName;
    title: string;
    message?: string;
}

/** A first-use, no-results, failure or success state. `children` are its actions. */
export function EmptyState({
    icon,
    iconColor,
    title,
    message,
    children,
}: EmptyStateProps): ReactNode {
    return (
        <Column align="center" justify="center" gap="lg" style={styles.container}>
            <Illustration icon={icon} color={iconColor} />
            <Column gap="xs" style={styles.text}>
                <Typography variant="heading" align="center">
                    {title}
                </Typography>
                {message !== undefined && (
                    <Typography color="textSecondary" align="center">
                        {message}
                    </Typography>
                )}
            </Column>
            {children}
        </Column>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, padding: spacing.xl },
    text: { width: '100%', maxWidth: layout.dialogMaxWidth },
});
