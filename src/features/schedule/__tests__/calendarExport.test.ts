import { createAppointmentFixture } from '../../../../test/factories/appointments';
import { rejectWrites } from '../../../../test/rejectWrites';
import { DEFAULT_PREFERENCES, writePreferences } from '../../preferences/preferences';
import {
    changeAppointmentStatus,
    deleteAppointmentAndEvent,
    rescheduleAppointment,
} from '../appointmentChanges';
import { getAppointment } from '../appointmentRepository';
import { exportAppointment } from '../calendarExport';

async function createCalendarFixture() {
    const { context, appointment } = await createAppointmentFixture();
    return { context, appointment, calendar: context.services.calendarExporter };
}

async function createExportedAppointment() {
    const fixture = await createCalendarFixture();
    await exportAppointment(fixture.context, fixture.appointment.id);
    return fixture;
}

describe('exportAppointment', () => {
    it('creates an event without the client name', async () => {
        const { appointment, calendar } = await createExportedAppointment();

        expect([...calendar.events.values()]).toEqual([
            {
                title: 'Client appointment',
                notes: `Added by Thenar. Keep this line so the event stays up to date: ${appointment.id}`,
                startDate: new Date('2027-01-12T10:30'),
                endDate: new Date('2027-01-12T11:30'),
            },
        ]);
    });

    it('updates the same event with the name once names are turned on', async () => {
        const { context, appointment, calendar } = await createExportedAppointment();
        await writePreferences(context.services.preferenceStore, {
            ...DEFAULT_PREFERENCES,
            includesClientNamesOutsideApp: true,
        });

        await exportAppointment(context, appointment.id);

        expect([...calendar.events.values()]).toMatchObject([{ title: 'Maya Okafor' }]);
    });

    it('recreates an event that the user deleted', async () => {
        const { context, appointment, calendar } = await createExportedAppointment();
        calendar.events.clear();

        await exportAppointment(context, appointment.id);

        expect(calendar.events.size).toBe(1);
    });

    it('reports a denied permission', async () => {
        const { context, appointment, calendar } = await createCalendarFixture();
        calendar.isPermissionGranted = false;

        expect(await exportAppointment(context, appointment.id)).toBe('denied');
        expect(calendar.events.size).toBe(0);
    });

    it('explains that the device has no calendar', async () => {
        const { context, appointment, calendar } = await createCalendarFixture();
        calendar.createEvent = async () => null;

        await expect(exportAppointment(context, appointment.id)).rejects.toThrow('has no calendar');
    });

    it('removes the event if its id cannot be stored', async () => {
        const { context, appointment, calendar } = await createCalendarFixture();
        await rejectWrites(context, 'appointment');

        await expect(exportAppointment(context, appointment.id)).rejects.toThrow('injected');

        expect(calendar.events.size).toBe(0);
    });
});

describe('an exported event', () => {
    it('moves with its appointment', async () => {
        const { context, appointment, calendar } = await createExportedAppointment();
        const startDate = new Date('2027-01-15T09:00');

        await rescheduleAppointment(context, appointment.id, {
            ...appointment,
            start: startDate.toISOString(),
        });

        expect([...calendar.events.values()]).toMatchObject([{ startDate }]);
    });

    it('is removed when the appointment is cancelled', async () => {
        const { context, appointment, calendar } = await createExportedAppointment();

        await changeAppointmentStatus(context, appointment.id, 'cancelled');

        expect(calendar.events.size).toBe(0);
    });

    it('is removed when the appointment is deleted', async () => {
        const { context, appointment, calendar } = await createExportedAppointment();

        await deleteAppointmentAndEvent(context, appointment.id);

        expect(calendar.events.size).toBe(0);
    });

    it('is reported as stale if the permission was revoked, and the change is kept', async () => {
        const { context, appointment, calendar } = await createExportedAppointment();
        calendar.isPermissionGranted = false;

        const result = await changeAppointmentStatus(context, appointment.id, 'cancelled');

        expect(result).toEqual({ isCalendarStale: true });
        expect(await getAppointment(context, appointment.id)).toMatchObject({
            status: 'cancelled',
        });
    });

    it('is not confused with an unrelated event that has its id on another device', async () => {
        const { context, appointment, calendar } = await createExportedAppointment();
        const date = new Date('2027-02-01T18:00');
        const unrelatedEvent = { title: 'Dinner', notes: '', startDate: date, endDate: date };
        calendar.events.set('1', unrelatedEvent);

        await changeAppointmentStatus(context, appointment.id, 'cancelled');

        expect([...calendar.events.values()]).toEqual([unrelatedEvent]);
    });
});
