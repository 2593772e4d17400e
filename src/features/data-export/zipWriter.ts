import { Zip, ZipPassThrough } from 'fflate';

import { i18n } from '../../i18n/i18n';
import type { FileWriter } from '../../services/fileStore';
import { UserFacingError } from '../../utils/UserFacingError';

/** fflate writes no ZIP64 records. */
export const MAX_ZIP_BYTE_COUNT = 0xffff_ffff;
export const MAX_ZIP_FILE_COUNT = 65_000;

export interface ZipWriter {
    /** Ends the current entry of the archive and starts the next. */
    startEntry(path: string): void;
    writeBytes(bytes: Uint8Array): Promise<void>;
    writeText(text: string): Promise<void>;
    endArchive(): Promise<void>;
}

/** Streams an uncompressed archive. jszip would hold every entry in memory. */
export function createZipWriter(writer: FileWriter): ZipWriter {
    const pendingChunks: Uint8Array[] = [];
    let writtenByteCount = 0;
    let entry: ZipPassThrough | undefined;
    const zip = new Zip((error, chunk) => {
        if (error) {
            throw error;
        }
        pendingChunks.push(chunk);
    });

    async function flushChunks(): Promise<void> {
        for (const chunk of pendingChunks.splice(0)) {
            writtenByteCount += chunk.length;
            if (writtenByteCount > MAX_ZIP_BYTE_COUNT) {
                throw new UserFacingError(i18n.t('dataExport:tooLarge'));
            }
            if (chunk.length > 0) {
                await writer.writeBytes(chunk);
            }
        }
    }

    function endEntry(): void {
        entry?.push(new Uint8Array(), true);
    }

    function writeBytes(bytes: Uint8Array): Promise<void> {
        entry?.push(bytes);
        return flushChunks();
    }

    return {
        startEntry(path) {
            endEntry();
            entry = new ZipPassThrough(path);
            zip.add(entry);
        },
        writeBytes,
        writeText: (text) => writeBytes(new TextEncoder().encode(text)),
        endArchive() {
            endEntry();
            zip.end();
            return flushChunks();
        },
    };
}
