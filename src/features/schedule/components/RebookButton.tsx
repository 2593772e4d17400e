import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../../components/ui/Button';
import { useRebook } from '../useRebook';
import { useVisitFormatter } from '../useVisitFormatter';
import type { Visit } from '../visit';
import { RebookIntervalSheet } from './RebookIntervalSheet';

interface RebookButtonProps extends Omit<ButtonProps, 'label' | 'onPress'> {
    visit: Pick<Visit, 'id' | 'start' | 'clientName' | 'rebookDays'>;
}

/** Rebooks in one tap, or asks for an interval if the client has none. */
export function RebookButton({ visit, ...buttonProps }: RebookButtonProps): ReactNode {
    const { t } = useTranslation('schedule');
    const rebookAtInterval = useRebook(visit.id);
    const label = useVisitFormatter().formatRebookLabel(visit);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { rebookDays } = visit;
    return (
        <>
            <Button
                {...buttonProps}
                label={label}
                accessibilityLabel={t('actions.label', { action: label, name: visit.clientName })}
                onPress={() =>
                    rebookDays === null ? setIsSheetOpen(true) : rebookAtInterval(rebookDays)
                }
            />
            {isSheetOpen && (
                <RebookIntervalSheet
                    onSelect={rebookAtInterval}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
