import { Keyboard } from 'react-native';

import { useCancellableTask, type CancellableTask } from '../../hooks/useCancellableTask';
import { useServices } from '../../services/ServicesContext';

/** A cancellable task that dismisses the keyboard and keeps the screen on while it runs. */
export function useWakeLockTask(): CancellableTask {
    const { wakeLock } = useServices();
    const task = useCancellableTask();
    return {
        ...task,
        startTask(operation) {
            Keyboard.dismiss();
            task.startTask((reportProgress) =>
                wakeLock.runWithWakeLock(() => operation(reportProgress)),
            );
        },
    };
}
