import { countInvoices } from '../../src/features/billing/invoiceRepository';
import { i18n } from '../../src/i18n/i18n';
import type { AppArea } from '../navigation/appArea';
import { Stack } from '../navigation/stack';
import { BillingDetailsPage } from './BillingDetailsPage';
import { BillingTab } from './BillingTab';
import { InvoiceScreen } from './InvoiceScreen';
import { LetterheadPage } from './LetterheadPage';
import { NewInvoiceScreen } from './NewInvoiceScreen';
import { ServicesPage } from './ServicesPage';

export const billingArea: AppArea = {
    stackScreens: (
        <>
            <Stack.Screen name="NewInvoice" component={NewInvoiceScreen} />
            <Stack.Screen name="Invoice" component={InvoiceScreen} />
        </>
    ),
    clientTabs: [
        {
            id: 'billing',
            label: i18n.t('billing:tab.label'),
            Component: BillingTab,
            countRecords: countInvoices,
        },
    ],
    settingsPages: [
        {
            id: 'letterhead',
            title: i18n.t('billing:letterhead.title'),
            icon: 'newspaper-outline',
            Component: LetterheadPage,
        },
        {
            id: 'billing',
            title: i18n.t('billing:settings.title'),
            icon: 'receipt-outline',
            Component: BillingDetailsPage,
        },
        {
            id: 'services',
            title: i18n.t('billing:services.title'),
            icon: 'pricetags-outline',
            Component: ServicesPage,
        },
    ],
};
