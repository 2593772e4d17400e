import {
    AndroidHaptics,
    notificationAsync,
    NotificationFeedbackType,
    performAndroidHapticsAsync,
    selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../system';

export const haptics = Platform.select<Haptics>({
    // On Android the default calls drive the vibrator, even if touch feedback is turned off.
    // These two constants exist at every API level; `Confirm` rejects below level 30.
    android: {
        playTick: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
        playSuccess: () => void performAndroidHapticsAsync(AndroidHaptics.Long_Press),
    },
    default: {
        playTick: () => void selectionAsync(),
        playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    },
});
