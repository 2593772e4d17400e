import { screen } from '@testing-library/react-native';

import { findClient } from '../../../src/features/clients/clientRepository';
import { createClientContext } from '../../../test/factories/clients';
import { createSignedResponse } from '../../../test/factories/forms';
import { rejectWrites } from '../../../test/rejectWrites';
import { renderUnlockedApp } from '../../../test/renderApp';
import { fillField, openClientFile, pressButton, pressControl } from '../../../test/userActions';
import { setWindowSize, WINDOW_SIZES } from '../../../test/windowSize';

async function renderWithClient() {
    const { context, client } = await createClientContext();
    await renderUnlockedApp(context);
    return { context, client };
}

describe('client form', () => {
    async function openNewClientForm() {
        const { context } = await renderWithClient();
        await pressControl('tab', 'Clients');
        await pressButton('Add client');
        return context;
    }

    it('opens the file of a client saved with one name', async () => {
        await openNewClientForm();

        await fillField('First name', 'Cher');
        await pressButton('Save client');

        expect(await screen.findByRole('heading', { name: 'Cher' })).toBeOnTheScreen();
    });

    it('warns about a client with the same name', async () => {
        await openNewClientForm();

        await fillField('First name', 'maya');
        await fillField('Last name', 'OKAFOR');

        expect(
            await screen.findByText('You already have a client named Maya Okafor.'),
        ).toBeOnTheScreen();
    });

    it('keeps the input and shows an error when the save fails', async () => {
        await rejectWrites(await openNewClientForm(), 'client');

        await fillField('First name', 'Cher');
        await pressButton('Save client');

        expect(await screen.findByText('Couldn’t save this client. Try again.')).toBeOnTheScreen();
        expect(screen.getByLabelText('First name')).toHaveDisplayValue('Cher');
    });

    it('asks for confirmation before discarding input', async () => {
        await openNewClientForm();
        await fillField('First name', 'Cher');

        await pressButton('Back');

        expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('rejects text that exceeds the character limit', async () => {
        await openNewClientForm();

        await fillField('First name', 'x'.repeat(201));

        expect(screen.getByText(/This field holds up to 200 characters/)).toBeOnTheScreen();
    });
});

describe('client deletion', () => {
    async function openDeletionScreen() {
        const fixture = await renderWithClient();
        await openClientFile('Maya Okafor');
        await pressButton('More actions');
        await pressButton('Delete client');
        return fixture;
    }

    it('is disabled until the full name is typed', async () => {
        await openDeletionScreen();

        await fillField('Type “Maya Okafor” to confirm', 'Maya');

        expect(screen.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
    });

    it('removes the client from the list', async () => {
        await openDeletionScreen();

        await fillField('Type “Maya Okafor” to confirm', 'maya okafor ');
        await pressButton('Delete permanently');

        expect(await screen.findByText(/^No clients yet/)).toBeOnTheScreen();
    });

    it('sends no crash report', async () => {
        const { context } = await openDeletionScreen();
        const captureError = jest.spyOn(context.services.crashReporter, 'capture');

        await fillField('Type “Maya Okafor” to confirm', 'Maya Okafor');
        await pressButton('Delete permanently');
        await screen.findByText(/^No clients yet/);

        expect(captureError).not.toHaveBeenCalled();
    });

    it('sends no crash report from the Forms tab in a tablet pane', async () => {
        setWindowSize(WINDOW_SIZES.tablet);
        const { context, clientId } = await createClientContext();
        await createSignedResponse(context, clientId, { kind: 'intake' });
        await renderUnlockedApp(context);
        await openClientFile('Maya Okafor', 'Forms');
        await pressButton('More actions');
        await pressButton('Delete client');
        const captureError = jest.spyOn(context.services.crashReporter, 'capture');

        await fillField('Type “Maya Okafor” to confirm', 'Maya Okafor');
        await pressButton('Delete permanently');
        await screen.findByText(/^No clients yet/);

        expect(captureError).not.toHaveBeenCalled();
    });

    it('returns to the client form from which a duplicate was opened', async () => {
        await renderWithClient();
        await pressControl('tab', 'Clients');
        await pressButton('Add client');
        await fillField('First name', 'Maya Okafor');
        await pressButton('Use that file');
        await pressButton('More actions');
        await pressButton('Delete client');

        await fillField('Type “Maya Okafor” to confirm', 'Maya Okafor');
        await pressButton('Delete permanently');

        expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Maya Okafor');
    });

    it('offers to archive the client instead', async () => {
        const { context, client } = await openDeletionScreen();

        await pressButton(/^Archive instead/);

        expect(await findClient(context, client.id)).toMatchObject({ isArchived: true });
    });
});
