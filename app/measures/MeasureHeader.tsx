import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeasureType } from '../../src/database/tables/measures';
import { formatClientName } from '../../src/features/clients/client';
import { useClient } from '../../src/features/clients/useClients';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import type { CalendarDate } from '../../src/utils/dates';
import { StackHeader } from '../navigation/StackHeader';

interface MeasureHeaderProps {
    clientId: string;
    type: MeasureType;
    takenDate?: CalendarDate;
    actions?: ReactNode;
}

export function MeasureHeader({
    clientId,
    type,
    takenDate,
    actions,
}: MeasureHeaderProps): ReactNode {
    const { t } = useTranslation('measures');
    const formatter = useDateFormatter();
    const { data: client } = useClient(clientId);
    const subtitleParts = [
        client && formatClientName(client),
        takenDate && formatter.formatDate(takenDate),
    ];
    return (
        <StackHeader
            title={t(`types.${type}.shortTitle`)}
            subtitle={subtitleParts.filter(Boolean).join(' · ')}
            actions={actions}
        />
    );
}
