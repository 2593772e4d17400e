import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePinchPan, type PinchPan } from '../../../hooks/usePinchPan';
import type { Point, Rect } from '../../../utils/geometry';
import {
    getContentRect,
    normalizePoint,
    panViewport,
    type Viewport,
    type ViewportLayout,
} from '../../../utils/viewport';
import { toSurfacePoint, type ChartSurface } from '../chartSurface';
import { getInitialViewport } from '../chartViewport';
import { getMarkScale } from '../markGeometry';
import { createPointerGesture } from './createPointerGesture';
import { findTargetMarkId, listErasedMarkIds, listMarkTargets } from './markHitTest';
import { getDisplacement, IDLE_TRACE, type PointerTrace } from './pointerTrace';
import type { ChartEditorState } from './useChartEditor';

/** In points. */
const DRAG_TARGET_RADIUS = 22;

export interface CanvasGestures extends PinchPan {
    /** Where the surface is drawn at the committed `viewport`. */
    contentRect: Rect;
    trace: SharedValue<PointerTrace>;
    draggedMarkId: string | null;
}

/** One pointer applies the editor's tool, moves a mark or pans. Two fingers zoom and pan. */
export function useCanvasGestures(
    editor: ChartEditorState,
    surface: ChartSurface,
    layout: ViewportLayout,
): CanvasGestures {
    const { tool, surfaceMarks, previousSurfaceMarks } = editor;
    const trace = useSharedValue(IDLE_TRACE);
    const liveDraggedMarkId = useSharedValue<string | null>(null);
    const [draggedMarkId, setDraggedMarkId] = useState<string | null>(null);
    const [initialViewport] = useState(() =>
        getInitialViewport([...surfaceMarks, ...previousSurfaceMarks], layout),
    );
    const isSuspended = useDerivedValue(() => trace.get().isStylusInUse);
    const pinchPan = usePinchPan(layout, { minPanPointerCount: 2, initialViewport, isSuspended });
    const { liveViewport, commitViewport } = pinchPan;

    const contentRect = getContentRect(pinchPan.viewport, layout);
    const displayScale = contentRect.width / surface.width;
    const markScale = getMarkScale(displayScale, 'editor');
    const isDrawingTool = tool === 'pen' || tool === 'eraser';
    const targets = isDrawingTool ? [] : listMarkTargets(surfaceMarks, surface, markScale);

    function normalizeTrace({ points }: PointerTrace): Point[] {
        'worklet';
        const liveRect = getContentRect(liveViewport.get(), layout);
        return points.map((point) => normalizePoint(point, liveRect));
    }

    function applyTool(points: Point[], isDrag: boolean): void {
        const surfacePoints = points.map((point) => toSurfacePoint(point, surface));
        if (tool === 'pen') {
            editor.addStroke(points);
        } else if (tool === 'eraser') {
            const eraserPoints = isDrag ? surfacePoints : surfacePoints.slice(0, 1);
            editor.removeMarks(listErasedMarkIds(surfaceMarks, surface, markScale, eraserPoints));
        } else if (points[0] && surfacePoints[0]) {
            editor.handleTap(points[0], findTargetMarkId(targets, surfacePoints[0], 0));
        }
    }

    function finishDrag(viewport: Viewport, movedMarkId: string | null, points: Point[]): void {
        commitViewport(viewport);
        setDraggedMarkId(null);
        if (movedMarkId !== null) {
            editor.moveMark(movedMarkId, getDisplacement(points));
        }
    }

    const pointerGesture = createPointerGesture(trace, {
        onDragStart: (currentTrace) => {
            'worklet';
            const [startPoint] = normalizeTrace(currentTrace);
            if (startPoint && !isDrawingTool) {
                const surfacePoint = toSurfacePoint(startPoint, layout.contentSize);
                const radius = DRAG_TARGET_RADIUS / displayScale;
                liveDraggedMarkId.set(findTargetMarkId(targets, surfacePoint, radius));
                scheduleOnRN(setDraggedMarkId, liveDraggedMarkId.get());
            }
        },
        onDragMove: ({ points }) => {
            'worklet';
            if (!isDrawingTool && liveDraggedMarkId.get() === null) {
                const offset = getDisplacement(points.slice(-2));
                liveViewport.set(panViewport(liveViewport.get(), layout, offset));
            }
        },
        onComplete: (finalTrace) => {
            'worklet';
            const points = normalizeTrace(finalTrace);
            if (finalTrace.isDrag && !isDrawingTool) {
                scheduleOnRN(finishDrag, liveViewport.get(), liveDraggedMarkId.get(), points);
            } else {
                scheduleOnRN(applyTool, points, finalTrace.isDrag);
            }
        },
        onCancel: () => {
            'worklet';
            scheduleOnRN(finishDrag, liveViewport.get(), null, []);
        },
    });

    const gesture = Gesture.Simultaneous(pointerGesture, pinchPan.gesture);
    return { ...pinchPan, gesture, contentRect, trace, draggedMarkId };
}
