import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';
import { UserFacingError } from '../../utils/UserFacingError';

const BYTES_PER_MEGABYTE = 1_000_000;
/** Left free, so that the active database can still be written. */
const RESERVED_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;

/** Rejects with a UserFacingError that states the shortfall. */
export async function requireFreeSpace({ fileStore }: Services, byteCount: number): Promise<void> {
    const availableByteCount = await fileStore.getAvailableByteCount();
    const shortfallByteCount = byteCount + RESERVED_BYTE_COUNT - availableByteCount;
    if (shortfallByteCount > 0) {
        const megabyteCount = Math.ceil(shortfallByteCount / BYTES_PER_MEGABYTE);
        throw new UserFacingError(i18n.t('backup:errors.insufficientSpace', { megabyteCount }));
    }
}
