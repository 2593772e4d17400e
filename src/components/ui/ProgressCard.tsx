import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../designs/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Flex';
import { ProgressMeter } from './ProgressMeter';
import { Typography } from './Typography';

interface ProgressCardProps {
    title: string;
    message?: string;
    /** From 0 to 1. */
    fraction: number;
    onCancel?: () => void;
}

/** The state of a long operation. */
export function ProgressCard({ title, message, fraction, onCancel }: ProgressCardProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Card style={styles.card}>
            <Column gap="xs">
                <Typography variant="heading">{title}</Typography>
                {message !== undefined && <Typography color="textSecondary">{message}</Typography>}
            </Column>
            <ProgressMeter accessibilityLabel={title} fraction={fraction} />
            {onCancel && <Button variant="subtle" label={t('cancel')} onPress={onCancel} />}
        </Card>
    );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg, padding: spacing.xl } });
