/** A file outside the app's sandbox. */
export interface ExternalFile {
    /** Copies the file to `targetUri` in the FileStore, replacing any file there. */
    copyFile(targetUri: string): Promise<void>;
    deleteFile(): Promise<void>;
}

export interface ExternalDirectory {
    /** Copies the file at `sourceUri` in the FileStore. A failure leaves no partial copy. */
    saveFile(sourceUri: string): Promise<ExternalFile>;
}

export interface DirectoryPicker {
    /** Resolves to null on cancellation. */
    pickDirectory(): Promise<ExternalDirectory | null>;
}

export interface WakeLock {
    /** Keeps the screen on until `operation` settles. */
    runWithWakeLock<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export interface BackupServices {
    /** The PBKDF2 iteration count of a new backup password. */
    backupIterationCount: number;
    directoryPicker: DirectoryPicker;
    wakeLock: WakeLock;
}
