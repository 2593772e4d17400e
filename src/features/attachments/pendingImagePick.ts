import { z } from 'zod';

import type { DataContext } from '../../database/dataContext';
import { readJsonSecret } from '../../services/jsonSecrets';
import type { Services } from '../../services/services';
import { deletePlaintextCache } from '../file-storage/temporaryFiles';
import { importPickedImages, type ImageTarget, type ImportResult } from './importAttachments';

const imageTargetSchema = z.object({ clientId: z.string(), kind: z.enum(['photo', 'scan']) });

/** Non-null at launch if the app was destroyed while the camera or photo library was open. */
export function readPendingImageTarget({ secretStore }: Services): Promise<ImageTarget | null> {
    return readJsonSecret(secretStore, 'pendingImageTarget', imageTargetSchema);
}

/** Persists `target` while `pickImages` runs, because Android can destroy the activity. */
export async function runRecoverablePick(
    { secretStore }: Services,
    target: ImageTarget,
    pickImages: () => Promise<string[]>,
): Promise<string[]> {
    await secretStore.setSecret('pendingImageTarget', JSON.stringify(target));
    try {
        return await pickImages();
    } finally {
        await secretStore.deleteSecret('pendingImageTarget');
    }
}

/**
 * Imports the result of an interrupted pick, then clears the plaintext cache, which the launch has
 * not deleted. Resolves to null if no image was picked.
 */
export async function recoverPendingImages(
    context: DataContext,
): Promise<(ImportResult & { clientId: string }) | null> {
    const { services } = context;
    const target = await readPendingImageTarget(services);
    if (target === null) {
        return null;
    }
    // A stale target must never attach a later image to the wrong client.
    await services.secretStore.deleteSecret('pendingImageTarget');
    try {
        const uris = await services.imagePicker.getPendingImageUris();
        const result = await importPickedImages(context, target, uris);
        return uris.length === 0 ? null : { ...result, clientId: target.clientId };
    } finally {
        await deletePlaintextCache(services);
    }
}
