import { Mutex } from 'async-mutex';
import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';

import type { SqlConnection, SqlValue } from '../services/sqlConnection';

function toSqlValue(parameter: unknown): SqlValue {
    if (typeof parameter === 'string') {
        // The native binding truncates text at the first NUL character.
        return parameter.replaceAll('\0', '');
    }
    if (typeof parameter === 'number' || parameter === null) {
        return parameter;
    }
    throw new TypeError(`SQL parameter has unsupported type ${typeof parameter}.`);
}

/** A Kysely driver that holds a mutex for each statement or transaction on one connection. */
export function createDriver(sqlConnection: SqlConnection): Driver {
    const mutex = new Mutex();

    const connection: DatabaseConnection = {
        async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
            const parameters = query.parameters.map(toSqlValue);
            const result = await sqlConnection.executeStatement(query.sql, parameters);
            return { rows: result.rows as Row[], numAffectedRows: BigInt(result.changedRowCount) };
        },
        streamQuery() {
            throw new Error('streamQuery is not supported; paginate with LIMIT.');
        },
    };

    return {
        init: () => Promise.resolve(),
        async acquireConnection() {
            await mutex.acquire();
            return connection;
        },
        releaseConnection: async () => mutex.release(),
        async beginTransaction() {
            await sqlConnection.executeStatement('BEGIN IMMEDIATE', []);
        },
        async commitTransaction() {
            await sqlConnection.executeStatement('COMMIT', []);
        },
        async rollbackTransaction() {
            try {
                await sqlConnection.executeStatement('ROLLBACK', []);
            } catch (error) {
                // SQLITE_FULL and SQLITE_IOERR roll back automatically. Keep the original error.
                if (!String(error).includes('no transaction is active')) {
                    throw error;
                }
            }
        },
        destroy: () => mutex.runExclusive(() => sqlConnection.close()),
    };
}
