import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../../../designs/tokens';
import { Column, Row } from '../../../components/ui/Flex';
import { IconButton } from '../../../components/ui/IconButton';
import { Typography } from '../../../components/ui/Typography';
import { createStyleHook } from '../../../components/ui/useTheme';
import { STARTER_DIAGNOSES } from '../codes/starterDiagnoses';
import { getDiagnosisLetter } from '../invoice';

interface DiagnosisRowProps {
    code: string;
    index: number;
    onRemove?: () => void;
}

export function DiagnosisRow({ code, index, onRemove }: DiagnosisRowProps): ReactNode {
    const { t } = useTranslation('billing');
    const styles = useStyles();
    return (
        <Row gap="md">
            <View style={styles.letter}>
                <Typography variant="captionStrong" color="accentText">
                    {getDiagnosisLetter(index)}
                </Typography>
            </View>
            <Column flex={1}>
                <Typography variant="bodyMedium">{code}</Typography>
                {code in STARTER_DIAGNOSES && (
                    <Typography variant="caption" color="textSecondary">
                        {STARTER_DIAGNOSES[code]}
                    </Typography>
                )}
            </Column>
            {onRemove && (
                <IconButton
                    variant="plain"
                    icon="close"
                    color="textSecondary"
                    accessibilityLabel={t('diagnoses.remove', { code })}
                    onPress={onRemove}
                />
            )}
        </Row>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    letter: {
        minWidth: spacing.xxl,
        minHeight: spacing.xxl,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
        backgroundColor: colors.accentSurface,
    },
}));
