import type { ReactNode } from 'react';

import type { TaskState } from '../../hooks/useCancellableTask';
import { getErrorMessage } from '../../utils/errorMessage';
import { Banner } from './Banner';

interface TaskFailureBannerProps {
    state: TaskState;
    /** Shown unless the error is a UserFacingError. */
    errorMessage: string;
}

/** Renders nothing unless the task has failed. */
export function TaskFailureBanner({ state, errorMessage }: TaskFailureBannerProps): ReactNode {
    return (
        state.status === 'failed' && (
            <Banner tone="danger" message={getErrorMessage(state.error, errorMessage)} />
        )
    );
}
