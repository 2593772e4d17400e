import { toSqlBoolean } from '../../database/columnTypes';
import { runInTransaction, type DataContext } from '../../database/dataContext';
import { getToday } from '../../utils/dates';
import type { ReportProgress } from '../../utils/task';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import { buildClientRow } from '../clients/clientRepository';
import type { CsvTable } from './csvTable';
import { buildImportPlan, type ImportOptions, type ImportPlan } from './importPlan';

/** At 17 columns, a statement stays far below SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 200;

export async function previewImport(
    { database, services }: DataContext,
    table: CsvTable,
    options: ImportOptions,
): Promise<ImportPlan> {
    const existingClients = await database
        .selectFrom('client')
        .select(['firstName', 'lastName', 'dob', 'phone', 'email'])
        .execute();
    return buildImportPlan(table, options, existingClients, getToday(services.clock));
}

/** Adds every accepted row in one transaction. A failure or cancellation adds none. */
export function importClients(
    context: DataContext,
    table: CsvTable,
    options: ImportOptions,
    reportProgress: ReportProgress,
): Promise<ImportPlan> {
    return runInTransaction(context, async (transactionContext) => {
        const plan = await previewImport(transactionContext, table, options);
        const rowCount = plan.accepted.length;
        for (let offset = 0; offset < rowCount; offset += BATCH_ROW_COUNT) {
            const rows = plan.accepted
                .slice(offset, offset + BATCH_ROW_COUNT)
                .map(({ client: { isArchived, ...details } }) => ({
                    ...buildClientRow(context.services, details),
                    archived: toSqlBoolean(isArchived),
                }));
            await transactionContext.database.insertInto('client').values(rows).execute();
            await reportProgress((offset + rows.length) / rowCount);
        }
        if (rowCount > 0) {
            await recordAuditEvent(transactionContext, { type: 'clientsImported' });
        }
        return plan;
    });
}
