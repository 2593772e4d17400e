import { screen } from '@testing-library/react-native';

import { listBillingServices } from '../../../src/features/billing/billingServiceRepository';
import { createTestContext } from '../../../test/createTestContext';
import { createTestClient } from '../../../test/factories/clients';
import { rejectWrites } from '../../../test/rejectWrites';
import { renderUnlockedApp } from '../../../test/renderApp';
import {
    fillField,
    openClientFile,
    openSettingsPage,
    pressButton,
    pressControl,
} from '../../../test/userActions';
import { setWindowSize, WINDOW_SIZES } from '../../../test/windowSize';

async function fillFirstReceiptLine() {
    const context = await createTestContext();
    await createTestClient(context);
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor', 'Billing');
    await pressButton('New invoice');
    await pressButton(/^Add service/);
    await fillField('Description', 'Massage');
    await fillField('Fee per unit', '85');
    return context;
}

describe('the invoice editor', () => {
    it('keeps its content after a failed issue, and a retry takes the first number', async () => {
        const context = await fillFirstReceiptLine();
        await pressButton('Add to invoice');
        const allowWrites = await rejectWrites(context, 'invoice');

        await pressButton('Issue receipt');
        await screen.findByText(/Couldn’t issue this invoice/);
        await allowWrites();
        await pressButton('Issue receipt');

        expect(await screen.findByRole('heading', { name: 'Receipt 0001' })).toBeOnTheScreen();
    });

    it('saves a new line as a service on request', async () => {
        const context = await fillFirstReceiptLine();

        await pressControl('switch', 'Save to my services');
        await pressButton('Add to invoice');

        expect(await listBillingServices(context)).toMatchObject([
            { description: 'Massage', cpt: null, feeCents: 8500 },
        ]);
    });

    it('passes an added address to the mounted letterhead pane of a tablet', async () => {
        const context = await createTestContext();
        await createTestClient(context);
        setWindowSize(WINDOW_SIZES.tablet);
        await renderUnlockedApp(context);
        await openSettingsPage('Letterhead');
        await openClientFile('Maya Okafor', 'Billing');
        await pressButton('New invoice');

        await pressButton('Add address');
        await fillField('Address and contact details', '9 Quay Street');
        await pressButton('Save');
        await screen.findByText('Letterhead saved');
        await openSettingsPage('Letterhead');

        expect(screen.getByLabelText('Address and contact details')).toHaveDisplayValue(
            '9 Quay Street',
        );
    });
});
