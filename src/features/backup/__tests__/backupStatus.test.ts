import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { createTestClient } from '../../../../test/factories/clients';
import { createTestInvoice } from '../../../../test/factories/invoices';
import { createDraftNote, createSignedNote } from '../../../../test/factories/notes';
import { getTimestamp, getToday } from '../../../utils/dates';
import { recordAuditEvent } from '../../audit-log/auditLogRepository';
import { isBackupDue } from '../backupStatus';
import { getBackupStatus, recordBackup } from '../backupStatusRepository';

const DAY_MS = 86_400_000;

let context: TestContext;
let clientId: string;

async function isDueAfterDays(dayCount: number) {
    context.services.clock.advanceTime(dayCount * DAY_MS);
    return isBackupDue(await getBackupStatus(context), getToday(context.services.clock));
}

beforeEach(async () => {
    context = await createTestContext();
    clientId = (await createTestClient(context)).id;
});

describe('the first backup', () => {
    it('is not due before a note is signed', async () => {
        await createDraftNote(context, clientId);

        expect(await isDueAfterDays(30)).toBe(false);
    });

    it('is due from the first signed note', async () => {
        await createSignedNote(context, clientId);

        expect(await isDueAfterDays(0)).toBe(true);
    });
});

describe('a later backup', () => {
    beforeEach(async () => {
        await createSignedNote(context, clientId);
        await recordBackup(context, getTimestamp(context.services.clock));
        context.services.clock.advanceTime(3 * DAY_MS);
    });

    it('is due if the clock is set to a day before the last backup', async () => {
        expect(await isDueAfterDays(-4)).toBe(true);
    });

    it('is not due if records were only printed', async () => {
        await recordAuditEvent(context, { type: 'documentPrinted', clientId });

        expect(await isDueAfterDays(30)).toBe(false);
    });

    it.each<[string, () => Promise<unknown>]>([
        ['client', () => createTestClient(context)],
        ['draft', () => createDraftNote(context, clientId)],
        ['invoice', () => createTestInvoice(context, clientId)],
    ])('becomes due 7 days after a new %s', async (_description, createRecord) => {
        await createRecord();

        expect(await isDueAfterDays(6)).toBe(false);
        expect(await isDueAfterDays(1)).toBe(true);
    });
});
