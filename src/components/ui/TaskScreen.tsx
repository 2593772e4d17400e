import type { ReactNode } from 'react';

import type { CancellableTask } from '../../hooks/useCancellableTask';
import { ProgressCard } from './ProgressCard';
import { Screen, type ScreenProps } from './Screen';
import { TaskFailureBanner } from './TaskFailureBanner';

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
            <TaskFailureBanner state={state} errorMessage={errorMessage} />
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
