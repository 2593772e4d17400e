import type { InvoiceEditorOptions } from '../../src/features/billing/loadInvoiceEditor';

export type BillingRoutes = {
    NewInvoice: InvoiceEditorOptions;
    Invoice: { invoiceId: string };
};
