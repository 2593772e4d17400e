import { screen } from '@testing-library/react-native';

import { countAppointments } from '../../../src/features/schedule/appointmentRepository';
import { createTestAppointment } from '../../../test/factories/appointments';
import { createClientContext } from '../../../test/factories/clients';
import { renderUnlockedApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/userActions';

it('acceptance 11: a client 15 days past a visit, with an interval of 14, is due', async () => {
    const { context, client } = await createClientContext({ rebookDays: 14 });
    await createTestAppointment(context, client.id, { start: '2026-12-28T10:30', status: 'done' });

    await renderUnlockedApp(context);

    expect(await screen.findByText('Due for visit · 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Maya Okafor, Due yesterday' })).toBeOnTheScreen();
});

it('acceptance 12: with notifications denied, an appointment saves and a banner shows', async () => {
    const { context, client } = await createClientContext();
    context.services.reminderScheduler.isPermissionGranted = false;
    await renderUnlockedApp(context);

    await pressControl('tab', 'Schedule');
    await pressButton('Add appointment');
    await pressButton('Client, Choose');
    await pressButton(/^Maya Okafor,/);
    await pressButton('Save appointment');

    expect(await screen.findByText('Reminders are turned off.')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Maya Okafor, 10:30, Next')).toBeOnTheScreen();
    expect(await countAppointments(context, client.id)).toBe(1);
});
