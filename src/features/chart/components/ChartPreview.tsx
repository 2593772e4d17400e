import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../../../designs/tokens';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Flex';
import { Typography } from '../../../components/ui/Typography';
import { createStyleHook } from '../../../components/ui/useTheme';
import type { ChartSnapshot } from '../chartSnapshot';
import { listMarkedSurfaces } from '../chartSurface';
import { describeMarks } from '../composeFindings';
import { SideLabels } from './SideLabels';
import { SurfacePreview } from './SurfacePreview';
import { SymbolGlyph } from './SymbolGlyph';

/** Every marked view with the legend. It renders nothing for a chart without marks. */
export function ChartPreview({ chart }: { chart: ChartSnapshot }): ReactNode {
    const { t } = useTranslation('chart');
    const styles = useStyles();
    if (chart.marks.length === 0) {
        return null;
    }
    return (
        <Card label={t('title')} gap="md">
            <Row gap="md" align="flex-start" wraps>
                {listMarkedSurfaces(chart).map((surface) => (
                    <Column
                        key={surface.key}
                        accessible
                        role="img"
                        aria-label={[
                            t('canvas.label', { title: surface.title }),
                            ...describeMarks({ ...chart, marks: surface.marks }),
                        ].join('\n')}
                        gap="xs"
                        style={styles.surface}
                    >
                        <View style={styles.frame}>
                            <SurfacePreview
                                surface={surface}
                                display="preview"
                                style={styles.preview}
                            />
                            <SideLabels surface={surface} />
                        </View>
                        <Typography variant="caption" color="textSecondary" align="center">
                            {surface.title}
                        </Typography>
                    </Column>
                ))}
            </Row>
            <Row wraps style={styles.legend}>
                {chart.legend.map((symbol) => (
                    <Row key={symbol.symbolIndex} gap="sm" style={styles.legendItem}>
                        <SymbolGlyph symbol={symbol} size="sm" />
                        <Typography variant="captionMedium">{symbol.name}</Typography>
                    </Row>
                ))}
            </Row>
        </Card>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    surface: { flexGrow: 1, flexBasis: 220 },
    frame: { overflow: 'hidden', borderRadius: radii.md, borderWidth: 1, borderColor: colors.chip },
    preview: { height: 300 },
    legend: { columnGap: spacing.lg, rowGap: spacing.sm },
    legendItem: { maxWidth: '100%' },
}));
