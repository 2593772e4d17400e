import { createClientContext } from '../../../../test/factories/clients';
import { createTestInvoice } from '../../../../test/factories/invoices';
import { suggestDiagnoses } from '../codes/diagnosisSuggestions';
import { listUsedDiagnosisCodes } from '../invoiceRepository';

describe('suggestDiagnoses', () => {
    it('lists used codes before the starter codes', () => {
        expect(suggestDiagnoses('', ['Z73.3']).slice(0, 2)).toEqual([
            { code: 'Z73.3', source: 'used' },
            { code: 'M54.2', source: 'starter' },
        ]);
    });

    it('offers a typed prefix, then the starter codes that complete it', () => {
        const codes = suggestDiagnoses('m545', []).map(({ code }) => code);

        expect(codes).toEqual(['M54.5', 'M54.50', 'M54.51', 'M54.59']);
    });

    it('matches the words of a title in any order', () => {
        expect(suggestDiagnoses('left hip', [])).toEqual([{ code: 'M25.552', source: 'starter' }]);
    });

    it('offers nothing for a malformed code', () => {
        expect(suggestDiagnoses('ZZ', [])).toEqual([]);
    });
});

describe('listUsedDiagnosisCodes', () => {
    it('lists each code once, most recently used first', async () => {
        const { context, client } = await createClientContext();
        await createTestInvoice(context, client.id, { icd10: ['M54.2', 'R51.9'] });
        await createTestInvoice(context, client.id, { icd10: ['R51.9'] });

        expect(await listUsedDiagnosisCodes(context)).toEqual(['R51.9', 'M54.2']);
    });
});
