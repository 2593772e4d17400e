import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver read each new `message`. `accessibilityLiveRegion` works only on Android. */
export function useLiveRegionAnnouncement(message: string | null): void {
    useEffect(() => {
        if (message !== null && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
