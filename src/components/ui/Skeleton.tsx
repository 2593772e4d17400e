import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout, radii, spacing } from '../../../designs/tokens';
import { Column, Row } from './Flex';
import { createStyleHook } from './useTheme';

const TITLE_WIDTHS = ['70%', '55%', '80%', '60%'] as const;

export function Skeleton(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View accessible role="progressbar" aria-label={t('loading')} style={styles.container}>
            {TITLE_WIDTHS.map((width) => (
                <Row key={width} gap="md">
                    <View style={[styles.shape, styles.avatar]} />
                    <Column flex={1} gap="sm">
                        <View style={[styles.shape, { width, height: spacing.lg }]} />
                        <View style={[styles.shape, styles.subtitle]} />
                    </Column>
                </Row>
            ))}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    container: { gap: spacing.xl, padding: layout.gutter },
    shape: { borderRadius: radii.full, backgroundColor: colors.chip },
    avatar: { width: layout.touchTarget, height: layout.touchTarget },
    subtitle: { width: '40%', height: spacing.md },
}));
