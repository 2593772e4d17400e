import { useConfirmation, type ConfirmationOptions } from '../components/ui/overlayContexts';

interface DestructiveAction extends Omit<ConfirmationOptions, 'isDestructive'> {
    onConfirm: () => void;
}

/** The returned function shows a dialog with a danger button, which calls `onConfirm`. */
export function useDestructiveConfirmation(): (action: DestructiveAction) => void {
    const requestConfirmation = useConfirmation();

    return ({ onConfirm, ...text }) => {
        void requestConfirmation({ ...text, isDestructive: true }).then(
            (isConfirmed) => isConfirmed && onConfirm(),
        );
    };
}
