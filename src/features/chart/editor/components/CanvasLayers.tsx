import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';

import { createStyleHook, useTheme } from '../../../../components/ui/useTheme';
import type { Size } from '../../../../utils/geometry';
import { getRectTransform } from '../../../../utils/viewport';
import { toSurfacePoint, type ChartSurface } from '../../chartSurface';
import { GLYPH_SIZE } from '../../chartSymbol';
import { BodyFigure } from '../../components/BodyFigure';
import { MarkLayer } from '../../components/MarkLayer';
import { SurfaceImage } from '../../components/SurfaceImage';
import { SurfaceSvg } from '../../components/SurfaceSvg';
import { getMarkScale, PEN_STROKE_WIDTH } from '../../markGeometry';
import type { CanvasGestures } from '../useCanvasGestures';
import type { ChartEditorState } from '../useChartEditor';
import { DragOverlay, LiveStroke } from './TraceOverlays';

const PREVIOUS_MARK_OPACITY = 0.3;
const SELECTION_OPACITY = 0.14;
const SELECTION_RADIUS = 0.8 * GLYPH_SIZE;
const ERASER_TRACE_WIDTH = 22;

interface CanvasLayersProps {
    editor: ChartEditorState;
    surface: ChartSurface;
    gestures: CanvasGestures;
    canvasSize: Size;
    /** The part of the canvas that the surface fits at zoom 1. */
    containerSize: Size;
}

/**
 * An SVG is rasterised at its layout size, so scaling its view blurs it. The committed zoom is
 * therefore in the viewBox, inside a transform that cancels the animated one when no gesture is
 * running. An unzoomed copy beneath it fills the edges that a gesture uncovers.
 */
export function CanvasLayers({
    editor,
    surface,
    gestures,
    canvasSize,
    containerSize,
}: CanvasLayersProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const { view, imageFileId } = surface;
    const { tool, surfaceMarks, selectedMark } = editor;
    const { animatedStyle, fittedRect, contentRect, trace, draggedMarkId } = gestures;
    const displayScale = contentRect.width / surface.width;
    const svgProps = { size: canvasSize, surface, contentRect };
    const layerProps = { surface, markScale: getMarkScale(displayScale, 'editor') };
    const selectionCenter =
        selectedMark && draggedMarkId === null && toSurfacePoint(selectedMark.points[0], surface);
    const inverseTransform = getRectTransform(contentRect, fittedRect, containerSize);

    return (
        <>
            <Animated.View style={[styles.layer, containerSize, animatedStyle]}>
                {imageFileId !== null && (
                    <SurfaceImage fileId={imageFileId} rect={fittedRect} isZoomable />
                )}
                {view !== 'custom' && (
                    <SurfaceSvg {...svgProps} contentRect={fittedRect}>
                        <BodyFigure view={view} displayScale={1} tintedMarks={[]} />
                    </SurfaceSvg>
                )}
                <View style={[styles.layer, containerSize, { transform: inverseTransform }]}>
                    {view !== 'custom' && <View style={[styles.opaqueLayer, canvasSize]} />}
                    <SurfaceSvg {...svgProps}>
                        {view !== 'custom' && (
                            <BodyFigure
                                view={view}
                                displayScale={displayScale}
                                tintedMarks={selectedMark ? [selectedMark] : []}
                            />
                        )}
                        {editor.showsPreviousMarks && (
                            <G testID="previous-marks" opacity={PREVIOUS_MARK_OPACITY}>
                                <MarkLayer {...layerProps} marks={editor.previousSurfaceMarks} />
                            </G>
                        )}
                        {selectionCenter && (
                            <Circle
                                cx={selectionCenter.x}
                                cy={selectionCenter.y}
                                r={SELECTION_RADIUS * layerProps.markScale}
                                fill={selectedMark.color}
                                fillOpacity={SELECTION_OPACITY}
                            />
                        )}
                        <G testID="current-marks">
                            <MarkLayer
                                {...layerProps}
                                marks={surfaceMarks.filter(({ id }) => id !== draggedMarkId)}
                            />
                        </G>
                    </SurfaceSvg>
                </View>
            </Animated.View>
            {draggedMarkId !== null && (
                <DragOverlay trace={trace}>
                    <SurfaceSvg {...svgProps}>
                        <MarkLayer
                            {...layerProps}
                            marks={surfaceMarks.filter(({ id }) => id === draggedMarkId)}
                        />
                    </SurfaceSvg>
                </DragOverlay>
            )}
            {tool === 'pen' && (
                <LiveStroke
                    trace={trace}
                    color={editor.penColor}
                    width={PEN_STROKE_WIDTH * displayScale}
                />
            )}
            {tool === 'eraser' && (
                <LiveStroke trace={trace} color={colors.track} width={ERASER_TRACE_WIDTH} />
            )}
        </>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    layer: { position: 'absolute', pointerEvents: 'none' },
    opaqueLayer: { position: 'absolute', backgroundColor: colors.card },
}));
