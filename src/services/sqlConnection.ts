export type SqlValue = string | number | null;

export interface SqlResult {
    rows: unknown[];
    changedRowCount: number;
}

/** Not safe for concurrent use; the Kysely driver serialises all calls. */
export interface SqlConnection {
    executeStatement(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
    close(): Promise<void>;
}

export interface SqlConnectionOptions {
    directoryUri: string;
    fileName: string;
    /** 256-bit SQLCipher key as 64 hexadecimal digits. */
    keyHex: string;
}

export interface SqlConnectionFactory {
    /** Creates the database file if it does not exist. */
    openConnection(options: SqlConnectionOptions): Promise<SqlConnection>;
}
