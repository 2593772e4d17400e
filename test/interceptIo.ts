import type { Services } from '../src/services/services';

/** ROLLBACK stands in for the recovery that SQLite performs after a termination. */
const EXEMPT_STATEMENT_PATTERN = /^\s*(select|rollback)/i;

type IoListener = (callName: string) => void;

/** Also intercepts the methods of a returned file reader or writer. */
function interceptMethods<Target extends object>(target: Target, onCall: IoListener): Target {
    const methods = Object.entries(target)
        .filter(([, value]) => typeof value === 'function')
        .map(([name, method]) => [
            name,
            async (...parameters: unknown[]) => {
                onCall(name);
                const result = await method(...parameters);
                return name.startsWith('open') ? interceptMethods(result, onCall) : result;
            },
        ]);
    return { ...target, ...Object.fromEntries(methods) };
}

/**
 * Returns services that call `onCall` before each database write and each access to a file,
 * secret or preference. If `onCall` throws, the call fails without any effect.
 */
export function interceptIo(services: Services, onCall: IoListener): Services {
    return {
        ...services,
        fileStore: interceptMethods(services.fileStore, onCall),
        preferenceStore: interceptMethods(services.preferenceStore, onCall),
        secretStore: interceptMethods(services.secretStore, onCall),
        sqlConnectionFactory: {
            async openConnection(options) {
                onCall('openConnection');
                const connection = await services.sqlConnectionFactory.openConnection(options);
                return {
                    ...connection,
                    async executeStatement(statement, parameters) {
                        if (!EXEMPT_STATEMENT_PATTERN.test(statement)) {
                            onCall(statement);
                        }
                        return connection.executeStatement(statement, parameters);
                    },
                };
            },
        },
    };
}
