import { createFakeAppLifecycle, createFakeClock } from '../../../../test/fakes/systemServices';
import { watchIdleTimeout } from '../idleTimeout';

function watchBackgroundedApp() {
    const services = { appLifecycle: createFakeAppLifecycle(), clock: createFakeClock() };
    const onTimeout = jest.fn();
    watchIdleTimeout(services, 120_000, onTimeout);
    services.appLifecycle.emitState('background');
    return { ...services, onTimeout };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
    [119_999, 0],
    [120_000, 1],
])('after %d ms in the background times out %d times', (durationMs, expectedCount) => {
    const { appLifecycle, clock, onTimeout } = watchBackgroundedApp();

    clock.advanceTime(durationMs);
    appLifecycle.emitState('active');

    expect(onTimeout).toHaveBeenCalledTimes(expectedCount);
});

it.each([
    ['advanced while the monotonic clock was paused', new Date(2027, 0, 13)],
    ['was set back', new Date(2027, 0, 11)],
])('times out when the wall clock %s', (_description, date) => {
    const { appLifecycle, clock, onTimeout } = watchBackgroundedApp();

    clock.setCurrentDate(date);
    appLifecycle.emitState('active');

    expect(onTimeout).toHaveBeenCalledTimes(1);
});

it.each([
    [100, 1],
    [500, 0],
])(
    'with %d ms in the foreground between two 70 s background periods times out %d times',
    (activeMs, expectedCount) => {
        const { appLifecycle, clock, onTimeout } = watchBackgroundedApp();
        clock.advanceTime(70_000);
        appLifecycle.emitState('active');
        jest.advanceTimersByTime(activeMs);

        appLifecycle.emitState('background');
        clock.advanceTime(70_000);
        appLifecycle.emitState('active');

        expect(onTimeout).toHaveBeenCalledTimes(expectedCount);
    },
);
