export type AttachmentRoutes = {
    Attachment: { attachmentId: string };
    PhotoComparison: { clientId: string; attachmentIds: [string, string] };
};
