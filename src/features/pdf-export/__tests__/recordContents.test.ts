import { createClientContext } from '../../../../test/factories/clients';
import { buildInvoiceLine, createTestInvoice } from '../../../../test/factories/invoices';
import { createTestMeasure } from '../../../../test/factories/measures';
import { createSignedNote } from '../../../../test/factories/notes';
import { countRecordContents, isRecordEmpty } from '../recordContents';

const ZERO_COUNTS = { visits: 0, measures: 0, invoices: 0, forms: 0, photos: 0, pdfs: 0 };

it('counts only the records in the date range', async () => {
    const { context, clientId } = await createClientContext();
    for (const date of ['2026-12-31', '2027-01-01', '2027-01-05']) {
        await createSignedNote(context, clientId, { visitDate: date });
        await createTestMeasure(context, { clientId, takenDate: date });
        await createTestInvoice(context, clientId, {
            lines: [buildInvoiceLine({ serviceDate: date })],
        });
    }
    const range = { startDate: '2027-01-01', endDate: '2027-01-05' };

    const counts = await countRecordContents(context, clientId, range);

    expect(counts).toEqual({ ...ZERO_COUNTS, visits: 2, measures: 2, invoices: 2 });
});

it.each([
    { includedSections: [], expected: true },
    { includedSections: ['invoices'], expected: false },
] as const)(
    'a record with only an invoice and sections $includedSections is empty: $expected',
    ({ includedSections, expected }) => {
        expect(isRecordEmpty({ ...ZERO_COUNTS, invoices: 1 }, includedSections)).toBe(expected);
    },
);
