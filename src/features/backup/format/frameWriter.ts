import type { Services } from '../../../services/services';
import type { BackupKey } from '../../backup-key/keyDerivation';
import { createFrameCipher } from './frameCipher';
import { BACKUP_ID_BYTE_COUNT, encodeHeader, encodeUint32, MAX_FRAME_BYTE_COUNT } from './header';
import { zipJson } from './jsonArchive';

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
                const cipher = await createFrameCipher(cryptography, key.keyBytes, position);
                await writeFrame(await cipher.encryptFrame(await zipJson(json)));
            },
        });
    } finally {
        await fileWriter.close();
    }
}
