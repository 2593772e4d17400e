import type { DataContext } from '../../database/dataContext';
import { toCalendarDate } from '../../utils/dates';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import { readStoredFile } from '../file-storage/storedFiles';
import {
    buildSafeFileName,
    getFileExtension,
    writeOutgoingFile,
} from '../file-storage/temporaryFiles';
import { getAttachmentTitle, type Attachment } from './attachment';

export async function shareAttachment(context: DataContext, attachment: Attachment): Promise<void> {
    const { id, clientId, fileId, createdAt } = attachment;
    const { bytes, mimeType } = await readStoredFile(context, fileId);
    const title = `${toCalendarDate(createdAt)} ${getAttachmentTitle(attachment)}`;
    const fileName = buildSafeFileName(title, getFileExtension(mimeType));
    const uri = await writeOutgoingFile(context.services, fileName, bytes);
    await recordAuditEvent(context, { type: 'attachmentShared', clientId, recordId: id });
    await context.services.shareSheet.shareFile(uri, mimeType);
}
