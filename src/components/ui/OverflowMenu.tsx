import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface OverflowMenuProps {
    title: string;
    actions: readonly SheetAction[];
    variant?: 'raised' | 'plain';
    accessibilityLabel?: string;
}

/** An ellipsis button that opens an ActionSheet. */
export function OverflowMenu({
    title,
    actions,
    variant,
    accessibilityLabel,
}: OverflowMenuProps): ReactNode {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton
                variant={variant}
                icon="ellipsis-horizontal"
                accessibilityLabel={accessibilityLabel ?? t('moreActions')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />
            )}
        </>
    );
}
