import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { Typography } from '../../../components/ui/Typography';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { listUnpaidBalances } from '../invoiceRepository';
import { formatMoney } from '../money';

/** Renders nothing for a client who owes nothing. */
export function UnpaidBalanceCards({ clientId }: { clientId: string }): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'tab' });
    const { data: balances } = useDataQuery(['unpaidBalances', clientId], (context) =>
        listUnpaidBalances(context, clientId),
    );
    return balances?.map(({ currencyCode, balanceCents, invoiceCount }) => (
        <Card
            key={currencyCode}
            label={t('unpaidBalance')}
            accessory={
                <Typography variant="caption" color="textSecondary">
                    {t('unpaidCount', { count: invoiceCount })}
                </Typography>
            }
        >
            <Typography variant="number" color="accentText">
                {formatMoney(balanceCents, currencyCode)}
            </Typography>
        </Card>
    ));
}
