import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ScreenStack } from 'react-native-screens';

import { startKioskSession } from '../../../src/features/forms/kioskSession';
import { signResponses } from '../../../src/features/forms/signResponses';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { createClientContext, createTestClient } from '../../../test/factories/clients';
import {
    ALLERGY_QUESTION,
    createTestTemplate,
    TEST_ANSWERS,
    TEST_SIGNATURE,
} from '../../../test/factories/forms';
import { drawSignature, exitKiosk } from '../../../test/kioskActions';
import { rejectWrites } from '../../../test/rejectWrites';
import {
    launchApp,
    renderUnlockedApp,
    setTestPasscode,
    TEST_PASSCODE,
} from '../../../test/renderApp';
import {
    enterPasscode,
    flushUpdates,
    openClientFile,
    pressButton,
    pressControl,
    suspendApp,
} from '../../../test/userActions';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

async function arrangeSession({ allowsBiometrics = false, templateFields = {} } = {}) {
    const { context, client } = await createClientContext();
    const template = await createTestTemplate(context, {
        questions: [ALLERGY_QUESTION],
        ...templateFields,
    });
    await setTestPasscode(context.services, { allowsBiometrics });
    return { ...context, session: await startKioskSession(context, client.id, [template.id]) };
}

async function launchAndUnlock({ services }: TestContext) {
    await launchApp(services);
    await enterPasscode(TEST_PASSCODE);
}

async function openForm(templateFields = {}) {
    const context = await arrangeSession({ templateFields });
    await launchAndUnlock(context);
    await pressButton('Start');
    return context;
}

/** Enters kiosk mode from the practitioner's screens, with another client in the list. */
async function handOverDevice() {
    const context = await createTestContext();
    await createTestClient(context);
    await createTestClient(context, { firstName: 'Harold', lastName: 'Finch' });
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor');
    await screen.findAllByText('Harold Finch', INCLUDING_HIDDEN);
    await pressButton('Send intake');
    await pressButton('Hand over 3 forms');
    await screen.findByText(/^Hand the device to/);
    return context;
}

function stubSessionRead({ services }: TestContext, readSession: () => Promise<string>) {
    const { getSecret } = services.secretStore;
    services.secretStore.getSecret = (key) =>
        key === 'kioskSession' ? readSession() : getSecret(key);
}

function countNavigationStacks() {
    return screen.UNSAFE_queryAllByType(ScreenStack).length;
}

describe('kiosk isolation', () => {
    it('renders no data of another client, even in a hidden view', async () => {
        await handOverDevice();

        expect(screen.queryAllByText(/Harold|Finch/, INCLUDING_HIDDEN)).toHaveLength(0);
        expect(countNavigationStacks()).toBe(0);
    });

    it('has no stack to swipe back through until the practitioner exits', async () => {
        await openForm();
        expect(countNavigationStacks()).toBe(0);

        await exitKiosk();

        await screen.findByText('Unfinished');
        expect(countNavigationStacks()).toBe(1);
    });

    it('ignores a deep link at launch and while running', async () => {
        const url = 'thenar://MainTabs/Clients';
        jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
        const addListener = jest.spyOn(Linking, 'addEventListener').mockClear();
        await openForm();

        act(() => addListener.mock.calls.forEach(([, listener]) => listener({ url })));

        expect(screen.getByText(ALLERGY_QUESTION.text)).toBeOnTheScreen();
        expect(countNavigationStacks()).toBe(0);
    });

    it('shows no reminder, and stays open when a notification tap resumes the app', async () => {
        const { services } = await handOverDevice();

        await suspendApp(services, 5_000);

        expect(services.reminderScheduler.isForegroundDisplayEnabled).toBe(false);
        expect(screen.getByText(/^Hand the device to/)).toBeOnTheScreen();
    });

    it('returns to the form after the app locks in the background', async () => {
        const { services } = await openForm();

        await suspendApp(services, 3_600_000);
        await enterPasscode(TEST_PASSCODE);

        expect(await screen.findByText(ALLERGY_QUESTION.text)).toBeOnTheScreen();
        expect(countNavigationStacks()).toBe(0);
    });

    it('returns to the form with its answers after a restart', async () => {
        const context = await openForm();
        await pressControl('radio', 'Yes');

        screen.unmount();
        await launchAndUnlock(context);
        await pressButton('Start');

        expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
        expect(countNavigationStacks()).toBe(0);
    });

    it('returns to the hand-back screen after a restart that follows signing', async () => {
        const context = await arrangeSession();
        const { clientId, responseIds } = context.session;
        const answersByResponseId = { [responseIds[0]!]: TEST_ANSWERS };
        await signResponses(context, { ...TEST_SIGNATURE, clientId, answersByResponseId });

        await launchAndUnlock(context);

        expect(await screen.findByText(/^Your answers are signed and saved/)).toBeOnTheScreen();
    });

    it('mounts no practitioner screen while the session is being read', async () => {
        const context = await arrangeSession();
        const readSession = jest.fn(() => new Promise<string>(() => {}));
        stubSessionRead(context, readSession);

        await launchAndUnlock(context);
        await flushUpdates();

        expect(readSession).toHaveBeenCalled();
        expect(countNavigationStacks()).toBe(0);
    });

    it('stays in kiosk mode if the session cannot be read', async () => {
        const context = await arrangeSession();
        stubSessionRead(context, () => Promise.reject(new Error('injected read failure')));

        await launchAndUnlock(context);

        expect(await screen.findByText('Couldn’t open your forms')).toBeOnTheScreen();
        expect(countNavigationStacks()).toBe(0);
    });
});

describe('kiosk exit', () => {
    it('accepts a biometric match', async () => {
        const context = await arrangeSession({ allowsBiometrics: true });
        await launchAndUnlock(context);
        context.services.biometrics.isEnrolled = true;

        await pressButton('Practitioner unlock');
        await pressButton('Use face or fingerprint');

        expect(await screen.findByText('Unfinished')).toBeOnTheScreen();
    });

    it('shares its lockout with the lock screen', async () => {
        const { services } = await openForm();
        await pressButton('Practitioner unlock');
        for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
            await enterPasscode('9999');
        }

        screen.unmount();
        await launchApp(services);

        expect(await screen.findByText('Too many tries. Try again in 1:00.')).toBeOnTheScreen();
    });
});

describe('kiosk form', () => {
    it('disables autofill, autocorrect and the clipboard menu', async () => {
        await openForm();

        await pressControl('radio', 'Yes');

        expect(screen.getByLabelText(/^Tell us a little more/).props).toMatchObject({
            autoComplete: 'off',
            autoCorrect: false,
            contextMenuHidden: true,
        });
    });

    it('keeps an answer and shows an error when its save fails', async () => {
        await rejectWrites(await openForm(), 'form_response');

        await pressControl('radio', 'Yes');

        expect(await screen.findByText('Your latest answers aren’t saved yet.')).toBeOnTheScreen();
        expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
    });

    it('asks for confirmation before leaving with an unsaved answer', async () => {
        await rejectWrites(await openForm({ kind: 'consent' }), 'form_response');
        await pressControl('radio', 'Yes');
        await screen.findByText('Your latest answers aren’t saved yet.');

        await pressButton('I’d like to talk before I sign this');

        expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('clears an optional yes or no answer on a second tap', async () => {
        await openForm({ questions: [{ ...ALLERGY_QUESTION, isRequired: false }] });
        await pressControl('radio', 'Yes');

        await pressControl('radio', 'Yes');

        expect(screen.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
    });

    it('rejects a signature that was cleared', async () => {
        await openForm();
        await pressControl('radio', 'No');
        await pressButton('Continue');
        await drawSignature();

        await pressButton('Clear');
        await pressButton('Done');

        expect(await screen.findByText('Please sign your name in the box.')).toBeOnTheScreen();
    });
});
