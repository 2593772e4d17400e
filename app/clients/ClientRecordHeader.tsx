import type { ReactNode } from 'react';

import { formatClientName } from '../../src/features/clients/client';
import { useClient } from '../../src/features/clients/useClients';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import type { CalendarDate, Timestamp } from '../../src/utils/dates';
import { joinDetails } from '../../src/utils/text';
import { StackHeader } from '../navigation/StackHeader';

interface ClientRecordHeaderProps {
    title: string;
    clientId: string;
    date?: CalendarDate | Timestamp;
    actions?: ReactNode;
}

/** A StackHeader whose subtitle names the client and the date of the record. */
export function ClientRecordHeader({
    clientId,
    date,
    ...headerProps
}: ClientRecordHeaderProps): ReactNode {
    const formatter = useDateFormatter();
    const { data: client } = useClient(clientId);
    const subtitleParts = [client && formatClientName(client), date && formatter.formatDate(date)];
    return <StackHeader {...headerProps} subtitle={joinDetails(subtitleParts)} />;
}
