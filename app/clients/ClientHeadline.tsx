import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { findNextAppointment } from '../../src/features/schedule/appointmentRepository';
import { useToday } from '../../src/hooks/useCurrentTime';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import { calculateAge } from '../../src/utils/dates';
import { capitalizeText, joinDetails, preventLineBreaks } from '../../src/utils/text';
import type { ClientProps } from '../navigation/appArea';

export function ClientHeadline({
    client,
    actions,
}: ClientProps & { actions?: ReactNode }): ReactNode {
    const { t } = useTranslation('clients');
    const today = useToday();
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
    ].map((part) => part && preventLineBreaks(part));

    return (
        <LargeHeader
            title={client.firstName}
            emphasis={client.lastName}
            description={capitalizeText(joinDetails(descriptionParts))}
            actions={actions}
        />
    );
}
