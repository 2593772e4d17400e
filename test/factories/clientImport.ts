import type { ComparableClient } from '../../src/features/client-import/duplicateIndex';
import {
    buildImportPlan,
    getDefaultImportOptions,
    type ImportOptions,
} from '../../src/features/client-import/importPlan';
import { parseCsvTable } from '../../src/features/client-import/parseCsvTable';

/** A string is encoded as UTF-8. */
export function buildCsvTable(content: string | Uint8Array) {
    return parseCsvTable(new Uint8Array(Buffer.from(content)));
}

/** Plans the import of `content` on 2027-01-12. */
export function buildTestPlan(
    content: string | Uint8Array,
    options: Partial<ImportOptions> = {},
    existingClients: ComparableClient[] = [],
) {
    const table = buildCsvTable(content);
    const allOptions = { ...getDefaultImportOptions(table), ...options };
    return buildImportPlan(table, allOptions, existingClients, '2027-01-12');
}

export function parseTestClients(content: string | Uint8Array, options?: Partial<ImportOptions>) {
    return buildTestPlan(content, options).accepted.map(({ client }) => client);
}
