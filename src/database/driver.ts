import { Mutex } from 'async-mutex';
import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';

import type { SqlConnection, SqlResult, SqlValue } from '../services/sqlConnection';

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
    let isRollbackPending = false;

    async function rollbackTransaction(): Promise<void> {
        isRollbackPending = true;
        try {
            await sqlConnection.executeStatement('ROLLBACK', []);
        } catch (error) {
            // SQLITE_FULL and SQLITE_IOERR roll back automatically. Keep the original error.
            if (!String(error).includes('no transaction is active')) {
                throw error;
            }
        }
        isRollbackPending = false;
    }

    async function executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlResult> {
        // In the transaction that a failed ROLLBACK leaves open, a write would never commit.
        if (isRollbackPending) {
            await rollbackTransaction();
        }
        return sqlConnection.executeStatement(sql, parameters);
    }

    const connection: DatabaseConnection = {
        async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
            const parameters = query.parameters.map(toSqlValue);
            const result = await executeStatement(query.sql, parameters);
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
            await executeStatement('BEGIN IMMEDIATE', []);
        },
        async commitTransaction() {
            await executeStatement('COMMIT', []);
        },
        rollbackTransaction,
        destroy: () => mutex.runExclusive(() => sqlConnection.close()),
    };
}
