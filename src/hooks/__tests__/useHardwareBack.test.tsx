import { render } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useHardwareBack } from '../useHardwareBack';
import { VisibilityContext } from '../useIsVisible';

const handleBack = jest.fn();
const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

function BackTarget({ name, children }: PropsWithChildren<{ name: string }>) {
    useHardwareBack(() => handleBack(name));
    return children;
}

function TestScreen({ isVisible = true, hasSheet = true }) {
    return (
        <VisibilityContext value={isVisible}>
            <BackTarget name="screen">{hasSheet && <BackTarget name="sheet" />}</BackTarget>
        </VisibilityContext>
    );
}

function pressHardwareBack() {
    const event = { type: 'hardwareBackPress', timeStamp: 0 };
    return [...listeners].reverse().some((listener) => listener(event));
}

beforeEach(() => {
    handleBack.mockClear();
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
});

it('still closes the sheet first after the screen was hidden', () => {
    const { rerender } = render(<TestScreen hasSheet={false} />);
    rerender(<TestScreen />);
    rerender(<TestScreen isVisible={false} />);
    rerender(<TestScreen />);

    pressHardwareBack();

    expect(handleBack.mock.calls).toEqual([['sheet']]);
});

it('does not consume the event while hidden', () => {
    render(<TestScreen isVisible={false} />);

    expect(pressHardwareBack()).toBe(false);
});
