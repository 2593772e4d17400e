import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../src/components/ui/Button';
import { formatClientName } from '../../src/features/clients/client';
import { getClient } from '../../src/features/clients/clientRepository';
import {
    findNextAppointment,
    getAppointment,
} from '../../src/features/schedule/appointmentRepository';
import { RebookButton } from '../../src/features/schedule/components/RebookButton';
import { DAYS_PER_WEEK } from '../../src/features/schedule/scheduleDates';
import { useToday } from '../../src/hooks/useCurrentTime';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import { addDays, type CalendarDate } from '../../src/utils/dates';
import { useStackNavigation } from '../navigation/stack';

interface NextVisitButtonProps extends Omit<ButtonProps, 'label' | 'onPress' | 'icon'> {
    clientId: string;
    /** The appointment and date of the visit that the next one follows. */
    appointmentId: string | null;
    visitDate: CalendarDate;
}

/**
 * Shows the client's next booking if there is one. Otherwise it rebooks the appointment or, for a
 * visit without one, opens the appointment form at the client's interval, or a week later.
 */
export function NextVisitButton({
    clientId,
    appointmentId,
    visitDate,
    ...styleProps
}: NextVisitButtonProps): ReactNode {
    const { t } = useTranslation('schedule', { keyPrefix: 'rebook' });
    const navigation = useStackNavigation();
    const formatter = useDateFormatter();
    const today = useToday();
    const { data } = useDataQuery(['nextVisitOffer', clientId, appointmentId], async (context) => ({
        client: await getClient(context, clientId),
        appointment: appointmentId === null ? null : await getAppointment(context, appointmentId),
        nextAppointment: await findNextAppointment(context, clientId),
    }));
    if (data === undefined) {
        return null;
    }

    const { client, appointment, nextAppointment } = data;
    const { rebookDays } = client;
    const buttonProps = {
        variant: 'raised',
        icon: 'calendar-clear-outline',
        ...styleProps,
    } as const;
    if (nextAppointment !== null) {
        return (
            <Button
                {...buttonProps}
                label={t('nextVisit', { date: formatter.formatDayAndMonth(nextAppointment.start) })}
                onPress={() =>
                    navigation.navigate('ClientFile', { clientId, tabId: 'appointments' })
                }
            />
        );
    }
    if (appointment !== null) {
        const visit = { ...appointment, rebookDays, clientName: formatClientName(client) };
        return <RebookButton {...buttonProps} visit={visit} />;
    }
    const dueDate = addDays(visitDate, rebookDays ?? DAYS_PER_WEEK);
    const date = dueDate > today ? dueDate : today;
    return (
        <Button
            {...buttonProps}
            label={t('bookNext')}
            onPress={() => navigation.navigate('NewAppointment', { clientId, date })}
        />
    );
}
