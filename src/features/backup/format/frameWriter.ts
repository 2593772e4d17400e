import type { Services } from '../../../services/services';
import type { BackupKey } from '../../backup-key/keyDerivation';
import { BACKUP_ID_BYTE_COUNT, encodeHeader, encodeUint32 } from './header';
import { encodeRecordFrame, MAX_FRAME_BYTE_COUNT } from './recordFrame';

export interface FrameWriter {
    writeRecordFrame(json: string, options?: { isLast: boolean }): Promise<void>;
    writeFileFrame(ciphertext: Uint8Array): Promise<void>;
}

/** Creates the file at `uri`, writes its header, runs `operation` and closes the file. */
export async function writeFrames<Result>(
    { cryptography, fileStore }: Services,
    { uri, key }: { uri: string; key: BackupKey },
    operation: (writer: FrameWriter) => Promise<Result>,
): Promise<Result> {
    const header = encodeHeader(key, cryptography.getRandomBytes(BACKUP_ID_BYTE_COUNT));
    const fileWriter = await fileStore.openWriter(uri);
    let frameIndex = 0;

    async function writeFrame(payload: Uint8Array): Promise<void> {
        if (payload.length > MAX_FRAME_BYTE_COUNT) {
            throw new RangeError(`payload.length ${payload.length} exceeds MAX_FRAME_BYTE_COUNT.`);
        }
        await fileWriter.writeBytes(encodeUint32(payload.length));
        await fileWriter.writeBytes(payload);
        frameIndex += 1;
    }

    try {
        await fileWriter.writeBytes(header);
        return await operation({
            writeFileFrame: writeFrame,
            async writeRecordFrame(json, { isLast } = { isLast: false }) {
                const position = { header, frameIndex, isLast };
                await writeFrame(
                    await encodeRecordFrame(cryptography, json, key.keyBytes, position),
                );
            },
        });
    } finally {
        await fileWriter.close();
    }
}
