import { act, fireEvent, screen } from '@testing-library/react-native';

import type { LifecycleState } from '../src/services/system';
import type { TestServices } from './createTestServices';

type AccessibleName = string | RegExp;

/** Lets pending database calls and the renders that follow them finish. */
export function flushUpdates() {
    return act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

/** Waits for an enabled control and presses it. */
export async function pressControl(role: string, name: AccessibleName) {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
    await flushUpdates();
}

export function pressButton(name: AccessibleName) {
    return pressControl('button', name);
}

export async function fillField(label: AccessibleName, text: string) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await flushUpdates();
}

export async function enterPasscode(passcode: string) {
    await screen.findByLabelText('Delete digit');
    for (const digit of passcode) {
        fireEvent.press(screen.getByLabelText(digit));
    }
    await flushUpdates();
}

export async function submitNewPasscode(passcode: string, repeatedPasscode = passcode) {
    for (const entry of [passcode, repeatedPasscode]) {
        await enterPasscode(entry);
        await pressButton('Continue');
    }
}

export async function openClientFile(clientName: string, tabLabel?: string) {
    await pressControl('tab', 'Clients');
    await pressButton(new RegExp(`^${clientName},`));
    if (tabLabel !== undefined) {
        await pressControl('tab', new RegExp(`^${tabLabel}`));
    }
}

export async function openSettingsPage(title: string) {
    await pressControl('tab', 'Settings');
    await pressButton(title);
}

export async function emitLifecycleState(services: TestServices, state: LifecycleState) {
    act(() => services.appLifecycle.emitState(state));
    await flushUpdates();
}

export async function suspendApp(services: TestServices, durationMs: number) {
    await emitLifecycleState(services, 'background');
    services.clock.advanceTime(durationMs);
    await emitLifecycleState(services, 'active');
}
