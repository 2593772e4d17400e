import {
    createAppointmentFixture,
    createTestAppointment,
} from '../../../../test/factories/appointments';
import { updateClient } from '../../clients/clientRepository';
import { createWeeklyAppointments, updateAppointment } from '../appointmentRepository';
import { areRemindersBlocked, reconcileReminders } from '../reminders';

const WITHOUT_NAMES = { includesClientNamesOutsideApp: false };
const WITH_NAMES = { includesClientNamesOutsideApp: true };

async function createScheduledReminder(options = WITHOUT_NAMES) {
    const fixture = await createAppointmentFixture({ start: '2027-01-14T13:15', reminderMin: 15 });
    await reconcileReminders(fixture.context, options);
    return { ...fixture, scheduler: fixture.context.services.reminderScheduler };
}

describe('reconcileReminders', () => {
    it('schedules a reminder at the lead time', async () => {
        const { scheduler } = await createScheduledReminder();

        expect(scheduler.pendingReminders).toMatchObject([
            {
                title: 'Client appointment',
                body: 'Today at 13:15',
                triggerDate: new Date('2027-01-14T13:00'),
            },
        ]);
    });

    it('removes every client name when names are turned off', async () => {
        const { context, scheduler } = await createScheduledReminder(WITH_NAMES);

        await reconcileReminders(context, WITHOUT_NAMES);

        expect(scheduler.pendingReminders).toHaveLength(1);
        expect(JSON.stringify(scheduler.pendingReminders)).not.toMatch(/Maya|Okafor/);
    });

    it('follows a renamed client when names are turned on', async () => {
        const { context, clientId, scheduler } = await createScheduledReminder(WITH_NAMES);
        context.services.clock.advanceTime(1_000);
        await updateClient(context, clientId, { lastName: 'Reyes' });

        await reconcileReminders(context, WITH_NAMES);

        expect(scheduler.pendingReminders).toMatchObject([{ title: 'Maya Reyes' }]);
    });

    it('replaces the reminder when the lead time changes', async () => {
        const { context, appointment, scheduler } = await createScheduledReminder();
        await updateAppointment(context, appointment.id, { reminderMin: 1440 });

        await reconcileReminders(context, WITHOUT_NAMES);

        expect(scheduler.pendingReminders).toMatchObject([
            { body: 'Thursday, Jan 14 at 13:15', triggerDate: new Date('2027-01-13T13:15') },
        ]);
    });

    it.each([
        { status: 'cancelled' },
        { status: 'done' },
        { reminderMin: null },
        { start: new Date('2027-01-12T10:30').toISOString() },
    ] as const)('cancels the reminder after the change %j', async (changes) => {
        const { context, appointment, scheduler } = await createScheduledReminder();
        await updateAppointment(context, appointment.id, changes);

        await reconcileReminders(context, WITHOUT_NAMES);

        expect(scheduler.pendingReminders).toEqual([]);
    });

    it('schedules each reminder once when calls overlap', async () => {
        const { context, clientId, scheduler } = await createScheduledReminder();
        await createTestAppointment(context, clientId, { reminderMin: 5 });

        await Promise.all([
            reconcileReminders(context, WITHOUT_NAMES),
            reconcileReminders(context, WITHOUT_NAMES),
        ]);

        expect(scheduler.pendingReminders).toHaveLength(2);
    });

    it('keeps the nearest 60', async () => {
        const { context, clientId, scheduler } = await createScheduledReminder();
        const slot = { start: new Date('2027-01-15T09:00').toISOString(), durationMin: 60 };
        await createWeeklyAppointments(context, {
            ...slot,
            clientId,
            reminderMin: 5,
            visitCount: 70,
        });

        await reconcileReminders(context, WITHOUT_NAMES);

        expect(scheduler.pendingReminders).toHaveLength(60);
        expect(scheduler.pendingReminders.at(-1)?.triggerDate).toEqual(
            new Date('2028-02-25T08:55'),
        );
    });
});

describe('areRemindersBlocked', () => {
    it.each([
        { isPermissionGranted: false, reminderMin: 15, isBlocked: true },
        { isPermissionGranted: false, reminderMin: null, isBlocked: false },
        { isPermissionGranted: true, reminderMin: 15, isBlocked: false },
    ])(
        'is $isBlocked with permission $isPermissionGranted and reminderMin $reminderMin',
        async ({ isPermissionGranted, reminderMin, isBlocked }) => {
            const { context } = await createAppointmentFixture({ reminderMin });
            context.services.reminderScheduler.isPermissionGranted = isPermissionGranted;

            expect(await areRemindersBlocked(context)).toBe(isBlocked);
        },
    );
});
