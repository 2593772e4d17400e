import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../system';

export const haptics: Haptics = {
    playTick: () => void selectionAsync(),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
