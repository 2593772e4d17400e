import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../../components/ui/Flex';
import { Separator } from '../../../components/ui/Separator';
import { Typography } from '../../../components/ui/Typography';
import type { MeasureSnapshot } from '../measure';
import { describeMeasure } from '../measureDescription';
import { ScoreSummary } from './ScoreSummary';

interface MeasureResultsProps {
    measure: MeasureSnapshot;
    showsRows?: boolean;
}

/** The title, score and rows of one measure, as the content of a Card. */
export function MeasureResults({ measure, showsRows = true }: MeasureResultsProps): ReactNode {
    const { title, score, rows } = describeMeasure(measure);
    return (
        <>
            <Typography variant="label" color="textSecondary">
                {title}
            </Typography>
            {score && <ScoreSummary score={score} />}
            {showsRows &&
                rows.map(({ label, value, detail }, index) => (
                    <Fragment key={index}>
                        {(index > 0 || score !== null) && <Separator />}
                        <Row accessible gap="md" align="baseline">
                            <Column flex={1}>
                                <Typography>{label}</Typography>
                                {detail !== '' && (
                                    <Typography variant="caption" color="textSecondary">
                                        {detail}
                                    </Typography>
                                )}
                            </Column>
                            <Typography variant="heading" style={styles.value}>
                                {value}
                            </Typography>
                        </Row>
                    </Fragment>
                ))}
        </>
    );
}

const styles = StyleSheet.create({ value: { flexShrink: 0 } });
