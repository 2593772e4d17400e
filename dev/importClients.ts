// Prints the clients that the app would import from a CSV file into an empty practice.
// Rows that it would skip are listed on standard error.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { hasNameColumn } from '../src/features/client-import/columnMapping';
import { buildImportPlan, getDefaultImportOptions } from '../src/features/client-import/importPlan';
import { DATE_ORDERS } from '../src/features/client-import/importedDate';
import { readCsvFile } from '../src/features/client-import/readImportFile';
import { i18n } from '../src/i18n/i18n';
import { toCalendarDate } from '../src/utils/dates';
import { getErrorMessage } from '../src/utils/errorMessage';
import { UserFacingError } from '../src/utils/UserFacingError';

const USAGE = `Usage: npm run -s dev:import -- FILE [${DATE_ORDERS.join('|')}]`;

const nodeFileStore = {
    readFile: (filePath: string) => readFile(filePath),
    getFileSize: async (filePath: string) => (await stat(filePath)).size,
};

async function printClientImport([fileArgument, orderArgument]: string[]): Promise<void> {
    const dateOrder = DATE_ORDERS.find((order) => order === orderArgument) ?? null;
    if (fileArgument === undefined || (orderArgument !== undefined && dateOrder === null)) {
        throw new UserFacingError(USAGE);
    }
    // npm runs a script in the package root and passes the caller's directory in INIT_CWD.
    const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
    const table = await readCsvFile(nodeFileStore, filePath);
    const options = { ...getDefaultImportOptions(table), dateOrder };
    const plan = buildImportPlan(table, options, [], toCalendarDate(new Date()));
    if (!hasNameColumn(options.mapping)) {
        throw new UserFacingError(i18n.t('clientImport:errors.noNameColumn'));
    }
    if (plan.ambiguousDateText !== null && dateOrder === null) {
        const question = i18n.t('clientImport:dates.question', { text: plan.ambiguousDateText });
        throw new UserFacingError(`${question}\n${USAGE}`);
    }

    for (const { rowNumber, reasons } of [...plan.rejected, ...plan.duplicates]) {
        console.error(`${i18n.t('clientImport:rows.number', { rowNumber })}: ${reasons.join(' ')}`);
    }
    if (plan.accepted.length === 0) {
        throw new UserFacingError(i18n.t('clientImport:rows.empty.accepted'));
    }
    const clients = plan.accepted.map(({ client }) => client);
    console.log(JSON.stringify(clients, ['firstName', 'lastName', 'dob', 'phone', 'email'], 2));
}

printClientImport(process.argv.slice(2)).catch((error: unknown) => {
    console.error(getErrorMessage(error, String(error)));
    process.exitCode = 1;
});
