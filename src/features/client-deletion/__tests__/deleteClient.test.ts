import {
    createAppointmentFixture,
    createTestAppointment,
} from '../../../../test/factories/appointments';
import { createTestClient } from '../../../../test/factories/clients';
import { createSignedNote } from '../../../../test/factories/notes';
import { rejectWrites } from '../../../../test/rejectWrites';
import { findClient } from '../../clients/clientRepository';
import { DEFAULT_PREFERENCES } from '../../preferences/preferences';
import { countAppointments } from '../../schedule/appointmentRepository';
import { exportAppointment } from '../../schedule/calendarExport';
import { reconcileReminders } from '../../schedule/reminders';
import { countSignedNotes, deleteClient } from '../deleteClient';

/** Two clients, each with a reminder and a calendar event. */
async function createScheduledClients() {
    const { context, clientId, appointment } = await createAppointmentFixture({ reminderMin: 5 });
    const otherClient = await createTestClient(context, { firstName: 'Tom' });
    const otherAppointment = await createTestAppointment(context, otherClient.id, {
        reminderMin: 5,
    });
    await exportAppointment(context, appointment.id);
    await exportAppointment(context, otherAppointment.id);
    await reconcileReminders(context, DEFAULT_PREFERENCES);
    return { context, clientId, otherAppointmentId: otherAppointment.id };
}

describe('deleteClient', () => {
    it('deletes an appointment together with its signed note', async () => {
        const { context, clientId } = await createAppointmentFixture();
        await createSignedNote(context, clientId);

        await deleteClient(context, clientId);

        expect(await countAppointments(context, clientId)).toBe(0);
        expect(await countSignedNotes(context, clientId)).toBe(0);
    });

    it('removes the calendar events of that client only', async () => {
        const { context, clientId, otherAppointmentId } = await createScheduledClients();

        await deleteClient(context, clientId);

        expect([...context.services.calendarExporter.events.values()]).toMatchObject([
            { notes: expect.stringContaining(otherAppointmentId) },
        ]);
    });

    it('cancels the reminders of that client only', async () => {
        const { context, clientId, otherAppointmentId } = await createScheduledClients();

        await deleteClient(context, clientId);

        expect(context.services.reminderScheduler.pendingReminders).toMatchObject([
            { id: expect.stringContaining(otherAppointmentId) },
        ]);
    });

    it('dismisses delivered reminders, which may name the client', async () => {
        const { context, clientId } = await createScheduledClients();
        const scheduler = context.services.reminderScheduler;
        scheduler.deliveredReminders = scheduler.pendingReminders;

        await deleteClient(context, clientId);

        expect(scheduler.deliveredReminders).toEqual([]);
    });

    it('dismisses delivered reminders even if the preferences cannot be read', async () => {
        const { context, clientId } = await createScheduledClients();
        const { preferenceStore, reminderScheduler } = context.services;
        reminderScheduler.deliveredReminders = reminderScheduler.pendingReminders;
        preferenceStore.getItem = () => Promise.reject(new Error('injected read failure'));

        await deleteClient(context, clientId);

        expect(reminderScheduler.deliveredReminders).toEqual([]);
    });

    it('deletes the client and reports a stale calendar if an event cannot be removed', async () => {
        const { context, clientId } = await createScheduledClients();
        context.services.calendarExporter.deleteEvent = () => Promise.reject(new Error('injected'));

        expect(await deleteClient(context, clientId)).toEqual({ isCalendarStale: true });
        expect(await findClient(context, clientId)).toBeNull();
    });

    it('keeps events and reminders if the deletion fails', async () => {
        const { context, clientId } = await createScheduledClients();
        await rejectWrites(context, 'audit_event');

        await expect(deleteClient(context, clientId)).rejects.toThrow('injected');

        expect(context.services.calendarExporter.events.size).toBe(2);
        expect(context.services.reminderScheduler.pendingReminders).toHaveLength(2);
    });
});
