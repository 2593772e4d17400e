import { createTestAppointment } from '../../../../test/factories/appointments';
import { createClientContext } from '../../../../test/factories/clients';
import { applyTimeZone } from '../../../../test/timeZone';
import { FIRST_PAGE } from '../../../database/page';
import { addDays } from '../../../utils/dates';
import { listDueClients } from '../dueClientRepository';
import {
    calculateRebookStart,
    getDayRange,
    getWeekStart,
    listWeeklyStarts,
} from '../scheduleDates';
import { countVisitsByDate, listVisits } from '../visitRepository';

const MS_PER_HOUR = 3_600_000;

/** The UTC offsets of each zone, and the Sundays on which they change in 2027. */
const TIME_ZONES = [
    {
        timeZone: 'America/Los_Angeles',
        changes: [
            { changeDate: '2027-03-14', before: '-08:00', after: '-07:00', hourCount: 23 },
            { changeDate: '2027-11-07', before: '-07:00', after: '-08:00', hourCount: 25 },
        ],
    },
    {
        timeZone: 'Europe/London',
        changes: [
            { changeDate: '2027-03-28', before: '+00:00', after: '+01:00', hourCount: 23 },
            { changeDate: '2027-10-31', before: '+01:00', after: '+00:00', hourCount: 25 },
        ],
    },
    {
        timeZone: 'Pacific/Auckland',
        changes: [
            { changeDate: '2027-04-04', before: '+13:00', after: '+12:00', hourCount: 25 },
            { changeDate: '2027-09-26', before: '+12:00', after: '+13:00', hourCount: 23 },
        ],
    },
];

describe.each(TIME_ZONES)('date rules in $timeZone', ({ timeZone, changes }) => {
    applyTimeZone(timeZone);

    describe.each(changes)('around $changeDate', ({ changeDate, before, after, hourCount }) => {
        /** Uses the table's offsets, so the result does not depend on the active time zone. */
        function getInstant(dayOffset: number, time: string) {
            const utcOffset = dayOffset > 0 || (dayOffset === 0 && time > '04:00') ? after : before;
            return new Date(`${addDays(changeDate, dayOffset)}T${time}${utcOffset}`).toISOString();
        }

        async function createDoneVisits(starts: string[]) {
            const { context, client } = await createClientContext({ rebookDays: 14 });
            for (const start of starts) {
                await createTestAppointment(context, client.id, { start, status: 'done' });
            }
            return context;
        }

        function createVisitsAroundMidnight() {
            return createDoneVisits([
                getInstant(-1, '23:59'),
                getInstant(0, '00:00'),
                getInstant(0, '23:59'),
                getInstant(1, '00:00'),
            ]);
        }

        it('runs with the offsets of the time zone', () => {
            expect(new Date(`${changeDate}T00:00`)).toEqual(
                new Date(`${changeDate}T00:00${before}`),
            );
            expect(new Date(`${changeDate}T12:00`)).toEqual(
                new Date(`${changeDate}T12:00${after}`),
            );
        });

        it(`gives the day ${hourCount} hours`, () => {
            const { start, end } = getDayRange(changeDate);

            expect((Date.parse(end) - Date.parse(start)) / MS_PER_HOUR).toBe(hourCount);
        });

        it('starts the week on the first weekday of the device', () => {
            expect(getWeekStart(addDays(changeDate, 3), 0)).toBe(changeDate);
            expect(getWeekStart(changeDate, 1)).toBe(addDays(changeDate, -6));
        });

        it.each(['00:00', '10:30', '23:30'])('rebooks %s at the same local time', (time) => {
            const start = getInstant(-3, time);

            expect(calculateRebookStart(start, 14, start)).toBe(getInstant(11, time));
        });

        it('repeats weekly at the same local time', () => {
            expect(listWeeklyStarts(getInstant(-7, '09:00'), 3)).toEqual([
                getInstant(-7, '09:00'),
                getInstant(0, '09:00'),
                getInstant(7, '09:00'),
            ]);
        });

        it('lists the visits from one local midnight to the next', async () => {
            const context = await createVisitsAroundMidnight();

            expect(await listVisits(context, getDayRange(changeDate))).toMatchObject([
                { start: getInstant(0, '00:00'), date: changeDate },
                { start: getInstant(0, '23:59'), date: changeDate },
            ]);
        });

        it('counts visits by local date', async () => {
            const context = await createVisitsAroundMidnight();

            const counts = await countVisitsByDate(
                context,
                getDayRange(addDays(changeDate, -1), 3),
            );

            expect(counts).toEqual({
                [addDays(changeDate, -1)]: 1,
                [changeDate]: 2,
                [addDays(changeDate, 1)]: 1,
            });
        });

        it.each(['00:10', '23:50'])('makes a client seen at %s due at midnight', async (time) => {
            const context = await createDoneVisits([getInstant(-3, time)]);
            async function listDueClientsAt(instant: string) {
                context.services.clock.setCurrentDate(new Date(instant));
                return (await listDueClients(context, FIRST_PAGE)).items;
            }

            expect(await listDueClientsAt(getInstant(10, '23:59'))).toEqual([]);
            expect(await listDueClientsAt(getInstant(11, '00:00'))).toMatchObject([
                { overdueDays: 0 },
            ]);
        });
    });
});
