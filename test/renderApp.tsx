import './setup/screenTests';

import { render, screen } from '@testing-library/react-native';

import { App } from '../app/App';
import { createPasscodeRecord, writePasscodeRecord } from '../src/features/app-lock/passcode';
import type { Services } from '../src/services/services';
import { enterPasscode, flushUpdates } from './userActions';

export const TEST_PASSCODE = '0482';

export function setTestPasscode(services: Services, { allowsBiometrics = false } = {}) {
    const record = createPasscodeRecord(services, TEST_PASSCODE, allowsBiometrics);
    return writePasscodeRecord(services, record);
}

/** Launches the app. To simulate a restart, call `screen.unmount()` and launch it again. */
export async function launchApp(services: Services) {
    render(<App services={services} />);
    await flushUpdates();
}

/** Launches the app on the database of `context` and unlocks it. */
export async function renderUnlockedApp({ services }: { services: Services }) {
    await setTestPasscode(services);
    await launchApp(services);
    await enterPasscode(TEST_PASSCODE);
    await screen.findByRole('tab', { name: 'Clients' });
}
