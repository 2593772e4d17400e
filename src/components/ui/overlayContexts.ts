import { createContext } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { LabelledAction } from './Banner';

export interface ToastOptions {
    message: string;
    tone?: 'success' | 'error';
    action?: LabelledAction;
}

export interface ConfirmationOptions {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

export interface OverlayControls {
    showToast: (options: ToastOptions) => void;
    /** Resolves to true if the user confirms. */
    requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
    /** Hides the underlying content from screen readers until the returned function is called. */
    registerModal: () => () => void;
}

export const OverlayContext = createContext<OverlayControls | null>(null);

export function useOverlayControls(): OverlayControls {
    return useRequiredContext(OverlayContext, 'OverlayContext');
}

export function useToast(): OverlayControls['showToast'] {
    return useOverlayControls().showToast;
}

export function useConfirmation(): OverlayControls['requestConfirmation'] {
    return useOverlayControls().requestConfirmation;
}
