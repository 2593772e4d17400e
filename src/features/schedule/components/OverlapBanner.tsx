import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import { useDataQuery } from '../../../hooks/useDataQuery';
import type { TimeSlot } from '../appointment';
import { useVisitFormatter } from '../useVisitFormatter';
import { listOverlappingVisits } from '../visitRepository';

interface OverlapBannerProps {
    slots: readonly TimeSlot[];
    /** The appointment being edited, which cannot overlap itself. */
    appointmentId?: string;
}

export function OverlapBanner({ slots, appointmentId }: OverlapBannerProps): ReactNode {
    const { t } = useTranslation('schedule');
    const { formatStart } = useVisitFormatter();
    const { data: visits = [] } = useDataQuery(
        ['overlappingVisits', slots],
        (context) => listOverlappingVisits(context, slots),
        { keepsPreviousData: true },
    );
    const [firstVisit, ...otherVisits] = visits.filter((visit) => visit.id !== appointmentId);
    if (firstVisit === undefined) {
        return null;
    }
    const values = { name: firstVisit.clientName, start: formatStart(firstVisit.start) };
    return (
        <Banner
            message={
                otherVisits.length === 0
                    ? t('form.overlap', values)
                    : t('form.overlaps', { ...values, count: otherVisits.length })
            }
        />
    );
}
