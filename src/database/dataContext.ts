import type { Services } from '../services/services';
import type { DataDirectory } from './dataDirectory';
import type { Database } from './schema';

/** The first parameter of every repository function. */
export interface DataContext {
    database: Database;
    dataDirectory: DataDirectory;
    services: Services;
}

/**
 * Runs `operation` in a transaction, or joins the one that `context` is already in.
 * `operation` must use the context it receives: the outer one would deadlock on the mutex.
 */
export function runInTransaction<Result>(
    context: DataContext,
    operation: (transactionContext: DataContext) => Promise<Result>,
): Promise<Result> {
    if (context.database.isTransaction) {
        return operation(context);
    }
    return context.database
        .transaction()
        .execute((transaction) => operation({ ...context, database: transaction }));
}
