import { createView } from '@noble/ciphers/utils.js';

import type { FileReader } from '../../../services/fileStore';
import type { Services } from '../../../services/services';
import type { BackupKey, KeyParameters } from '../../backup-key/keyDerivation';
import { BackupError } from '../BackupError';
import { createFrameCipher } from './frameCipher';
import { decodeHeader, HEADER_BYTE_COUNT, MAX_FRAME_BYTE_COUNT, UINT32_BYTE_COUNT } from './header';
import { unzipJson } from './jsonArchive';

export interface FrameReader {
    /** With `isLast`, it also rejects if any byte follows the frame. */
    readRecordFrame(options?: { isLast: boolean }): Promise<string>;
    /** The result is not yet authenticated. */
    readFileFrame(): Promise<Uint8Array>;
}

async function readExactBytes(fileReader: FileReader, byteCount: number): Promise<Uint8Array> {
    const bytes = await fileReader.readBytes(byteCount);
    if (bytes.length < byteCount) {
        throw new BackupError('truncated');
    }
    return bytes;
}

/** Validates the header of the file at `uri`. It needs no password. */
export async function readKeyParameters(
    { fileStore }: Services,
    uri: string,
): Promise<KeyParameters> {
    const fileReader = await fileStore.openReader(uri);
    try {
        return decodeHeader(await fileReader.readBytes(HEADER_BYTE_COUNT));
    } finally {
        await fileReader.close();
    }
}

/** Opens the file at `uri`, runs `operation` from its first frame and closes the file. */
export async function readFrames<Result>(
    { cryptography, fileStore }: Services,
    { uri, key }: { uri: string; key: BackupKey },
    operation: (reader: FrameReader) => Promise<Result>,
): Promise<Result> {
    const fileReader = await fileStore.openReader(uri);
    let frameIndex = 0;

    async function readFrame(): Promise<Uint8Array> {
        const lengthPrefix = await readExactBytes(fileReader, UINT32_BYTE_COUNT);
        const byteCount = createView(lengthPrefix).getUint32(0);
        if (byteCount > MAX_FRAME_BYTE_COUNT) {
            throw new BackupError('limitExceeded');
        }
        frameIndex += 1;
        return readExactBytes(fileReader, byteCount);
    }

    try {
        const header = await readExactBytes(fileReader, HEADER_BYTE_COUNT);
        return await operation({
            readFileFrame: readFrame,
            async readRecordFrame({ isLast } = { isLast: false }) {
                const position = { header, frameIndex, isLast };
                const cipher = await createFrameCipher(cryptography, key.keyBytes, position);
                // Once the first frame has authenticated, the password is known to be correct.
                const failureReason = frameIndex === 0 ? 'decryptionFailed' : 'corrupted';
                const archive = await cipher
                    .decryptFrame(await readFrame())
                    .catch((cause: unknown) => {
                        throw new BackupError(failureReason, { cause });
                    });
                if (isLast && (await fileReader.readBytes(1)).length > 0) {
                    throw new BackupError('corrupted');
                }
                return unzipJson(archive);
            },
        });
    } finally {
        await fileReader.close();
    }
}
