import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { buildCsvTable } from '../../../../test/factories/clientImport';
import { rejectWrites } from '../../../../test/rejectWrites';
import { TaskCancelledError, type ReportProgress } from '../../../utils/task';
import { importClients } from '../importClients';
import { getDefaultImportOptions } from '../importPlan';
import { pickImportFile } from '../readImportFile';

const CSV = 'Name,Phone,DOB\nMaya Okafor,555-0142,\nCher,,\nTom,,1972-09-02\nTom,555-0118,';

function importCsv(context: TestContext, csv: string, reportProgress: ReportProgress = jest.fn()) {
    const table = buildCsvTable(csv);
    return importClients(context, table, getDefaultImportOptions(table), reportProgress);
}

function listRows({ database }: TestContext, tableName: 'client' | 'auditEvent') {
    return database.selectFrom(tableName).selectAll().execute();
}

describe('importClients', () => {
    it('stores every field of the app’s own export', async () => {
        const context = await createTestContext();

        await importCsv(
            context,
            'Client ID,First name,Last name,Date of birth,Phone,Email,Address,Emergency contact,' +
                'Insurance member ID,Alert,Rebook days,Last visit,Archived,Created,Updated\n' +
                `1,Zoë,Okafor,1985-03-14,'+1 555-0142,zoe@example.com,"1 High St\nLeeds",Daniel,` +
                `'00471,'=Nut allergy,14,2026-12-29,Yes,2026-01-01,2026-01-02`,
        );

        expect(await listRows(context, 'client')).toMatchObject([
            {
                normalizedName: 'zoe okafor',
                dob: '1985-03-14',
                phone: '+1 555-0142',
                email: 'zoe@example.com',
                address: '1 High St\nLeeds',
                emergencyContact: 'Daniel',
                insuranceMemberId: '00471',
                alert: '=Nut allergy',
                rebookDays: 14,
                importedLastVisitDate: '2026-12-29',
                archived: 1,
            },
        ]);
    });

    it('adds no client and no audit event the second time', async () => {
        const context = await createTestContext();
        await importCsv(context, CSV);

        await importCsv(context, CSV);

        expect(await listRows(context, 'client')).toHaveLength(4);
        expect(await listRows(context, 'auditEvent')).toMatchObject([{ type: 'clientsImported' }]);
    });

    it('adds no client if the last write fails', async () => {
        const context = await createTestContext();
        await rejectWrites(context, 'audit_event');

        await expect(importCsv(context, CSV)).rejects.toThrow('injected');

        expect(await listRows(context, 'client')).toEqual([]);
    });

    it('adds no client if it is cancelled after a batch', async () => {
        const context = await createTestContext();
        const reportProgress = () => Promise.reject(new TaskCancelledError());

        await expect(importCsv(context, CSV, reportProgress)).rejects.toThrow(TaskCancelledError);

        expect(await listRows(context, 'client')).toEqual([]);
    });

    it('adds the rows of every batch', async () => {
        const context = await createTestContext();
        const rows = Array.from({ length: 201 }, (_, index) => `Tom,555-${1000 + index}`);

        await importCsv(context, ['Name,Phone', ...rows].join('\n'));

        expect(await listRows(context, 'client')).toHaveLength(201);
    });
});

describe('pickImportFile', () => {
    it('rejects a file over 20 MB and deletes the picked copy', async () => {
        const { services } = await createTestContext();
        const uri = `${services.fileStore.cacheDirectoryUri}/clients.csv`;
        await services.fileStore.writeFile(uri, new Uint8Array(20 * 1024 * 1024 + 1));
        services.documentPicker.nextDocument = { uri, fileName: 'clients.csv' };

        await expect(pickImportFile(services)).rejects.toThrow('larger than 20 MB');

        expect(await services.fileStore.hasFile(uri)).toBe(false);
    });
});
