import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface FailureStateProps {
    title: string;
    message: string;
    onRetry: () => void;
}

export function FailureState({ title, message, onRetry }: FailureStateProps): ReactNode {
    const { t } = useTranslation();

    return (
        <EmptyState
            icon="alert-circle-outline"
            iconColor="dangerText"
            title={title}
            message={message}
        >
            <Button variant="raised" label={t('retry')} onPress={onRetry} />
        </EmptyState>
    );
}
