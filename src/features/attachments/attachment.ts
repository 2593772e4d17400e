import type { AttachmentTable } from '../../database/tables/attachments';

export type ImageKind = 'photo' | 'scan';

export interface ImageAttachment extends AttachmentTable {
    kind: ImageKind;
    thumbnailFileId: string;
    width: number;
    height: number;
}

export interface PdfAttachment extends AttachmentTable {
    kind: 'pdf';
}

export type Attachment = ImageAttachment | PdfAttachment;

export const PDF_MIME_TYPE = 'application/pdf';
