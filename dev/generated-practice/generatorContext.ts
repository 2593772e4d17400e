import type { Insertable } from 'kysely';

import type { DataContext } from '../../src/database/dataContext';
import type { Schema } from '../../src/database/schema';
import { insertRowsJson } from '../../src/features/backup/tableRepository';
import type { ChartSymbol } from '../../src/features/chart/chartSymbol';
import { listChartSymbols } from '../../src/features/chart/chartSymbolRepository';
import type { Client } from '../../src/features/clients/client';
import type { FormTemplate } from '../../src/features/forms/formTemplate';
import { listTemplates } from '../../src/features/forms/templateRepository';
import { listChips } from '../../src/features/phrases/chipRepository';
import type { ChipDefinition } from '../../src/features/phrases/phrase';
import type { Practice } from '../../src/features/practice/practice';
import { getPractice } from '../../src/features/practice/practiceRepository';
import type { CalendarDate, Timestamp } from '../../src/utils/dates';
import { createRandom, type Random } from './random';

/** A table follows the tables that it references. */
const BUFFERED_TABLE_NAMES = [
    'appointment',
    'note',
    'chartMark',
    'measure',
    'addendum',
    'formResponse',
    'formFlag',
    'invoice',
    'auditEvent',
] as const;

type RowBuffers = { [Name in (typeof BUFFERED_TABLE_NAMES)[number]]: Insertable<Schema[Name]>[] };

export interface GeneratorContext extends DataContext {
    random: Random;
    /** Pending until `flushRows`. All rows of a table must have the same keys. */
    rows: RowBuffers;
    practice: Practice;
    symbols: ChartSymbol[];
    chips: ChipDefinition[];
    templates: FormTemplate[];
}

export interface GeneratedVisit {
    client: Client;
    appointmentId: string;
    date: CalendarDate;
    start: Timestamp;
    utcOffsetMinutes: number;
}

export async function createGeneratorContext(
    context: DataContext,
    seed: number,
): Promise<GeneratorContext> {
    const random = createRandom(seed);
    const cryptography = { ...context.services.cryptography, createUuid: random.generateUuid };
    const emptyBuffers = BUFFERED_TABLE_NAMES.map((name) => [name, []]);
    return {
        ...context,
        services: { ...context.services, cryptography },
        random,
        rows: Object.fromEntries(emptyBuffers) as RowBuffers,
        practice: await getPractice(context),
        symbols: await listChartSymbols(context),
        chips: await listChips(context),
        templates: await listTemplates(context),
    };
}

export async function flushRows({ database, rows }: GeneratorContext): Promise<void> {
    for (const name of BUFFERED_TABLE_NAMES) {
        const tableRows: Record<string, unknown>[] = rows[name].splice(0);
        if (tableRows[0] !== undefined) {
            const columnNames = Object.keys(tableRows[0]);
            const values = tableRows.map((row) => columnNames.map((column) => row[column]));
            await insertRowsJson(database, { name, columnNames }, JSON.stringify(values));
        }
    }
}
