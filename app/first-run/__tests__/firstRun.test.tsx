import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { completeProfileSteps } from '../../../test/firstRunActions';
import { launchApp } from '../../../test/renderApp';
import { pressButton, submitNewPasscode } from '../../../test/userActions';

it('requires a practice name', async () => {
    await launchApp(await createTestServices());
    await pressButton('Set up my practice');

    await pressButton('Continue');

    expect(await screen.findByText('Enter the name of your practice.')).toBeOnTheScreen();
});

it('rejects a repeated passcode that differs by a leading zero', async () => {
    await launchApp(await createTestServices());
    await completeProfileSteps();

    await submitNewPasscode('01234', '1234');

    expect(screen.getByText('Those didn’t match. Start again.')).toBeOnTheScreen();
});

it('stores the choice to use biometrics', async () => {
    const services = await createTestServices();
    services.biometrics.isEnrolled = true;
    await launchApp(services);
    await completeProfileSteps();
    await submitNewPasscode('0012');

    await pressButton('Use face or fingerprint');
    await pressButton('Agree and start');

    expect(await services.secretStore.getSecret('passcode')).toContain('"allowsBiometrics":true');
});
