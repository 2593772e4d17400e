import { Keyboard } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { useCancellableTask, type CancellableTask } from './useCancellableTask';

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
