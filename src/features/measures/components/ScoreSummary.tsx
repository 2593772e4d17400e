import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Column, Row } from '../../../components/ui/Flex';
import { TickBar } from '../../../components/ui/TickBar';
import { Typography } from '../../../components/ui/Typography';
import type { ScoreDescription } from '../measureDescription';

interface ScoreSummaryProps {
    score: ScoreDescription;
    /** For a screen footer. */
    isCompact?: boolean;
}

export function ScoreSummary({ score, isCompact = false }: ScoreSummaryProps): ReactNode {
    return (
        <Column accessible style={isCompact && styles.compact}>
            <Row gap="lg">
                <Row gap="sm" align="baseline">
                    <Typography variant={isCompact ? 'heading' : 'number'}>
                        {score.value}
                    </Typography>
                    <Typography variant="caption" color="textSecondary">
                        {score.scale}
                    </Typography>
                </Row>
                <Column flex={1}>
                    <TickBar
                        fraction={score.fraction}
                        height={isCompact ? spacing.lg : spacing.xl}
                    />
                </Column>
            </Row>
            {score.detail !== '' && (
                <Typography variant="caption" color="textSecondary">
                    {score.detail}
                </Typography>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({ compact: { paddingHorizontal: spacing.lg } });
