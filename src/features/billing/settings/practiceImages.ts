import type { DataContext } from '../../../database/dataContext';
import { cleanUpFiles } from '../../file-storage/cleanUpFiles';
import { encodePickedImage } from '../../file-storage/pickedFiles';
import { deleteStoredFiles, storeFiles, type FileContent } from '../../file-storage/storedFiles';
import { getPractice, updatePractice } from '../../practice/practiceRepository';
import { getBillingSettings, updateBillingSettings } from '../billingSettingsRepository';
import { isFileUsedByInvoice } from '../invoiceRepository';

/** PNG keeps a transparent background. 480 pixels print 4 cm wide at 300 dpi. */
const LOGO_ENCODING = { maxDimension: 480, mimeType: 'image/png' } as const;

async function replaceImage(
    context: DataContext,
    previousFileId: string | null,
    content: FileContent | null,
    writeFileId: (transactionContext: DataContext, fileId: string | null) => Promise<void>,
): Promise<void> {
    const { crashReporter, cryptography } = context.services;
    const files = content ? [{ ...content, id: cryptography.createUuid(), clientId: null }] : [];
    await storeFiles(context, files, (transactionContext) =>
        writeFileId(transactionContext, files[0]?.id ?? null),
    );

    try {
        if (previousFileId !== null && !(await isFileUsedByInvoice(context, previousFileId))) {
            await deleteStoredFiles(context, [previousFileId]);
        }
    } catch (error) {
        // The replacement has committed, so it must not be shown as failed.
        crashReporter.capture(error);
    }
}

/** A null `content` removes the logo. The previous file is kept if an invoice refers to it. */
export async function replaceLogo(
    context: DataContext,
    content: FileContent | null,
): Promise<void> {
    const practice = await getPractice(context);
    await replaceImage(context, practice.logoFileId, content, (transactionContext, logoFileId) =>
        updatePractice(transactionContext, { logoFileId }),
    );
}

/** Deletes the plaintext file at `pickedUri`, also on failure. */
export async function importLogo(context: DataContext, pickedUri: string): Promise<void> {
    const { services } = context;
    const image = await encodePickedImage(services, pickedUri, LOGO_ENCODING).finally(() =>
        cleanUpFiles(services, [pickedUri]),
    );
    await replaceLogo(context, image);
}

/** Like `replaceLogo`, for the practitioner's signature. */
export async function replaceSignature(
    context: DataContext,
    content: FileContent | null,
): Promise<void> {
    const { signatureFileId: previousFileId } = await getBillingSettings(context);
    await replaceImage(context, previousFileId, content, (transactionContext, signatureFileId) =>
        updateBillingSettings(transactionContext, { signatureFileId }),
    );
}
