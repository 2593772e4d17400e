export type BillingRoutes = {
    /** `noteId` or `appointmentId` starts the invoice from that visit. */
    NewInvoice: { clientId: string; noteId?: string; appointmentId?: string };
    Invoice: { invoiceId: string };
};
