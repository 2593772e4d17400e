import { createEmptyContext } from '../../../../test/createTestContext';
import { createTestClient } from '../../../../test/factories/clients';
import { FIRST_PAGE } from '../../../database/page';
import { listAuditLog, recordAuditEvent } from '../auditLogRepository';

async function createContextWithEvent() {
    const context = await createEmptyContext();
    const client = await createTestClient(context);
    await recordAuditEvent(context, { type: 'documentPrinted', clientId: client.id });
    return context;
}

it('lists the newest event first, with its client’s name', async () => {
    const context = await createContextWithEvent();
    await recordAuditEvent(context, { type: 'dataExported' });

    expect(await listAuditLog(context, FIRST_PAGE)).toMatchObject([
        { type: 'dataExported', clientName: null },
        { type: 'documentPrinted', clientName: 'Maya Okafor' },
    ]);
});

it('keeps the event, without a name, after its client is deleted', async () => {
    const context = await createContextWithEvent();

    await context.database.deleteFrom('client').execute();

    expect(await listAuditLog(context, FIRST_PAGE)).toMatchObject([
        { type: 'documentPrinted', clientName: null },
    ]);
});

it('rejects the deletion of an event', async () => {
    const { database } = await createContextWithEvent();

    await expect(database.deleteFrom('auditEvent').execute()).rejects.toThrow('immutable');
});
