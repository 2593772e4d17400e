import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Makes VoiceOver read `message` when it appears; `accessibilityLiveRegion` works only on Android.
 * A change is not announced, because a countdown changes every second.
 */
export function useLiveRegionAnnouncement(message: string | null): void {
    const hasMessage = message !== null;
    const announceMessage = useEffectEvent(() => {
        if (hasMessage && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(message);
        }
    });
    useEffect(() => announceMessage(), [hasMessage]);
}
