import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Column, Row } from '../../src/components/ui/Flex';
import { IconButton } from '../../src/components/ui/IconButton';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';

const SCHEDULE_VIEWS = ['day', 'week'] as const;

export type ScheduleView = (typeof SCHEDULE_VIEWS)[number];

interface ScheduleToolbarProps {
    view: ScheduleView;
    onViewChange: (view: ScheduleView) => void;
    onShiftWeek: (weekCount: number) => void;
    onSelectToday: () => void;
}

export function ScheduleToolbar({
    view,
    onViewChange,
    onShiftWeek,
    onSelectToday,
}: ScheduleToolbarProps): ReactNode {
    const { t } = useTranslation('schedule');
    return (
        <Row>
            <Column flex={1}>
                <SegmentedControl
                    accessibilityLabel={t('view')}
                    options={SCHEDULE_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
                    value={view}
                    onChange={onViewChange}
                />
            </Column>
            <IconButton
                variant="plain"
                icon="chevron-back"
                accessibilityLabel={t('previousWeek')}
                onPress={() => onShiftWeek(-1)}
            />
            <Button
                variant="link"
                isCompact
                label={t('today')}
                accessibilityLabel={t('goToToday')}
                onPress={onSelectToday}
            />
            <IconButton
                variant="plain"
                icon="chevron-forward"
                accessibilityLabel={t('nextWeek')}
                onPress={() => onShiftWeek(1)}
            />
        </Row>
    );
}
