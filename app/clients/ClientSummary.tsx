import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Column } from '../../src/components/ui/Flex';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { capitalizeText } from '../../src/features/chart/letterCase';
import { useArchiveToggle } from '../../src/features/clients/useArchiveToggle';
import { findNextAppointment } from '../../src/features/schedule/appointmentRepository';
import { useToday } from '../../src/hooks/useCurrentTime';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import { calculateAge } from '../../src/utils/dates';
import { joinDetails } from '../../src/utils/text';
import type { ClientProps } from '../navigation/appArea';
import { ClientAlerts } from './ClientAlerts';

export function ClientSummary({ client }: ClientProps): ReactNode {
    const { t } = useTranslation('clients');
    const today = useToday();
    const toggleArchived = useArchiveToggle(client);
    const formatter = useDateFormatter();
    const { data: nextAppointment } = useDataQuery(
        ['nextAppointment', client.id, today],
        (context) => findNextAppointment(context, client.id),
    );

    const descriptionParts = [
        client.dob && t('file.age', { count: calculateAge(client.dob, today) }),
        client.rebookDays && t('file.interval', { count: client.rebookDays }),
        nextAppointment &&
            t('file.nextVisit', {
                date: formatter.formatCompactDate(nextAppointment.start, today),
            }),
    ];

    return (
        <Column gap="md">
            <LargeHeader
                title={client.firstName}
                emphasis={client.lastName}
                description={capitalizeText(joinDetails(descriptionParts))}
            />
            {client.isArchived && (
                <Banner
                    tone="neutral"
                    icon="archive-outline"
                    message={t('file.archivedBanner')}
                    action={{ label: t('archive.unarchive'), onPress: toggleArchived }}
                />
            )}
            <ClientAlerts clientId={client.id} alert={client.alert} />
        </Column>
    );
}
