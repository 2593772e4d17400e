import type { DataContext } from '../src/database/dataContext';
import { executeStatements } from '../src/database/executeStatements';

const OPERATIONS = ['INSERT', 'UPDATE', 'DELETE'];

/** Makes every write to `tableName` fail until the returned function is called. */
export async function rejectWrites({ database }: DataContext, tableName: string) {
    await executeStatements(
        database,
        OPERATIONS.map(
            (operation) => `CREATE TEMP TRIGGER reject_${tableName}_${operation}
                BEFORE ${operation} ON ${tableName}
                BEGIN SELECT RAISE(ABORT, 'injected write failure'); END`,
        ),
    );
    return () =>
        executeStatements(
            database,
            OPERATIONS.map((operation) => `DROP TRIGGER reject_${tableName}_${operation}`),
        );
}
