import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Flex';
import { IconButton } from '../../../components/ui/IconButton';
import { Typography } from '../../../components/ui/Typography';

interface ItemCardProps extends PropsWithChildren {
    title: string;
    subtitle?: string;
    onRemove: () => void;
}

/** A removable movement, muscle or activity. */
export function ItemCard({ title, subtitle, onRemove, children }: ItemCardProps): ReactNode {
    const { t } = useTranslation('measures');
    return (
        <Card>
            <Row gap="sm" align="flex-start">
                <Column flex={1}>
                    <Typography role="heading" variant="bodyStrong">
                        {title}
                    </Typography>
                    {Boolean(subtitle) && (
                        <Typography variant="caption" color="textSecondary">
                            {subtitle}
                        </Typography>
                    )}
                </Column>
                <Column style={styles.removeButton}>
                    <IconButton
                        variant="plain"
                        icon="close"
                        color="textSecondary"
                        accessibilityLabel={t('form.removeItem', { name: title })}
                        onPress={onRemove}
                    />
                </Column>
            </Row>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({ removeButton: { margin: -spacing.md } });
