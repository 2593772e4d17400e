import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

let pendingSqlite: Promise<Sqlite3Static> | undefined;

export function loadNodeSqlite() {
    // Node's own require loads this ES module; Jest's does not.
    const requireModule = process.getBuiltinModule('module').createRequire(__filename);
    // SQLite also logs each failed statement, which the caller receives as an exception.
    requireModule('node:vm').runInThisContext('globalThis').sqlite3ApiConfig = { warn() {} };
    pendingSqlite ??= requireModule('@sqlite.org/sqlite-wasm').default() as Promise<Sqlite3Static>;
    return pendingSqlite;
}
