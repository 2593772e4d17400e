import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../../../designs/tokens';
import { Column, Row } from '../../../components/ui/Flex';
import { Typography } from '../../../components/ui/Typography';
import { createStyleHook } from '../../../components/ui/useTheme';
import { useLiveRegionAnnouncement } from '../../../hooks/useLiveRegionAnnouncement';

interface PasscodeIndicatorProps {
    enteredCount: number;
    totalCount: number;
    error: string | null;
}

export function PasscodeIndicator({
    enteredCount,
    totalCount,
    error,
}: PasscodeIndicatorProps): ReactNode {
    const { t } = useTranslation('lock');
    const styles = useStyles();
    useLiveRegionAnnouncement(error);
    return (
        <Column align="center">
            <Row
                accessible
                role="img"
                aria-label={t('enteredDigits', { count: enteredCount })}
                gap="lg"
            >
                {Array.from({ length: totalCount }, (_, index) => (
                    <View key={index} style={[styles.dot, index < enteredCount && styles.filled]} />
                ))}
            </Row>
            <View aria-live="polite" style={styles.errorArea}>
                {error !== null && (
                    <Typography
                        role="alert"
                        variant="captionMedium"
                        color="dangerText"
                        align="center"
                    >
                        {error}
                    </Typography>
                )}
            </View>
        </Column>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    dot: { width: 14, height: 14, borderRadius: radii.full, backgroundColor: colors.track },
    filled: { backgroundColor: colors.accent },
    // Reserves one line, so that an error does not move the keypad.
    errorArea: { minHeight: 48, justifyContent: 'center', paddingVertical: spacing.xs },
}));
