import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { ProgressMeter } from './ProgressMeter';

interface StepHeaderProps {
    /** Starts at 1. */
    stepNumber: number;
    stepCount: number;
    onBack?: () => void;
    actions?: ReactNode;
}

export function StepHeader({ stepNumber, stepCount, onBack, actions }: StepHeaderProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Row gap="lg">
            {onBack && (
                <IconButton icon="arrow-back" accessibilityLabel={t('back')} onPress={onBack} />
            )}
            <Column flex={1}>
                <ProgressMeter
                    accessibilityLabel={t('progress')}
                    fraction={stepNumber / stepCount}
                    valueText={t('stepCount', { stepNumber, stepCount })}
                />
            </Column>
            {actions}
        </Row>
    );
}
