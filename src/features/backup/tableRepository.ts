import type { RawBuilder } from 'kysely';

import { countRows } from '../../database/countRows';
import { sql } from '../../database/kysely';
import type { Database } from '../../database/schema';

const BATCH_BYTE_COUNT = 1024 * 1024;

interface ColumnDefinition {
    name: string;
    type: string;
}

export interface TableDefinition {
    name: string;
    columns: ColumnDefinition[];
}

/** Consecutive rows whose values total about BATCH_BYTE_COUNT. */
export interface RowBatch {
    firstRowId: number;
    lastRowId: number;
    rowCount: number;
    byteCount: number;
}

/** Every table except the search index, which triggers rebuild as rows are inserted. */
export async function listTables(database: Database): Promise<TableDefinition[]> {
    const { rows } = await sql<{ name: string; columnsJson: string }>`
        SELECT name, (
            SELECT json_group_array(json_object('name', name, 'type', type) ORDER BY cid)
            FROM pragma_table_info(sqlite_master.name)
        ) AS columns_json
        FROM sqlite_master
        WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name NOT GLOB 'search_*'
        ORDER BY rowid
    `.execute(database);
    return rows.map(({ name, columnsJson }) => ({ name, columns: JSON.parse(columnsJson) }));
}

export function countTableRows(database: Database, tableName: string): Promise<number> {
    return countRows(database.selectFrom(sql.id(tableName).as('source')));
}

export async function listRowBatches(
    database: Database,
    table: TableDefinition,
): Promise<RowBatch[]> {
    // octet_length reads only the record header. JSON adds about 4 bytes to each value.
    const columnSizes = table.columns.map(
        ({ name }) => sql`coalesce(octet_length(${sql.id(name)}), 0) + 4`,
    );
    const { rows } = await sql<RowBatch>`
        WITH row_size AS (
            SELECT rowid AS row_id, ${sql.join(columnSizes, sql` + `)} AS byte_count
            FROM ${sql.id(table.name)}
        ), row_offset AS (
            SELECT *, sum(byte_count) OVER (ORDER BY row_id) AS end_offset FROM row_size
        )
        SELECT min(row_id) AS first_row_id, max(row_id) AS last_row_id,
            count(*) AS row_count, sum(byte_count) AS byte_count
        FROM row_offset
        GROUP BY end_offset / ${sql.lit(BATCH_BYTE_COUNT)}
        ORDER BY first_row_id
    `.execute(database);
    return rows;
}

function buildJsonValue({ name, type }: ColumnDefinition): RawBuilder<unknown> {
    // The JSON functions round a REAL to 15 digits; quote() keeps its exact value.
    return type === 'REAL' ? sql`json(nullif(quote(${sql.id(name)}), 'NULL'))` : sql.id(name);
}

/** Returns a JSON array of rows, each an array of values in column order. */
export async function readRowsJson(
    database: Database,
    table: TableDefinition,
    batch: RowBatch,
): Promise<string> {
    const values = sql.join(table.columns.map(buildJsonValue));
    const { rowsJson } = await database
        .selectFrom(sql.id(table.name).as('source'))
        .select(sql<string>`json_group_array(json_array(${values}) ORDER BY rowid)`.as('rowsJson'))
        .where(sql<boolean>`rowid BETWEEN ${batch.firstRowId} AND ${batch.lastRowId}`)
        .executeTakeFirstOrThrow();
    return rowsJson;
}

/** The inverse of `readRowsJson`. Returns the number of inserted rows. */
export async function insertRowsJson(
    database: Database,
    table: { name: string; columnNames: string[] },
    rowsJson: string,
): Promise<number> {
    const columns = sql.join(table.columnNames.map((name) => sql.id(name)));
    const values = sql.join(table.columnNames.map((_, index) => sql`value ->> ${sql.lit(index)}`));
    // Without the materialised JSONB, SQLite serialises the whole row again for each column.
    const { numAffectedRows } = await sql`
        INSERT INTO ${sql.id(table.name)} (${columns})
        WITH source AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${rowsJson}))
        SELECT ${values} FROM source
    `.execute(database);
    return Number(numAffectedRows);
}

/** Deletes the rows that migrations have seeded, and lets rows be inserted in any table order. */
export async function prepareTablesForRestore(
    transaction: Database,
    tables: readonly TableDefinition[],
): Promise<void> {
    await sql`PRAGMA defer_foreign_keys = ON`.execute(transaction);
    for (const table of tables) {
        await sql`DELETE FROM ${sql.id(table.name)}`.execute(transaction);
    }
}
