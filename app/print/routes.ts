import type { PreparedDocument } from '../../src/features/pdf-export/preparedDocument';

export type PrintRoutes = {
    /** Without `noteId` or `invoiceId`, the scope starts as the full record. */
    Print: { clientId: string; noteId?: string; invoiceId?: string };
    PrintPreview: { document: PreparedDocument };
};
