import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { startKioskSession } from '../../../src/features/forms/kioskSession';
import { createClientContext } from '../../../test/factories/clients';
import { ALLERGY_QUESTION, createTestTemplate } from '../../../test/factories/forms';
import { drawSignature, exitKiosk } from '../../../test/kioskActions';
import { launchApp, setTestPasscode, TEST_PASSCODE } from '../../../test/renderApp';
import { enterPasscode, pressButton, pressControl } from '../../../test/userActions';

async function openIntake() {
    const { context, client } = await createClientContext();
    const template = await createTestTemplate(context, {
        kind: 'intake',
        questions: [ALLERGY_QUESTION],
    });
    await startKioskSession(context, client.id, [template.id]);
    await setTestPasscode(context.services);
    await launchApp(context.services);
    await enterPasscode(TEST_PASSCODE);
    await pressButton('Start');
}

async function submitIntake() {
    await openIntake();
    await pressControl('radio', 'Yes');
    await pressButton('Continue');
    await drawSignature();
    await pressButton('Done');
    await screen.findByText(/^Your answers are signed and saved/);
}

it('acceptance 6: shows the flag of a "Yes" answer until it is marked reviewed', async () => {
    await submitIntake();
    await exitKiosk();

    await pressButton('Review');
    expect(await screen.findByText('Needs review')).toBeOnTheScreen();
    await pressButton('Mark reviewed');

    expect(await screen.findByText('Reviewed Jan 12, 2027, 10:18')).toBeOnTheScreen();
    expect(screen.queryByText('Needs review')).toBeNull();
});

it('acceptance 7: requires the passcode after Done before any other screen', async () => {
    await submitIntake();

    await pressButton('Practitioner unlock');
    await enterPasscode('9999');
    expect(await screen.findByText('Wrong passcode. Try again.')).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toHaveLength(0);
    await enterPasscode(TEST_PASSCODE);

    expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
    it('consumes the Android back button in kiosk mode', async () => {
        const addListener = jest.spyOn(BackHandler, 'addEventListener');
        await openIntake();
        const handleBack = jest.fn(addListener.mock.lastCall![1]);

        act(() => void handleBack({ type: 'hardwareBackPress', timeStamp: 0 }));

        expect(handleBack).toHaveReturnedWith(true);
        expect(screen.getByText(ALLERGY_QUESTION.text)).toBeOnTheScreen();
    });
}
