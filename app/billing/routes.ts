import type { InvoiceEditorOptions } from '../../src/features/billing/editor/loadInvoiceEditor';

export type BillingRoutes = {
    NewInvoice: InvoiceEditorOptions;
    Invoice: { invoiceId: string };
};
