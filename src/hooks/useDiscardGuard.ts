import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardConfirmation, useUnsavedInput } from './useUnsavedInput';

/**
 * Asks for confirmation before a screen with unsaved input is removed.
 * Call `disableGuard` after a successful save, before navigating away.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): { disableGuard: () => void } {
    const navigation = useNavigation();
    const runAfterConfirmation = useDiscardConfirmation(hasUnsavedInput);
    const isDisabledRef = useRef(false);

    useUnsavedInput(hasUnsavedInput);
    usePreventRemove(hasUnsavedInput, ({ data }) => {
        if (isDisabledRef.current) {
            navigation.dispatch(data.action);
        } else {
            runAfterConfirmation(() => navigation.dispatch(data.action));
        }
    });

    return {
        disableGuard() {
            isDisabledRef.current = true;
        },
    };
}
