import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../../../designs/tokens';
import { Column, Row } from '../../../../components/ui/Flex';
import { MeasuredView } from '../../../../components/ui/MeasuredView';
import { Typography } from '../../../../components/ui/Typography';
import type { ChartSurface } from '../../chartSurface';
import { SideLabels } from '../../components/SideLabels';

export const IMAGE_HEADER_HEIGHT = layout.touchTarget + 2 * spacing.sm;
const MIN_TITLE_WIDTH = 64;
const COLUMN_TOP = spacing.xxl + spacing.sm;

interface CanvasControlsProps {
    surface: ChartSurface;
    leadingButtons: ReactNode;
    trailingButtons: ReactNode;
}

/** Buttons in the empty corners of a figure, or in a header above a custom image. */
export function CanvasControls({
    surface,
    leadingButtons,
    trailingButtons,
}: CanvasControlsProps): ReactNode {
    if (surface.view === 'custom') {
        return (
            <Row gap="sm" style={styles.imageHeader}>
                {leadingButtons}
                <MeasuredView style={styles.title}>
                    {({ width }) =>
                        width >= MIN_TITLE_WIDTH && (
                            <Typography variant="captionStrong" numberOfLines={1}>
                                {surface.title}
                            </Typography>
                        )
                    }
                </MeasuredView>
                {trailingButtons}
            </Row>
        );
    }
    return (
        <>
            <SideLabels surface={surface} />
            <Column gap="sm" style={styles.leadingColumn}>
                {leadingButtons}
            </Column>
            <Column gap="sm" style={styles.trailingColumn}>
                {trailingButtons}
            </Column>
        </>
    );
}

const styles = StyleSheet.create({
    imageHeader: { height: IMAGE_HEADER_HEIGHT, paddingHorizontal: spacing.sm },
    title: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
    leadingColumn: { position: 'absolute', top: COLUMN_TOP, left: spacing.sm },
    trailingColumn: { position: 'absolute', top: COLUMN_TOP, right: spacing.sm },
});
