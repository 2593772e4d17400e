export type AttachmentRoutes = Record<never, never>;
