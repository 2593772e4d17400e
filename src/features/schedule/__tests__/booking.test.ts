import { createTestContext } from '../../../../test/createTestContext';
import {
    createAppointmentFixture,
    createTestAppointment,
} from '../../../../test/factories/appointments';
import { createDraftNote, createSignedNote } from '../../../../test/factories/notes';
import { rejectWrites } from '../../../../test/rejectWrites';
import { FIRST_PAGE } from '../../../database/page';
import { getClient } from '../../clients/clientRepository';
import { findDraft } from '../../notes/draftRepository';
import { deleteAppointmentAndEvent, rescheduleAppointment } from '../appointmentChanges';
import { appointmentFormSchema } from '../appointmentFormSchema';
import {
    countAppointments,
    createWeeklyAppointments,
    getAppointment,
} from '../appointmentRepository';
import { rebookAppointment, undoRebooking } from '../rebookAppointment';
import { calculateRebookStart } from '../scheduleDates';
import { suggestSlot } from '../suggestSlot';
import { listClientVisits, listOverlappingVisits } from '../visitRepository';

function toTimestamp(localTime: string) {
    return new Date(localTime).toISOString();
}

describe('rebookAppointment', () => {
    async function createRebookFixture() {
        const fixture = await createAppointmentFixture({
            status: 'done',
            durationMin: 45,
            reminderMin: 30,
            calendarEventId: '7',
        });
        return { ...fixture, request: { appointmentId: fixture.appointment.id, intervalDays: 14 } };
    }

    it('books a copy at the interval, without the calendar event', async () => {
        const { context, request } = await createRebookFixture();

        expect((await rebookAppointment(context, request)).appointment).toMatchObject({
            start: toTimestamp('2027-01-26T10:30'),
            status: 'booked',
            durationMin: 45,
            reminderMin: 30,
            calendarEventId: null,
        });
    });

    it('saves the interval of a client who has none', async () => {
        const { context, clientId, request } = await createRebookFixture();

        await rebookAppointment(context, request);

        expect(await getClient(context, clientId)).toMatchObject({ rebookDays: 14 });
    });

    it('reports an overlap and still books', async () => {
        const { context, clientId, request } = await createRebookFixture();
        await createTestAppointment(context, clientId, { start: '2027-01-26T11:00' });

        expect(await rebookAppointment(context, request)).toMatchObject({ hasOverlap: true });
        expect(await countAppointments(context, clientId)).toBe(3);
    });

    it('is reverted entirely by undoRebooking', async () => {
        const { context, clientId, request } = await createRebookFixture();

        await undoRebooking(context, await rebookAppointment(context, request));

        expect(await countAppointments(context, clientId)).toBe(1);
        expect(await getClient(context, clientId)).toMatchObject({ rebookDays: null });
    });

    it('does not save the interval if the booking fails', async () => {
        const { context, clientId, request } = await createRebookFixture();
        await rejectWrites(context, 'appointment');

        await expect(rebookAppointment(context, request)).rejects.toThrow('injected');

        expect(await getClient(context, clientId)).toMatchObject({ rebookDays: null });
    });
});

describe('calculateRebookStart', () => {
    it.each([
        ['2026-12-01T10:30', '2027-01-12T10:30'],
        ['2026-12-29T09:00', '2027-01-26T09:00'],
        ['2026-12-28T10:30', '2027-01-25T10:30'],
        ['2027-03-01T10:30', '2027-03-15T10:30'],
    ])('moves %s to the future multiple %s', (start, expectedStart) => {
        const now = toTimestamp('2027-01-12T10:18');

        expect(calculateRebookStart(toTimestamp(start), 14, now)).toBe(toTimestamp(expectedStart));
    });
});

describe('listOverlappingVisits', () => {
    it.each([
        ['09:30', 'booked', 0],
        ['09:31', 'booked', 1],
        ['11:29', 'done', 1],
        ['11:30', 'booked', 0],
        ['10:30', 'cancelled', 0],
    ] as const)(
        'compares an hour from %s with a %s visit at 10:30',
        async (time, status, count) => {
            const { context } = await createAppointmentFixture({ status });
            const slot = { start: toTimestamp(`2027-01-12T${time}`), durationMin: 60 };

            expect(await listOverlappingVisits(context, [slot])).toHaveLength(count);
        },
    );
});

describe('suggestSlot', () => {
    it.each([
        ['massage', 60],
        ['chiro', 15],
    ] as const)('uses the default duration of %s', async (profession, expectedDurationMin) => {
        const context = await createTestContext({ profession });

        expect((await suggestSlot(context, '')).durationMin).toBe(expectedDurationMin);
    });

    it('uses the time and duration of the latest appointment', async () => {
        const { context, clientId } = await createAppointmentFixture({ durationMin: 45 });

        expect(await suggestSlot(context, clientId, '2027-01-20')).toEqual({
            start: toTimestamp('2027-01-20T10:30'),
            durationMin: 45,
        });
    });

    it('skips the past and the occupied times of today', async () => {
        const { context } = await createAppointmentFixture();

        expect((await suggestSlot(context, '')).start).toBe(toTimestamp('2027-01-12T11:30'));
    });
});

describe('appointment changes', () => {
    it('lists a weekly series with upcoming visits before past ones', async () => {
        const { context, clientId } = await createAppointmentFixture();
        const slot = { start: toTimestamp('2026-12-31T09:00'), durationMin: 30 };

        await createWeeklyAppointments(context, {
            ...slot,
            clientId,
            reminderMin: null,
            visitCount: 4,
        });

        const visits = await listClientVisits(context, clientId, FIRST_PAGE);
        expect(visits.map((visit) => visit.date)).toEqual([
            '2027-01-12',
            '2027-01-14',
            '2027-01-21',
            '2027-01-07',
            '2026-12-31',
        ]);
    });

    it.each([
        ['2027-01-15T09:00', 'booked'],
        ['2027-01-12T10:30', 'cancelled'],
        ['2027-01-11T09:00', 'cancelled'],
    ])(
        'gives a cancelled appointment that is saved for %s the status %s',
        async (localTime, status) => {
            const { context, appointment } = await createAppointmentFixture({
                status: 'cancelled',
            });
            const start = toTimestamp(localTime);

            await rescheduleAppointment(context, appointment.id, { ...appointment, start });

            expect(await getAppointment(context, appointment.id)).toMatchObject({ start, status });
        },
    );

    it('unlinks the draft of an appointment that moves to another date', async () => {
        const { context, clientId, appointment } = await createAppointmentFixture();
        await createDraftNote(context, clientId);
        const start = toTimestamp('2027-01-19T10:30');

        await rescheduleAppointment(context, appointment.id, { ...appointment, start });

        expect(await listClientVisits(context, clientId, FIRST_PAGE)).toMatchObject([
            { date: '2027-01-19', note: null },
        ]);
    });

    it('keeps the draft linked to an appointment that moves within its date', async () => {
        const { context, clientId, appointment } = await createAppointmentFixture();
        const draft = await createDraftNote(context, clientId);
        const start = toTimestamp('2027-01-12T16:00');

        await rescheduleAppointment(context, appointment.id, { ...appointment, start });

        expect(await findDraft(context, draft.id)).toMatchObject({ appointmentId: appointment.id });
    });

    it('rejects the deletion of an appointment that has a note', async () => {
        const { context, clientId, appointment } = await createAppointmentFixture();
        await createSignedNote(context, clientId);

        await expect(deleteAppointmentAndEvent(context, appointment.id)).rejects.toThrow(
            'FOREIGN KEY',
        );
    });
});

describe('appointmentFormSchema', () => {
    const VALUES = {
        clientId: 'client',
        date: '2027-01-12',
        time: '10:30',
        durationMin: ' 045 ',
        reminderMin: null,
        visitCount: null,
    };

    it('accepts a padded duration', () => {
        expect(appointmentFormSchema.parse(VALUES)).toMatchObject({
            durationMin: 45,
            visitCount: 1,
        });
    });

    it.each([
        [{ clientId: '' }, 'Choose a client.'],
        [{ durationMin: '' }, 'Enter a whole number from 5 to 480.'],
        [{ durationMin: '1.5' }, 'Enter a whole number from 5 to 480.'],
        [{ durationMin: '481' }, 'Enter a whole number from 5 to 480.'],
        [{ visitCount: '0' }, 'Enter a whole number from 1 to 52.'],
    ])('rejects %j', (changes, message) => {
        const { error } = appointmentFormSchema.safeParse({ ...VALUES, ...changes });

        expect(error?.issues).toMatchObject([{ message }]);
    });
});
