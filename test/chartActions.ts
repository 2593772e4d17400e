import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
    PointerType,
    type GestureTouchEvent,
    type ManualGesture,
} from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '../src/utils/geometry';
import { getRegion } from './factories/chart';
import { flushUpdates, openClientFile, pressButton } from './userActions';

/** At this size one point of the unzoomed canvas is one unit of the front and back artwork. */
const CANVAS_LAYOUT = { x: 0, y: 0, width: 520, height: 1076 };

const stateManager = { begin() {}, activate() {}, end() {}, fail() {}, handlerTag: 0 };

export async function openChart() {
    await pressButton(/^Body chart/);
    fireEvent(await screen.findByTestId('chart-canvas'), 'layout', {
        nativeEvent: { layout: CANVAS_LAYOUT },
    });
    await flushUpdates();
}

export async function openNewNoteChart(clientName: string) {
    await openClientFile(clientName);
    await pressButton('New note');
    await openChart();
}

/** `fireGestureHandler` emits no touch events, so this calls the gesture's callbacks. */
function emitTouchEvent(
    callbackName: 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp',
    point: Point,
) {
    const { handlers } = getByGestureTestId('chart-pointer') as ManualGesture;
    const event = {
        changedTouches: [{ id: 0, ...point }],
        numberOfTouches: callbackName === 'onTouchesUp' ? 0 : 1,
        pointerType: PointerType.TOUCH,
    };
    act(() => handlers[callbackName]?.(event as GestureTouchEvent, stateManager));
}

export async function tracePoints(points: Point[]) {
    emitTouchEvent('onTouchesDown', points[0]);
    points.forEach((point) => emitTouchEvent('onTouchesMove', point));
    emitTouchEvent('onTouchesUp', points[points.length - 1]);
    await flushUpdates();
}

export function getBackRegionPoint(regionId: string) {
    const [x, y] = getRegion('back', regionId).anchor;
    return { x, y };
}

export function listDisplayedMarks(layer: 'current' | 'previous') {
    return within(screen.getByTestId(`${layer}-marks`)).queryAllByTestId(/-mark$/);
}
