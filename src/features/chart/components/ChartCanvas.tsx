import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { layout as layoutTokens, spacing } from '../../../../designs/tokens';
import { Column, Row } from '../../../components/ui/Flex';
import { IconButton } from '../../../components/ui/IconButton';
import {
    FITTED_VIEWPORT,
    getCenterPoint,
    MAX_ZOOM,
    zoomViewport,
    type Size,
} from '../../../utils/viewport';
import type { ChartSurface } from '../chartSurface';
import { loadRegionPolygons } from '../findRegion';
import { useCanvasGestures } from '../useCanvasGestures';
import type { ChartEditorState } from '../useChartEditor';
import { CanvasLayers } from './CanvasLayers';
import { SideLabels } from './SideLabels';

const ZOOM_STEP = 1.6;
const CONTROL_ROW_HEIGHT = layoutTokens.touchTarget + 2 * spacing.sm;

interface ChartCanvasProps {
    editor: ChartEditorState;
    surface: ChartSurface;
    size: Size;
    /** Icon buttons, displayed opposite the zoom controls. */
    controls: ReactNode;
}

export function ChartCanvas({ editor, surface, size, controls }: ChartCanvasProps): ReactNode {
    const { t } = useTranslation('chart', { keyPrefix: 'canvas' });
    const { view } = surface;
    // The controls occupy the empty corners of a figure, but would cover part of an image.
    const top = view === 'custom' ? CONTROL_ROW_HEIGHT : 0;
    const ControlGroup = view === 'custom' ? Row : Column;
    const controlsTop = view === 'custom' ? spacing.sm : spacing.xxl + spacing.xs;
    const canvasSize = { width: size.width, height: size.height - top };

    const layout = useMemo(() => {
        // The bottom inset lets every part of the surface be panned clear of the selection bar.
        const height = Math.max(1, size.height - top - layoutTokens.touchTarget);
        return { containerSize: { width: size.width, height }, contentSize: surface };
    }, [size, top, surface]);
    const gestures = useCanvasGestures(editor, surface, layout);
    const { viewport, setViewport } = gestures;

    useEffect(() => {
        if (view !== 'custom') {
            loadRegionPolygons(view);
        }
    }, [view]);

    function zoomIn(): void {
        setViewport(
            zoomViewport(viewport, layout, ZOOM_STEP, getCenterPoint(layout.containerSize)),
        );
    }

    return (
        <>
            <GestureDetector gesture={gestures.gesture}>
                <View
                    accessible
                    role="img"
                    aria-label={t('label', { title: surface.title })}
                    style={[styles.canvas, canvasSize, { top }]}
                >
                    <CanvasLayers
                        editor={editor}
                        surface={surface}
                        gestures={gestures}
                        canvasSize={canvasSize}
                        containerSize={layout.containerSize}
                    />
                </View>
            </GestureDetector>
            <SideLabels surface={surface} />
            <ControlGroup gap="sm" style={[styles.leadingControls, { top: controlsTop }]}>
                {controls}
            </ControlGroup>
            <ControlGroup gap="sm" style={[styles.zoomControls, { top: controlsTop }]}>
                <IconButton
                    icon="add"
                    accessibilityLabel={t('zoomIn')}
                    isDisabled={viewport.zoom === MAX_ZOOM}
                    onPress={zoomIn}
                />
                <IconButton
                    icon="scan-outline"
                    accessibilityLabel={t('resetZoom')}
                    isDisabled={viewport.zoom === 1}
                    onPress={() => setViewport(FITTED_VIEWPORT)}
                />
            </ControlGroup>
        </>
    );
}

const styles = StyleSheet.create({
    canvas: { position: 'absolute', overflow: 'hidden' },
    leadingControls: { position: 'absolute', left: spacing.sm },
    zoomControls: { position: 'absolute', right: spacing.sm },
});
