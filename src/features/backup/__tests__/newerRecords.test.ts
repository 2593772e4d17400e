import { createTestAppointment } from '../../../../test/factories/appointments';
import { createTestPdf } from '../../../../test/factories/attachments';
import {
    createBackupBytes,
    createBackupContext,
    openBackupBytes,
} from '../../../../test/factories/backups';
import { createTestTemplate } from '../../../../test/factories/forms';
import { createTestInvoice } from '../../../../test/factories/invoices';
import { buildRomContent, createTestMeasure } from '../../../../test/factories/measures';
import { updateAttachmentCaption } from '../../attachments/attachmentRepository';
import { setInvoicePayment } from '../../billing/invoiceRepository';
import { deleteClient } from '../../client-deletion/deleteClient';
import { updateMeasure } from '../../measures/measureRepository';
import { deleteAppointment, updateAppointment } from '../../schedule/appointmentRepository';
import { recordBackup } from '../backupStatusRepository';
import { hasNewerRecords } from '../newerRecords';

async function createBackedUpContext() {
    const context = await createBackupContext();
    const appointment = await createTestAppointment(context, context.client.id);
    const invoice = await createTestInvoice(context, context.client.id);
    const measure = await createTestMeasure(context, { clientId: context.client.id });
    const attachment = await createTestPdf(context, { clientId: context.client.id });
    const { manifest } = await openBackupBytes(context.services, await createBackupBytes(context));
    await recordBackup(context, manifest.createdAt);
    context.services.clock.advanceTime(1000);
    return { context, manifest, appointment, invoice, measure, attachment };
}

it('is false if nothing has changed', async () => {
    const { context, manifest } = await createBackedUpContext();

    expect(await hasNewerRecords(context, manifest)).toBe(false);
});

it('is true after a deletion', async () => {
    const { context, manifest } = await createBackedUpContext();

    await deleteClient(context, context.client.id);

    expect(await hasNewerRecords(context, manifest)).toBe(true);
});

it('is true after a payment', async () => {
    const { context, manifest, invoice } = await createBackedUpContext();

    await setInvoicePayment(context, invoice.id, {
        amountCents: 100,
        date: '2027-01-12',
        method: 'cash',
    });

    expect(await hasNewerRecords(context, manifest)).toBe(true);
});

it('is true after an appointment is cancelled', async () => {
    const { context, manifest, appointment } = await createBackedUpContext();

    await updateAppointment(context, appointment.id, { status: 'cancelled' });

    expect(await hasNewerRecords(context, manifest)).toBe(true);
});

it('is true after an appointment is deleted', async () => {
    const { context, manifest, appointment } = await createBackedUpContext();

    await deleteAppointment(context, appointment.id);

    expect(await hasNewerRecords(context, manifest)).toBe(true);
});

it('is true after a measure is corrected', async () => {
    const { context, manifest, measure } = await createBackedUpContext();

    await updateMeasure(context, measure.id, {
        content: buildRomContent(),
        takenDate: '2027-01-05',
    });

    expect(await hasNewerRecords(context, manifest)).toBe(true);
});

it('is true after a caption is changed', async () => {
    const { context, manifest, attachment } = await createBackedUpContext();

    await updateAttachmentCaption(context, attachment.id, 'MRI report');

    expect(await hasNewerRecords(context, manifest)).toBe(true);
});

it('is true after a new template, which has no audit event', async () => {
    const { context, manifest } = await createBackedUpContext();

    await createTestTemplate(context);

    expect(await hasNewerRecords(context, manifest)).toBe(true);
});
