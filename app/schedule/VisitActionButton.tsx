import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../src/components/ui/Button';
import { RebookButton } from '../../src/features/schedule/components/RebookButton';
import type { NextActionName, Visit } from '../../src/features/schedule/visit';
import { useVisitActions } from './useVisitActions';

interface VisitActionButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
    visit: Visit;
    actionName: NextActionName;
}

/** A compact button for a list of visits. Its accessible name includes the client. */
export function VisitActionButton({
    visit,
    actionName,
    ...buttonProps
}: VisitActionButtonProps): ReactNode {
    const { t } = useTranslation('schedule');
    const getAction = useVisitActions(visit);
    if (actionName === 'rebook') {
        return <RebookButton {...buttonProps} isCompact visit={visit} />;
    }
    const { label, onPress } = getAction(actionName);
    return (
        <Button
            {...buttonProps}
            isCompact
            label={label}
            accessibilityLabel={t('actions.label', { action: label, name: visit.clientName })}
            onPress={onPress}
        />
    );
}
