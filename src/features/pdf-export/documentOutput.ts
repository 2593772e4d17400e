import type { DataContext } from '../../database/dataContext';
import { PDF_MIME_TYPE } from '../attachments/attachment';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import { writeOutgoingFile } from '../file-storage/temporaryFiles';
import type { DocumentRequest } from './documentRequest';
import type { PreparedDocument } from './preparedDocument';

function getAuditSubject(request: DocumentRequest): { clientId: string; recordId?: string } {
    const { clientId } = request;
    switch (request.type) {
        case 'note':
            return { clientId, recordId: request.noteId };
        case 'invoice':
            return { clientId, recordId: request.invoiceId };
        case 'record':
            return { clientId };
    }
}

/** Records the event first, so that no document leaves the app without one. */
async function createAuditedCopy(
    context: DataContext,
    { request, fileName }: PreparedDocument,
    { type, sourceUri }: { type: 'documentShared' | 'documentPrinted'; sourceUri: string },
): Promise<string> {
    const bytes = await context.services.fileStore.readFile(sourceUri);
    await recordAuditEvent(context, { type, ...getAuditSubject(request) });
    return writeOutgoingFile(context.services, fileName, bytes);
}

export async function shareDocument(
    context: DataContext,
    document: PreparedDocument,
): Promise<void> {
    const sourceUri = document.protectedUri ?? document.previewUri;
    const uri = await createAuditedCopy(context, document, { type: 'documentShared', sourceUri });
    await context.services.shareSheet.shareFile(uri, PDF_MIME_TYPE);
}

/** The system print dialogs cannot open an encrypted PDF. */
export async function printDocument(
    context: DataContext,
    document: PreparedDocument,
): Promise<void> {
    const sourceUri = document.previewUri;
    const uri = await createAuditedCopy(context, document, { type: 'documentPrinted', sourceUri });
    await context.services.pdfRenderer.printPdf(uri);
}
