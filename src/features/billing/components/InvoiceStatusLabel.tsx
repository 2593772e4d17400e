import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusLabel } from '../../../components/ui/StatusLabel';
import type { InvoiceStatus } from '../invoice';

const STATUS_STYLES = {
    paid: { icon: 'checkmark-circle', color: 'successText' },
    partlyPaid: { icon: 'pie-chart', color: 'accentText' },
    unpaid: { icon: 'time', color: 'accentText' },
    void: { icon: 'ban', color: 'textSecondary' },
} as const;

export function InvoiceStatusLabel({ status }: { status: InvoiceStatus }): ReactNode {
    const { t } = useTranslation('billing');
    return <StatusLabel {...STATUS_STYLES[status]} text={t(`statuses.${status}`)} />;
}
