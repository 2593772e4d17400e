import type { Timestamp } from '../../utils/dates';

export type AttachmentKind = 'photo' | 'scan' | 'pdf';

export interface AttachmentTable {
    id: string;
    clientId: string;
    kind: AttachmentKind;
    fileId: string;
    /** Null for a PDF, as are `width` and `height`. */
    thumbnailFileId: string | null;
    /** In pixels. */
    width: number | null;
    height: number | null;
    caption: string;
    createdAt: Timestamp;
}

export interface AttachmentTables {
    attachment: AttachmentTable;
}
