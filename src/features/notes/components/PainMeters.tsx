import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Column, Row } from '../../../components/ui/Flex';
import { useFontScale } from '../../../components/ui/fontScale';
import { TickBar } from '../../../components/ui/TickBar';
import { Typography } from '../../../components/ui/Typography';
import { BLANK_VALUE } from '../../../utils/text';
import { MAX_PAIN_SCORE, PAIN_FIELD_NAMES, type PainScores } from '../note';

const LABEL_MIN_WIDTH = 52;

export function PainRow({
    fieldName,
    children,
}: PropsWithChildren<{ fieldName: keyof PainScores }>): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'pain' });
    const fontScale = useFontScale();
    const labelStyle = { minWidth: LABEL_MIN_WIDTH * fontScale, flexShrink: 0 };
    return (
        <Row gap="xs">
            <Typography variant="caption" color="textSecondary" style={labelStyle}>
                {t(`${fieldName}.label`)}
            </Typography>
            {children}
        </Row>
    );
}

export function PainMeters({ scores }: { scores: PainScores }): ReactNode {
    return (
        <Column gap="xs">
            {PAIN_FIELD_NAMES.map((fieldName) => {
                const score = scores[fieldName];
                return (
                    <PainRow key={fieldName} fieldName={fieldName}>
                        <TickBar fraction={score === null ? null : score / MAX_PAIN_SCORE} />
                        <Typography variant="bodyStrong" align="right" style={styles.score}>
                            {score ?? BLANK_VALUE}
                        </Typography>
                    </PainRow>
                );
            })}
        </Column>
    );
}

const styles = StyleSheet.create({
    score: { minWidth: spacing.xl, flexShrink: 0 },
});
