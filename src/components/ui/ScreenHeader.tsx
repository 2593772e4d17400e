import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout } from '../../../designs/tokens';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

export interface ScreenHeaderProps {
    title?: string;
    subtitle?: string;
    onBack?: () => void;
    actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Row gap="md" style={styles.header}>
            {onBack && (
                <IconButton icon="arrow-back" accessibilityLabel={t('back')} onPress={onBack} />
            )}
            <Column flex={1}>
                {title !== undefined && (
                    <Typography role="heading" variant="title" numberOfLines={2}>
                        {title}
                    </Typography>
                )}
                {subtitle !== undefined && (
                    <Typography variant="caption" color="textSecondary" numberOfLines={2}>
                        {subtitle}
                    </Typography>
                )}
            </Column>
            {actions}
        </Row>
    );
}

const styles = StyleSheet.create({ header: { minHeight: layout.touchTarget } });
