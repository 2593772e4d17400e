import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../designs/tokens';
import { useIsLargeText } from '../../src/components/ui/fontScale';
import { ListRow } from '../../src/components/ui/ListRow';
import { StartTime } from '../../src/features/schedule/components/StartTime';
import { useVisitFormatter } from '../../src/features/schedule/useVisitFormatter';
import { getNextAction, isNoteOverdue, type Visit } from '../../src/features/schedule/visit';
import { useCurrentMinute } from '../../src/hooks/useCurrentTime';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import { toCalendarDate } from '../../src/utils/dates';
import { VisitActionButton } from '../schedule/VisitActionButton';
import { VisitSheet } from '../schedule/VisitSheet';

export function VisitRow({ item: visit }: { item: Visit }): ReactNode {
    const formatter = useDateFormatter();
    const { describeVisit } = useVisitFormatter();
    const now = useCurrentMinute();
    const today = toCalendarDate(now);
    const isLargeText = useIsLargeText();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const subtitle =
        visit.date === today
            ? describeVisit(visit)
            : formatter.formatWeekdayDate(visit.date, today);
    const actionButton = (
        <VisitActionButton
            variant={isNoteOverdue(visit, now) ? 'accent' : 'subtle'}
            visit={visit}
            actionName={getNextAction(visit, now)}
            style={isLargeText ? styles.fullWidthAction : styles.action}
        />
    );

    return (
        <>
            <ListRow
                leading={<StartTime start={visit.start} size="small" />}
                title={visit.clientName}
                subtitle={subtitle}
                accessibilityLabel={`${visit.clientName}, ${formatter.formatTime(visit.start)}, ${subtitle}`}
                onPress={() => setIsSheetOpen(true)}
                trailing={!isLargeText && actionButton}
            />
            {isLargeText && actionButton}
            {isSheetOpen && <VisitSheet visit={visit} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    action: { maxWidth: '48%' },
    fullWidthAction: { marginBottom: spacing.md },
});
