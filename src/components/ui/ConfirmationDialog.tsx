import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Flex';
import type { ConfirmationOptions } from './overlayContexts';

interface ConfirmationDialogProps extends ConfirmationOptions {
    onResult: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = false,
    onResult,
}: ConfirmationDialogProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Dialog title={title} message={message} onClose={() => onResult(false)}>
            <Row gap="sm" wraps>
                <Button
                    grows
                    variant="subtle"
                    label={cancelLabel ?? t('cancel')}
                    onPress={() => onResult(false)}
                />
                <Button
                    grows
                    variant={isDestructive ? 'danger' : 'primary'}
                    label={confirmLabel}
                    onPress={() => onResult(true)}
                />
            </Row>
        </Dialog>
    );
}
