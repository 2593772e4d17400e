import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '../../../../components/ui/IconButton';
import type { Size } from '../../../../utils/geometry';
import {
    FITTED_VIEWPORT,
    getCenterPoint,
    MAX_ZOOM,
    zoomViewport,
} from '../../../../utils/viewport';
import type { ChartSurface } from '../../chartSurface';
import { loadRegionPolygons } from '../../findRegion';
import { useCanvasGestures } from '../useCanvasGestures';
import type { ChartEditorState } from '../useChartEditor';
import { CanvasControls, IMAGE_HEADER_HEIGHT } from './CanvasControls';
import { CanvasLayers } from './CanvasLayers';

const ZOOM_STEP = 1.6;
/** Lets every part of the surface be panned clear of the selection bar. */
const BOTTOM_INSET = 56;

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
    const top = view === 'custom' ? IMAGE_HEADER_HEIGHT : 0;
    const canvasSize = { width: size.width, height: Math.max(1, size.height - top) };

    const layout = useMemo(() => {
        const height = Math.max(1, size.height - top - BOTTOM_INSET);
        return { containerSize: { width: size.width, height }, contentSize: surface };
    }, [size, top, surface]);
    const gestures = useCanvasGestures(editor, surface, layout);
    const { viewport, setViewport } = gestures;

    useEffect(() => {
        if (view !== 'custom') {
            loadRegionPolygons(view);
        }
    }, [view]);

    function increaseZoom(): void {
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
            <CanvasControls
                surface={surface}
                leadingButtons={controls}
                trailingButtons={
                    <>
                        <IconButton
                            icon="add"
                            accessibilityLabel={t('zoomIn')}
                            isDisabled={viewport.zoom === MAX_ZOOM}
                            onPress={increaseZoom}
                        />
                        <IconButton
                            icon="scan-outline"
                            accessibilityLabel={t('resetZoom')}
                            isDisabled={viewport.zoom === 1}
                            onPress={() => setViewport(FITTED_VIEWPORT)}
                        />
                    </>
                }
            />
        </>
    );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute', overflow: 'hidden' } });
