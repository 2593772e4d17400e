import { applyTouchDown, applyTouchMove, applyTouchUp, IDLE_TRACE } from '../editor/pointerTrace';

const FIRST_TOUCH = { id: 0, x: 10, y: 10 };
const SECOND_TOUCH = { id: 1, x: 200, y: 200 };

function startTrace({ isStylus = false } = {}) {
    return applyTouchDown(IDLE_TRACE, FIRST_TOUCH, { touchCount: 1, isStylus });
}

it.each([
    [5, false],
    [9, true],
])('after a movement of %i pt, isDrag is %s', (distance, isDrag) => {
    const trace = applyTouchMove(startTrace(), [{ id: 0, x: 10 + distance, y: 10 }]);

    expect(trace.isDrag).toBe(isDrag);
});

it('discards a finger’s trace when a second finger touches', () => {
    const trace = applyTouchDown(startTrace(), SECOND_TOUCH, { touchCount: 2, isStylus: false });

    expect(trace).toEqual(IDLE_TRACE);
});

it('ignores a palm that touches and moves while a stylus is down', () => {
    const stylusTrace = startTrace({ isStylus: true });

    const trace = applyTouchDown(stylusTrace, SECOND_TOUCH, { touchCount: 2, isStylus: false });

    expect(applyTouchMove(trace, [{ ...SECOND_TOUCH, x: 260 }])).toEqual(stylusTrace);
});

it('replaces the trace of a resting palm when a stylus touches', () => {
    const trace = applyTouchDown(startTrace(), SECOND_TOUCH, { touchCount: 2, isStylus: true });

    expect(trace).toMatchObject({ pointerId: 1, points: [{ x: 200, y: 200 }] });
});

it('tracks the next stylus stroke while the palm still rests', () => {
    const finishedTrace = applyTouchUp(startTrace({ isStylus: true }), [FIRST_TOUCH], 1);

    const trace = applyTouchDown(finishedTrace, FIRST_TOUCH, { touchCount: 2, isStylus: false });

    expect(trace.pointerId).toBe(0);
});

it('treats two fingers as a pinch once the stylus and the palm have lifted', () => {
    const finishedTrace = applyTouchUp(startTrace({ isStylus: true }), [FIRST_TOUCH], 0);

    const trace = applyTouchDown(finishedTrace, SECOND_TOUCH, { touchCount: 2, isStylus: false });

    expect(trace).toEqual(IDLE_TRACE);
});
