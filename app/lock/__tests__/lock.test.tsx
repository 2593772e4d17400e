import { screen } from '@testing-library/react-native';

import { setBackupPassword } from '../../../src/features/backup-key/backupKeyStore';
import { createTestContext } from '../../../test/createTestContext';
import { TEST_BACKUP_PASSWORD } from '../../../test/factories/backups';
import { ignoreProgress } from '../../../test/ignoreProgress';
import {
    launchApp,
    renderUnlockedApp,
    setTestPasscode,
    TEST_PASSCODE,
} from '../../../test/renderApp';
import {
    emitLifecycleState,
    enterPasscode,
    fillField,
    openSettingsPage,
    pressButton,
    pressControl,
    submitNewPasscode,
    suspendApp,
} from '../../../test/userActions';

async function launchLockedApp({ allowsBiometrics = false, isMatch = false } = {}) {
    const { services } = await createTestContext();
    Object.assign(services.biometrics, { isEnrolled: true, isMatch });
    await setTestPasscode(services, { allowsBiometrics });
    await launchApp(services);
    return services;
}

async function openFormWithText(text: string) {
    const context = await createTestContext();
    await renderUnlockedApp(context);
    await pressControl('tab', 'Clients');
    await pressButton('Add client');
    await fillField('First name', text);
    return context.services;
}

it('shows a countdown after five wrong passcodes', async () => {
    await launchLockedApp();

    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
        await enterPasscode('1111');
    }

    expect(screen.getByText('Too many tries. Try again in 1:00.')).toBeOnTheScreen();
});

it('unlocks with biometrics without a tap', async () => {
    await launchLockedApp({ allowsBiometrics: true, isMatch: true });

    expect(await screen.findByRole('tab', { name: 'Clients' })).toBeOnTheScreen();
});

it('does not offer biometrics that the user has not enabled', async () => {
    await launchLockedApp({ allowsBiometrics: false, isMatch: true });

    await pressButton('Forgot passcode?');

    expect(screen.queryByLabelText('Use face or fingerprint')).not.toBeOnTheScreen();
});

it('resets a forgotten passcode with biometrics', async () => {
    const services = await launchLockedApp({ allowsBiometrics: true });
    await pressButton('Use face or fingerprint');
    await pressButton('Forgot passcode?');
    services.biometrics.isMatch = true;

    await pressButton('Use face or fingerprint');
    await submitNewPasscode('135790');

    expect(await services.secretStore.getSecret('passcode')).toContain('"digitCount":6');
});

it('does not restart the backup password lockout when the reset screen reopens', async () => {
    const context = await createTestContext();
    const { services } = context;
    await setTestPasscode(services);
    await setBackupPassword(context, TEST_BACKUP_PASSWORD, ignoreProgress);
    await services.secretStore.setSecret('backupPasswordAttempts', '5');
    await launchApp(services);
    await pressButton('Forgot passcode?');
    await pressButton('Back');
    services.clock.advanceTime(45_000);

    await pressButton('Forgot passcode?');

    expect(await screen.findByText(/^Too many tries/)).toHaveTextContent(/Try again in 0:15/);
});

it('hides the open screen after the idle timeout', async () => {
    const services = await openFormWithText('Cher');

    await suspendApp(services, 120_000);

    expect(screen.queryByDisplayValue('Cher')).not.toBeOnTheScreen();
});

it('returns to the same screen and text after unlocking', async () => {
    await suspendApp(await openFormWithText('Cher'), 120_000);

    await enterPasscode(TEST_PASSCODE);

    expect(await screen.findByDisplayValue('Cher')).toBeOnTheScreen();
});

it('covers the screen while the app is inactive', async () => {
    const services = await openFormWithText('Cher');

    await emitLifecycleState(services, 'inactive');

    expect(screen.getByRole('heading', { name: 'Thenar notes' })).toBeOnTheScreen();
});

it('accepts the new passcode after a change in Settings', async () => {
    await renderUnlockedApp(await createTestContext());
    await openSettingsPage('Lock');
    await pressButton('Change passcode');
    await enterPasscode(TEST_PASSCODE);
    await submitNewPasscode('97531');
    await pressButton('Lock now');

    await enterPasscode('97531');

    expect(await screen.findByRole('button', { name: 'Change passcode' })).toBeOnTheScreen();
});
