import type { ReactNode } from 'react';

import { Banner } from '../../src/components/ui/Banner';
import { ProgressCard } from '../../src/components/ui/ProgressCard';
import { Screen, type ScreenProps } from '../../src/components/ui/Screen';
import type { CancellableTask } from '../../src/hooks/useCancellableTask';
import { getErrorMessage } from '../../src/utils/errorMessage';

interface TaskScreenProps extends ScreenProps {
    task: CancellableTask;
    /** Stays visible while the task runs. */
    heading: ReactNode;
    progressTitle: string;
    progressMessage: string;
    /** Shown on failure, unless the error is a UserFacingError. */
    errorMessage: string;
}

/** While `task` runs, its progress replaces `children` and `footer`. */
export function TaskScreen({
    task: { state, cancelTask },
    heading,
    progressTitle,
    progressMessage,
    errorMessage,
    footer,
    children,
    ...screenProps
}: TaskScreenProps): ReactNode {
    return (
        <Screen width="form" footer={state.status !== 'running' && footer} {...screenProps}>
            {heading}
            {state.status === 'failed' && (
                <Banner tone="danger" message={getErrorMessage(state.error, errorMessage)} />
            )}
            {state.status === 'running' ? (
                <ProgressCard
                    title={progressTitle}
                    message={progressMessage}
                    fraction={state.fraction}
                    onCancel={cancelTask}
                />
            ) : (
                children
            )}
        </Screen>
    );
}
