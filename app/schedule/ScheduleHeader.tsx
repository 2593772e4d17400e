import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../src/components/ui/IconButton';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { Sheet } from '../../src/components/ui/Sheet';
import { VisitCalendar } from '../../src/features/schedule/components/VisitCalendar';
import { useIsTablet } from '../../src/hooks/useIsTablet';
import type { CalendarDate } from '../../src/utils/dates';

interface ScheduleHeaderProps {
    selectedDate: CalendarDate;
    onSelectDate: (date: CalendarDate) => void;
    onAdd: () => void;
}

export function ScheduleHeader({
    selectedDate,
    onSelectDate,
    onAdd,
}: ScheduleHeaderProps): ReactNode {
    const { t } = useTranslation('schedule');
    const isTablet = useIsTablet();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const actions = (
        <>
            {!isTablet && (
                <IconButton
                    icon="calendar-outline"
                    accessibilityLabel={t('pickDate')}
                    onPress={() => setIsPickerOpen(true)}
                />
            )}
            <IconButton
                variant="primary"
                icon="add"
                accessibilityLabel={t('add')}
                onPress={onAdd}
            />
        </>
    );

    return (
        <>
            <LargeHeader
                title={dayjs(selectedDate).format('MMMM')}
                emphasis={dayjs(selectedDate).format('YYYY')}
                actions={actions}
            />
            {isPickerOpen && (
                <Sheet title={t('pickDate')} onClose={() => setIsPickerOpen(false)}>
                    <VisitCalendar
                        selectedDate={selectedDate}
                        onSelectDate={(date) => {
                            setIsPickerOpen(false);
                            onSelectDate(date);
                        }}
                    />
                </Sheet>
            )}
        </>
    );
}
