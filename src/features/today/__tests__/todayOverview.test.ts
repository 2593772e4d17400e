import { createTestContext } from '../../../../test/createTestContext';
import {
    createAppointmentFixture,
    createTestAppointment,
} from '../../../../test/factories/appointments';
import { createTestClient } from '../../../../test/factories/clients';
import { createSignedResponse } from '../../../../test/factories/forms';
import {
    createDraftNote,
    createSignedNote,
    createTestAddendum,
} from '../../../../test/factories/notes';
import type { DataContext } from '../../../database/dataContext';
import { getTimestamp } from '../../../utils/dates';
import { setClientArchived } from '../../clients/clientRepository';
import { getNextAction } from '../../schedule/visit';
import { getTodayOverview, isOverviewEmpty } from '../todayOverview';

describe('the next visit', () => {
    it.each([
        { start: '2027-01-12T09:19', status: 'booked', isNext: true },
        { start: '2027-01-12T09:18', status: 'booked', isNext: false },
        { start: '2027-01-12T10:30', status: 'done', isNext: false },
        { start: '2027-01-12T10:30', status: 'cancelled', isNext: false },
        { start: '2027-01-13T00:00', status: 'booked', isNext: false },
    ] as const)(
        'has isNext $isNext for a $status visit at $start',
        async ({ isNext, ...appointment }) => {
            const { context } = await createAppointmentFixture(appointment);

            expect((await getTodayOverview(context)).nextVisit !== null).toBe(isNext);
        },
    );

    it('has the plan and pain scores of the last note, not of its own draft', async () => {
        const { context, clientId } = await createAppointmentFixture();
        const lastNote = { sections: { plan: 'Recheck rotation.' }, painBefore: 7, painAfter: 0 };
        await createSignedNote(context, clientId, { ...lastNote, visitDate: '2026-12-29' });
        await createSignedNote(context, clientId, { visitDate: '2026-12-15' });
        await createDraftNote(context, clientId);

        expect((await getTodayOverview(context)).lastNote).toEqual({
            planText: 'Recheck rotation.',
            painBefore: 7,
            painAfter: 0,
            hasAddenda: false,
        });
    });

    it('ignores a note that was entered in error', async () => {
        const { context, clientId } = await createAppointmentFixture();
        const note = await createSignedNote(context, clientId, { visitDate: '2026-12-29' });
        await createTestAddendum(context, note.id, { kind: 'enteredInError' });

        expect(await getTodayOverview(context)).toMatchObject({
            lastNote: null,
            nextVisit: { previousVisitDate: null, hasClientNotes: false },
        });
    });
});

describe('the next action of a visit', () => {
    type AddRecords = (context: DataContext, clientId: string) => Promise<unknown>;

    it.each<[string, string, AddRecords]>([
        ['startIntake', 'no records', async () => {}],
        ['startNote', 'a signed form', createSignedResponse],
        [
            'copyLastNote',
            'an earlier note',
            (context, clientId) => createSignedNote(context, clientId, { visitDate: '2026-12-29' }),
        ],
        ['finishNote', 'a draft', createDraftNote],
        ['rebook', 'a signed note', createSignedNote],
        [
            'viewNote',
            'a signed note and a later booking',
            async (context, clientId) => {
                await createSignedNote(context, clientId);
                await createTestAppointment(context, clientId, { start: '2027-01-26T10:30' });
            },
        ],
    ])('is %s with %s', async (expectedAction, _description, addRecords) => {
        const { context, clientId } = await createAppointmentFixture();
        await addRecords(context, clientId);

        const { visits } = await getTodayOverview(context);

        expect(getNextAction(visits[0]!, getTimestamp(context.services.clock))).toBe(
            expectedAction,
        );
    });
});

describe('unfinished work', () => {
    it.each([
        ['booked', 1],
        ['done', 1],
        ['noShow', 0],
        ['cancelled', 0],
    ] as const)('counts a past %s visit as %i missing notes', async (status, expectedCount) => {
        const { context } = await createAppointmentFixture({ start: '2027-01-11T23:30', status });

        const { visitsWithoutNote } = await getTodayOverview(context);

        expect(visitsWithoutNote.items).toHaveLength(expectedCount);
        expect(visitsWithoutNote.totalCount).toBe(expectedCount);
    });

    it('matches a note that was written before its appointment was added', async () => {
        const { context, clientId } = await createAppointmentFixture();
        await createSignedNote(context, clientId, { visitDate: '2027-01-11' });
        await createTestAppointment(context, clientId, { start: '2027-01-11T09:00' });

        expect((await getTodayOverview(context)).visitsWithoutNote.items).toEqual([]);
    });

    it('lists the drafts that no visit of today already shows', async () => {
        const { context, clientId } = await createAppointmentFixture();
        await createDraftNote(context, clientId);
        const earlierDraft = await createDraftNote(context, clientId, { visitDate: '2027-01-08' });

        expect((await getTodayOverview(context)).drafts).toMatchObject({
            items: [{ id: earlierDraft.id }],
            totalCount: 1,
        });
    });
});

describe('without the schedule', () => {
    it('is empty on a new installation', async () => {
        expect(isOverviewEmpty(await getTodayOverview(await createTestContext()))).toBe(true);
    });

    it('orders active clients by their last visit, with a new client first', async () => {
        const context = await createTestContext();
        await createTestClient(context, { firstName: 'New' });
        await createTestClient(context, {
            firstName: 'Imported',
            importedLastVisitDate: '2026-06-01',
        });
        const returning = await createTestClient(context, { firstName: 'Returning' });
        await createSignedNote(context, returning.id, { visitDate: '2027-01-05' });
        await setClientArchived(context, (await createTestClient(context)).id, true);

        expect((await getTodayOverview(context)).recentClients).toMatchObject([
            { firstName: 'New', lastNoteDate: null },
            { firstName: 'Returning', lastNoteDate: '2027-01-05' },
            { firstName: 'Imported', lastNoteDate: null },
        ]);
    });
});
