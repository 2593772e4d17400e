import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../backupServices';

let operationCount = 0;

export const wakeLock: WakeLock = {
    async runWithWakeLock(operation) {
        operationCount += 1;
        const tag = `operation-${operationCount}`;
        // Both calls reject on Android while there is no activity, which must not fail `operation`.
        await Promise.allSettled([activateKeepAwakeAsync(tag)]);
        try {
            return await operation();
        } finally {
            await Promise.allSettled([deactivateKeepAwake(tag)]);
        }
    },
};
