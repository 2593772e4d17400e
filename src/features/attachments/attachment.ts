import type { AttachmentTable } from '../../database/tables/attachments';
import { i18n } from '../../i18n/i18n';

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

/** The caption, or the name of the kind if there is none. */
export function getAttachmentTitle({ caption, kind }: Attachment): string {
    return caption || i18n.t(`attachments:kinds.${kind}`);
}
