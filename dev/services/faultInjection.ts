import type { SqlConnection, SqlConnectionFactory } from '../../src/services/sqlConnection';

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete)\b/i;

export type DatabaseFault = 'suspendStatements' | 'rejectStatements' | 'rejectWrites';

declare global {
    /** Controls the most recently opened connection from a browser test or the console. */
    var previewDatabase: { fault: DatabaseFault | null; connection: SqlConnection };
}

export function addFaultInjection(factory: SqlConnectionFactory): SqlConnectionFactory {
    return {
        async openConnection(options) {
            const connection = await factory.openConnection(options);
            const controls: typeof previewDatabase = { fault: null, connection };
            globalThis.previewDatabase = controls;
            return {
                ...connection,
                async executeStatement(sql, parameters) {
                    const { fault } = controls;
                    if (fault === 'suspendStatements') {
                        await new Promise(() => undefined);
                    }
                    const isWrite = WRITE_STATEMENT_PATTERN.test(sql);
                    if (fault === 'rejectStatements' || (fault === 'rejectWrites' && isWrite)) {
                        throw new Error('Simulated database failure.');
                    }
                    return connection.executeStatement(sql, parameters);
                },
            };
        },
    };
}
