import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Flex';
import { Icon } from '../../../components/ui/Icon';
import { Typography } from '../../../components/ui/Typography';
import type { ChartSnapshot } from '../chartSnapshot';
import { getBodySurface, listMarkedSurfaces } from '../chartSurface';
import { SurfacePreview } from './SurfacePreview';
import { SymbolGlyph } from './SymbolGlyph';

const THUMBNAIL_SIZE = 104;

interface ChartSummaryCardProps {
    chart: ChartSnapshot;
    onPress: () => void;
}

export function ChartSummaryCard({ chart, onPress }: ChartSummaryCardProps): ReactNode {
    const { t } = useTranslation('chart');
    const surfaces = listMarkedSurfaces(chart);
    const [mainSurface] = surfaces.sort(
        (first, second) => second.marks.length - first.marks.length,
    );
    const markCount = chart.marks.length;

    function getSummary(): string {
        if (mainSurface === undefined) {
            return t('summary.emptyTitle');
        }
        return surfaces.length === 1
            ? t(`summary.${mainSurface.view}`, { count: markCount, name: mainSurface.title })
            : t('summary.multipleViews', { markCount, viewCount: surfaces.length });
    }

    const summary = getSummary();
    return (
        <Card
            accessibilityLabel={`${t('title')}, ${summary}`}
            onPress={onPress}
            style={styles.card}
        >
            <SurfacePreview
                surface={mainSurface ?? { ...getBodySurface('back'), marks: [] }}
                display="thumbnail"
                style={styles.thumbnail}
            />
            <Column flex={1} gap="xs" style={styles.text}>
                <Typography variant="label" color="textSecondary">
                    {t('title')}
                </Typography>
                <Typography variant="bodyStrong">{summary}</Typography>
                {markCount === 0 ? (
                    <Typography variant="caption" color="textSecondary">
                        {t('summary.emptyMessage')}
                    </Typography>
                ) : (
                    <Row gap="sm" wraps>
                        {chart.legend.map((symbol) => (
                            <SymbolGlyph key={symbol.symbolIndex} symbol={symbol} size="md" />
                        ))}
                    </Row>
                )}
            </Column>
            <Icon name="arrow-forward" />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: 0,
        paddingLeft: spacing.md,
    },
    thumbnail: { width: THUMBNAIL_SIZE, minHeight: THUMBNAIL_SIZE, alignSelf: 'stretch' },
    text: { paddingVertical: spacing.md },
});
