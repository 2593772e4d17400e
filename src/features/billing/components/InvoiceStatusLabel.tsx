import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui/Flex';
import { Icon } from '../../../components/ui/Icon';
import { Typography } from '../../../components/ui/Typography';
import type { InvoiceStatus } from '../invoice';

const APPEARANCES = {
    paid: { icon: 'checkmark-circle', color: 'successText' },
    partlyPaid: { icon: 'pie-chart', color: 'accentText' },
    unpaid: { icon: 'time', color: 'accentText' },
    void: { icon: 'ban', color: 'textSecondary' },
} as const;

export function InvoiceStatusLabel({ status }: { status: InvoiceStatus }): ReactNode {
    const { t } = useTranslation('billing');
    const { icon, color } = APPEARANCES[status];
    return (
        <Row gap="xs">
            <Icon name={icon} color={color} size="sm" />
            <Typography variant="captionMedium" color={color}>
                {t(`statuses.${status}`)}
            </Typography>
        </Row>
    );
}
