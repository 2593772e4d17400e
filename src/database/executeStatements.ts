import { sql } from './kysely';
import type { Database } from './schema';

/** Executes `statements` in order. They must not contain user input. */
export async function executeStatements(
    database: Database,
    statements: readonly string[],
): Promise<void> {
    for (const statement of statements) {
        await sql.raw(statement).execute(database);
    }
}
