import { screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createAppointmentFixture } from '../../../test/factories/appointments';
import { createTestClient } from '../../../test/factories/clients';
import { rejectWrites } from '../../../test/rejectWrites';
import { renderUnlockedApp } from '../../../test/renderApp';
import { fillField, pressButton, suspendApp } from '../../../test/userActions';

async function renderWithDueClient() {
    const context = await createTestContext();
    await createTestClient(context, {
        phone: '(503) 555-0142',
        rebookDays: 14,
        importedLastVisitDate: '2026-12-01',
    });
    await renderUnlockedApp(context);
    return context;
}

describe('Today', () => {
    it('shows the new day on resume after midnight', async () => {
        const { context } = await createAppointmentFixture({ start: '2027-01-13T00:30' });
        context.services.clock.setCurrentDate(new Date('2027-01-12T23:59:30'));
        await renderUnlockedApp(context);
        await screen.findByText('No visits booked today');

        await suspendApp(context.services, 45_000);

        expect(await screen.findByText('Next · in 30 min')).toBeOnTheScreen();
        expect(screen.getByText('Wednesday, January 13')).toBeOnTheScreen();
    });

    it('opens the full due list from its truncated section', async () => {
        const context = await createTestContext();
        const history = { rebookDays: 14, importedLastVisitDate: '2026-12-01' };
        for (const firstName of ['Ana', 'Ben', 'Cal', 'Dee', 'Eli', 'Fay']) {
            await createTestClient(context, { ...history, firstName });
        }
        await renderUnlockedApp(context);

        await pressButton('Show all: Due for visit');

        expect(await screen.findByLabelText('Text Fay Okafor')).toBeOnTheScreen();
    });

    it('opens the message composer with the rebooking text', async () => {
        const { services } = await renderWithDueClient();

        await pressButton('Text Maya Okafor');

        expect(services.smsComposer.composedMessages).toEqual([
            {
                phoneNumbers: ['(503) 555-0142'],
                message: expect.stringMatching(/^Hi Maya, it’s Dana Whitfield at Harbour Massage/),
            },
        ]);
    });

    it('keeps the input when booking a due client fails', async () => {
        await rejectWrites(await renderWithDueClient(), 'appointment');
        await pressButton('Book Maya Okafor');
        await fillField('Length in minutes', '75');

        await pressButton('Save appointment');

        expect(await screen.findByText(/^Couldn’t save this appointment/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Length in minutes')).toHaveDisplayValue('75');
    });
});

describe('reminders', () => {
    it('are scheduled on resume after the user allows them in the system settings', async () => {
        const { context } = await createAppointmentFixture({ reminderMin: 5 });
        const { reminderScheduler, systemSettings } = context.services;
        reminderScheduler.isPermissionGranted = false;
        await renderUnlockedApp(context);

        await pressButton('Open Settings');
        reminderScheduler.isPermissionGranted = true;
        await suspendApp(context.services, 5_000);

        expect(systemSettings.openCount).toBe(1);
        expect(reminderScheduler.pendingReminders).toHaveLength(1);
    });
});
