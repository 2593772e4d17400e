export interface FileReader {
    /** Returns fewer than `byteCount` bytes only at the end of the file. */
    readBytes(byteCount: number): Promise<Uint8Array>;
    close(): Promise<void>;
}

export interface FileWriter {
    writeBytes(bytes: Uint8Array): Promise<void>;
    close(): Promise<void>;
}

/** Directory URIs have no trailing slash. Writes create missing parent directories. */
export interface FileStore {
    documentDirectoryUri: string;
    cacheDirectoryUri: string;
    /** Returns entry names, or an empty array if the directory does not exist. */
    listDirectory(uri: string): Promise<string[]>;
    createDirectory(uri: string): Promise<void>;
    /** Recursive. Has no effect if the directory does not exist. */
    deleteDirectory(uri: string): Promise<void>;
    excludeFromSystemBackup(directoryUri: string): Promise<void>;
    hasFile(uri: string): Promise<boolean>;
    getFileSize(uri: string): Promise<number>;
    readFile(uri: string): Promise<Uint8Array>;
    writeFile(uri: string, bytes: Uint8Array): Promise<void>;
    /** Has no effect if the file does not exist. */
    deleteFile(uri: string): Promise<void>;
    openReader(uri: string): Promise<FileReader>;
    /** Truncates an existing file. */
    openWriter(uri: string): Promise<FileWriter>;
    getAvailableByteCount(): Promise<number>;
}
