// Kysely's ESM build contains a dynamic import() that the Hermes compiler rejects.
// require() selects the CommonJS build. Import values from here and types from 'kysely'.
export const {
    CamelCasePlugin,
    Kysely,
    SqliteAdapter,
    SqliteIntrospector,
    SqliteQueryCompiler,
    sql,
    // eslint-disable-next-line @typescript-eslint/no-require-imports
} = require('kysely') as typeof import('kysely');
