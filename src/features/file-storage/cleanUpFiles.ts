import type { Services } from '../../services/services';

/** Deletes each file. A failure is reported and not thrown, so it cannot fail the caller's work. */
export async function cleanUpFiles(
    { crashReporter, fileStore }: Services,
    uris: readonly string[],
): Promise<void> {
    for (const uri of uris) {
        await fileStore.deleteFile(uri).catch((error: unknown) => crashReporter.capture(error));
    }
}
