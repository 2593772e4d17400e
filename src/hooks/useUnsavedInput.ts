import { createContext, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDestructiveConfirmation } from './useDestructiveConfirmation';

/** Provided by containers that can be dismissed without navigation: sheets and detail panes. */
export const UnsavedInputContext = createContext<((hasUnsavedInput: boolean) => void) | null>(null);

let unsavedInputCount = 0;

/** Includes covered screens and inactive tabs. */
export function hasAnyUnsavedInput(): boolean {
    return unsavedInputCount > 0;
}

/** Makes the enclosing sheet or detail pane ask for confirmation before it is dismissed. */
export function useUnsavedInput(hasUnsavedInput: boolean): void {
    const setHasUnsavedInput = use(UnsavedInputContext);
    useEffect(() => {
        if (!hasUnsavedInput) {
            return;
        }
        unsavedInputCount += 1;
        setHasUnsavedInput?.(true);
        return () => {
            unsavedInputCount -= 1;
            setHasUnsavedInput?.(false);
        };
    }, [hasUnsavedInput, setHasUnsavedInput]);
}

/** The returned function runs `action` at once, or after confirmation if there is unsaved input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): (action: () => void) => void {
    const { t } = useTranslation();
    const confirmAction = useDestructiveConfirmation();
    return (action) => {
        if (!hasUnsavedInput) {
            action();
            return;
        }
        confirmAction({
            title: t('discard.title'),
            message: t('discard.message'),
            confirmLabel: t('discard.confirm'),
            cancelLabel: t('discard.cancel'),
            onConfirm: action,
        });
    };
}
