import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { setWindowSize, WINDOW_SIZES } from '../windowSize';

// The preset's TextInput mock lacks setSelection.
TextInput.prototype.setSelection = () => {};

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// The query cache's eviction timers must not keep a worker process alive.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
    clearTimeout,
    clearInterval,
});

// React captures a stack trace for each element. jest-expo needs long traces only during imports.
beforeAll(() => {
    Error.stackTraceLimit = 5;
});

beforeEach(() => {
    // Screen tests use real timers and wait for results, so updates outside act() are expected.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    setWindowSize(WINDOW_SIZES.phone);
});
