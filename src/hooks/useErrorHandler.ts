import { useCallback } from 'react';

import { useToast } from '../components/ui/overlayContexts';
import { useServices } from '../services/ServicesContext';
import { getErrorMessage } from '../utils/errorMessage';
import { UserFacingError } from '../utils/UserFacingError';

/** The returned handler shows an error toast and reports unexpected errors. */
export function useErrorHandler(defaultMessage: string): (error: unknown) => void {
    const { crashReporter } = useServices();
    const showToast = useToast();
    return useCallback(
        (error) => {
            if (!(error instanceof UserFacingError)) {
                crashReporter.capture(error);
            }
            showToast({ message: getErrorMessage(error, defaultMessage), tone: 'error' });
        },
        [crashReporter, defaultMessage, showToast],
    );
}
