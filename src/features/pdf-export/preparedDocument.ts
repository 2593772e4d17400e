import type { DataContext } from '../../database/dataContext';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';
import { scaleProgress, type ReportProgress } from '../../utils/task';
import { UserFacingError } from '../../utils/UserFacingError';
import { cleanUpFiles } from '../file-storage/cleanUpFiles';
import { buildSafeFileName, createTemporaryFileUri } from '../file-storage/temporaryFiles';
import type { DocumentRequest } from './documentRequest';

/** Progress stays at this fraction while the document is encrypted. */
export const ENCRYPTION_START_FRACTION = 0.9;

/** A finished PDF in the cache. Its owner must call `deletePreparedDocument`. */
export interface PreparedDocument {
    request: DocumentRequest;
    fileName: string;
    /** Always plaintext, for the viewer and the printer. */
    previewUri: string;
    /** Null without a password. */
    protectedUri: string | null;
    pageCount: number;
    omissionCount: number;
}

async function protectDocument(
    { crashReporter, pdfProtector }: Services,
    bytes: Uint8Array,
    password: string,
): Promise<Uint8Array> {
    try {
        return await pdfProtector.protectPdf(bytes, password);
    } catch (error) {
        crashReporter.capture(error);
        throw new UserFacingError(i18n.t('print:protectionFailed'), { cause: error });
    }
}

/** A failure is reported and not thrown: the next launch clears the cache. */
export async function deletePreparedDocument(
    services: Services,
    { previewUri, protectedUri }: PreparedDocument,
): Promise<void> {
    const uris = [previewUri, protectedUri].filter((uri) => uri !== null);
    await cleanUpFiles(services, uris);
}

/** A failure or a cancellation leaves no file. */
export async function prepareDocument(
    context: DataContext,
    { request, password }: { request: DocumentRequest; password: string | null },
    reportProgress: ReportProgress,
): Promise<PreparedDocument> {
    const { services } = context;
    const { generateDocument } = await import('./generateDocument');
    const { title, clientName, bytes, pageCount, omissions } = await generateDocument(
        context,
        request,
        scaleProgress(reportProgress, 0, ENCRYPTION_START_FRACTION),
    );
    await reportProgress(ENCRYPTION_START_FRACTION);

    // Encryption does not cover the file name, so that of a protected file omits the client.
    const fileName = buildSafeFileName(password === null ? `${title} ${clientName}` : title, 'pdf');
    const protectedUri = createTemporaryFileUri(services, fileName);
    const document: PreparedDocument = {
        request,
        fileName,
        previewUri: createTemporaryFileUri(services, fileName),
        protectedUri: password === null ? null : protectedUri,
        pageCount,
        omissionCount: omissions.length,
    };
    try {
        if (password !== null) {
            const protectedBytes = await protectDocument(services, bytes, password);
            await services.fileStore.writeFile(protectedUri, protectedBytes);
        }
        await services.fileStore.writeFile(document.previewUri, bytes);
        await reportProgress(1);
        return document;
    } catch (error) {
        await deletePreparedDocument(services, document);
        throw error;
    }
}
