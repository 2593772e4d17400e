import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/ui/Banner';
import type { InvoiceKind } from '../../../../database/tables/billing';
import type { BilledDate } from '../../billableVisitRepository';
import { formatInvoiceTitle } from '../../invoice';

interface BilledVisitBannerProps {
    invoices: readonly BilledDate[];
    newKind: InvoiceKind;
}

/** Names the invoices that cover a visit. A superbill after a paid receipt is not a warning. */
export function BilledVisitBanner({ invoices, newKind }: BilledVisitBannerProps): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'editor' });
    if (invoices.length === 0) {
        return null;
    }
    const isWarning = invoices.some(
        ({ kind, balanceCents }) => kind === newKind || balanceCents > 0,
    );
    const titles = invoices.map((invoice) => {
        const title = formatInvoiceTitle(invoice);
        return invoice.balanceCents > 0 ? t('unpaidTitle', { title }) : title;
    });
    return (
        <Banner
            tone={isWarning ? 'warning' : 'neutral'}
            message={t('alreadyBilled', { titles: titles.join(', ') })}
        />
    );
}
