import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow, type SheetAction } from '../../src/components/ui/ActionSheet';
import { ListRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';
import { Sheet } from '../../src/components/ui/Sheet';
import { APPOINTMENT_STATUSES } from '../../src/features/schedule/appointment';
import { RebookIntervalSheet } from '../../src/features/schedule/components/RebookIntervalSheet';
import { VisitSummary } from '../../src/features/schedule/components/VisitSummary';
import { useAppointmentMutations } from '../../src/features/schedule/useAppointmentMutations';
import { useRebook } from '../../src/features/schedule/useRebook';
import { useVisitFormatter } from '../../src/features/schedule/useVisitFormatter';
import { isActiveVisit, listRecordActions, type Visit } from '../../src/features/schedule/visit';
import { useCurrentMinute } from '../../src/hooks/useCurrentTime';
import { i18n } from '../../src/i18n/i18n';
import { useVisitActions } from './useVisitActions';

const STATUS_OPTIONS = APPOINTMENT_STATUSES.map((value) => ({
    value,
    label: i18n.t(`schedule:statuses.${value}`),
}));

interface VisitSheetProps {
    visit: Visit;
    isInClientFile?: boolean;
    onClose: () => void;
}

/** The status of one appointment and every action on it. */
export function VisitSheet({ visit, isInClientFile = false, onClose }: VisitSheetProps): ReactNode {
    const { t } = useTranslation('schedule');
    const now = useCurrentMinute();
    const { formatRebookLabel } = useVisitFormatter();
    const getAction = useVisitActions(visit);
    const rebookAtInterval = useRebook(visit.id);
    const mutations = useAppointmentMutations(visit);
    const [isIntervalSheetOpen, setIsIntervalSheetOpen] = useState(false);
    const { rebookDays } = visit;
    // The time and status of a visit are part of its record once the note is signed.
    const isEditable = visit.note?.status !== 'signed' || visit.status !== 'done';

    function renderAction(action: SheetAction): ReactNode {
        return <ActionRow key={action.label} action={action} onClose={onClose} />;
    }

    if (isIntervalSheetOpen) {
        return <RebookIntervalSheet onSelect={rebookAtInterval} onClose={onClose} />;
    }
    return (
        <Sheet title={visit.clientName} onClose={onClose}>
            <VisitSummary visit={visit} />
            {isEditable && (
                <SegmentedControl
                    accessibilityLabel={t('status')}
                    options={STATUS_OPTIONS}
                    value={visit.status}
                    onChange={(status) => {
                        onClose();
                        mutations.changeStatus(status);
                    }}
                />
            )}
            <RowGroup>
                {listRecordActions(visit, now).map(getAction).map(renderAction)}
                {!isInClientFile && renderAction(getAction('openFile'))}
                {visit.status === 'done' && renderAction(getAction('createInvoice'))}
                {rebookDays === null ? (
                    <ListRow
                        title={formatRebookLabel(visit)}
                        icon="repeat-outline"
                        onPress={() => setIsIntervalSheetOpen(true)}
                    />
                ) : (
                    renderAction({
                        label: formatRebookLabel(visit),
                        icon: 'repeat-outline',
                        onPress: () => rebookAtInterval(rebookDays),
                    })
                )}
                {isEditable && renderAction(getAction('edit'))}
                {isActiveVisit(visit) &&
                    renderAction({
                        label: t(visit.calendarEventId ? 'calendar.update' : 'calendar.add'),
                        icon: 'calendar-outline',
                        onPress: mutations.exportToCalendar,
                    })}
                {visit.isDeletable &&
                    renderAction({
                        label: t('actions.delete'),
                        icon: 'trash-outline',
                        isDestructive: true,
                        onPress: mutations.deleteAfterConfirmation,
                    })}
            </RowGroup>
        </Sheet>
    );
}
